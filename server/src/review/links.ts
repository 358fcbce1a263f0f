import { memberRole, memberStatus } from '@cordon/contract/accounts/member';
import { licenseType } from '@cordon/contract/credentials/licenses';
import { id, text } from '@cordon/contract/fields';
import { z } from 'zod';

export const ROOT = '/review';
export const PAGE_SIZE = 50;

const caseKind = z.enum(['credentials', 'members', 'reports', 'objections']);
export type CaseKind = z.output<typeof caseKind>;

/** `unready` holds the applicants who cannot be decided until something else happens. */
export const tray = z.enum([...caseKind.options, 'unready']);
export type Tray = z.output<typeof tray>;

function ifValid<Value>(rule: z.ZodType<Value>): z.ZodType<undefined | Value> {
  return rule.optional().catch(undefined);
}

/** They ride along from page to page, so that "next" means the next of the list being worked. */
export const filtersSchema = z.object({
  cursor: ifValid(z.string()),
  license: ifValid(licenseType),
  role: ifValid(memberRole),
  search: ifValid(text(1, 1000)),
  skipped: ifValid(id),
  status: ifValid(memberStatus),
  tray: ifValid(tray),
});
export type Filters = Partial<z.output<typeof filtersSchema>>;

export function link(path: string, filters: Filters = {}): string {
  const query = new URLSearchParams(Object.entries(filters).filter(([, value]) => value));
  return ROOT + path + (query.size > 0 ? `?${query}` : '');
}
