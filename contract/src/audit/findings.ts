import { z } from 'zod';

import { counted } from '../wording';

export const findingsSchema = z.object({
  title: z.string(),
  timeZone: z.string(),
  eventCount: z.number(),
  lastHash: z.string(),
  damage: z.string().nullable().describe('Where the hash chain breaks. Null while it is intact'),
  wentOnPost: z.number().describe('How many people have been on post'),
  licenseDoubts: z.array(z.string()).describe('Empty when all of them were licensed throughout'),
  licenseFreeRoles: z.array(z.string()).describe('Roles that require no license'),
});
export type Findings = z.output<typeof findingsSchema>;

/** The findings in words, the same on the screen as in the report. */
export function verdictOf(findings: Findings): {
  text: string;
  title: string;
  tone: 'bad' | 'good' | 'warning';
} {
  const { damage, eventCount, licenseDoubts, licenseFreeRoles, wentOnPost } = findings;
  if (damage) {
    return { text: `${damage} Do not rely on this record.`, title: 'Record altered', tone: 'bad' };
  }
  const title = `Record intact · ${counted(eventCount, 'event')}`;
  if (licenseDoubts.length > 0) {
    return { text: licenseDoubts.join(' '), title, tone: 'warning' };
  }
  const licensed =
    licenseFreeRoles.length > 0
      ? `Every required license was held throughout. None was required for ${licenseFreeRoles.join(', ')}.`
      : 'Everyone on post was licensed throughout.';
  return { text: wentOnPost > 0 ? licensed : 'Nobody has been on post.', title, tone: 'good' };
}
