import type { Credential } from '../credentials/credential';
import type { RequirableType } from '../credentials/licenses';
import type { Instant } from '../time';

import { z } from 'zod';

import { licenseNames, requirableType } from '../credentials/licenses';

export type License = Pick<Credential, 'jurisdiction' | 'lapsesAt' | 'status' | 'type'>;

export interface LicenseTerms {
  endAt: Instant;
  jurisdiction: null | string;
}

const shortfall = z.enum([
  'missing',
  'not_verified',
  'wrong_jurisdiction',
  'expires_before_job_end',
]);
type Shortfall = z.output<typeof shortfall>;

const verdict = z.object({
  ok: z.boolean(),
  code: shortfall.optional(),
  message: z.string().optional(),
});

export const eligibilitySchema = verdict.extend({
  requirements: z.array(verdict.extend({ type: requirableType })),
});
export type Eligibility = z.output<typeof eligibilitySchema>;

/** These count wherever they were issued. */
export const TRAVELLING_TYPES: readonly RequirableType[] = ['first_aid', 'driver'];

export function judgeEligibility(
  licenses: License[],
  requiredTypes: RequirableType[],
  terms: LicenseTerms,
): Eligibility {
  const requirements = requiredTypes.map((type): Eligibility['requirements'][number] => {
    if (qualifyingLicense(licenses, type, terms)) {
      return { ok: true, type };
    }
    const code = shortfallOf(licenses, type, terms);
    return { code, message: `${licenseNames[type]}: ${explain(code, terms)}`, ok: false, type };
  });
  const unmet = requirements.find(({ ok }) => !ok);
  return { code: unmet?.code, message: unmet?.message, ok: !unmet, requirements };
}

export function qualifyingLicense<Held extends License>(
  licenses: Held[],
  type: RequirableType,
  terms: LicenseTerms,
): Held | undefined {
  return issuedFor(licenses, type, terms).find(
    ({ lapsesAt, status }) => status === 'verified' && lapsesAt > terms.endAt,
  );
}

function issuedFor<Held extends License>(
  licenses: Held[],
  type: RequirableType,
  { jurisdiction: needed }: LicenseTerms,
): Held[] {
  const anywhere = needed === null || TRAVELLING_TYPES.includes(type);
  return licenses.filter(
    (held) =>
      held.type === type &&
      (anywhere || held.jurisdiction === needed || held.jurisdiction?.startsWith(`${needed}-`)),
  );
}

/** Names the nearest miss, since that is the one that the member can cure. */
function shortfallOf(licenses: License[], type: RequirableType, terms: LicenseTerms): Shortfall {
  const standing = licenses.filter((held) => held.type === type && held.status !== 'rejected');
  const local = issuedFor(standing, type, terms);
  if (local.some(({ lapsesAt, status }) => status === 'submitted' && lapsesAt > terms.endAt)) {
    return 'not_verified';
  }
  if (local.length > 0) {
    return 'expires_before_job_end';
  }
  return standing.length > 0 ? 'wrong_jurisdiction' : 'missing';
}

function explain(code: Shortfall, terms: LicenseTerms): string {
  return {
    expires_before_job_end: 'expires before job end',
    missing: 'no verified license',
    not_verified: 'still being reviewed',
    wrong_jurisdiction: `must be issued in ${terms.jurisdiction}`,
  }[code];
}
