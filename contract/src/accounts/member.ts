import { z } from 'zod';

import { cents, geo, stamp } from '../fields';

const MAX_HOURLY_RATE_CENTS = 100_000;

export const memberRole = z.enum(['contractor', 'operator', 'viewer']);
export type MemberRole = z.output<typeof memberRole>;

export const memberStatus = z.enum(['pending_review', 'active', 'suspended']);
export type MemberStatus = z.output<typeof memberStatus>;

export const hourlyRate = cents(0, MAX_HOURLY_RATE_CENTS);

/** A member as they see themselves. Nobody else is shown the home pin. */
export const memberSchema = z.object({
  id: z.string(),
  authId: z.string(),
  role: memberRole,
  orgId: z.string().nullable(),
  name: z.string(),
  region: z.string(),
  timeZone: z.string(),
  status: memberStatus,
  skills: z.array(z.string()),
  hourlyRate: z.number(),
  homeGeo: geo.nullable(),
  reviewNote: z.string().nullable(),
  completedDeployments: z.number(),
  rating: z.number().nullable(),
  createdAt: stamp,
});
export type Member = z.output<typeof memberSchema>;
