import { z } from 'zod';

import { jurisdiction, requirableType } from '../credentials/licenses';
import { cents, geo, id, instant, skills, text, timeZone } from '../fields';
import { DAY, elapsed } from '../time';
import { detailType, jobReach, jobType } from './job';

export const MAX_ROLES = 20;
const MAX_SEATS = 20;
const MAX_DESCRIPTION = 10_000;
const MAX_RATE_CENTS = 1_000_000;
export const MAX_JOB_LENGTH = 31 * DAY;

export const rateCents = cents(1, MAX_RATE_CENTS);

export const postedRole = z
  .object({
    name: text(1, 80),
    detailType,
    count: z.int().min(1).max(MAX_SEATS),
    requiredTypes: z
      .array(requirableType)
      .max(requirableType.options.length)
      .transform((types) => [...new Set(types)]),
    skills: skills.default([]),
    rateCents: rateCents.nullish(),
  })
  .refine((role) => role.detailType !== 'armed' || role.requiredTypes.includes('armed'), {
    error: 'An armed role must require the armed license.',
    path: ['requiredTypes'],
    when: ({ issues }) => issues.length === 0,
  });

export const postingFields = z.object({
  requestId: id.optional().describe('Sending the same one again gives the same job'),
  type: jobType,
  title: text(3, 80),
  description: text(0, MAX_DESCRIPTION),
  geo,
  address: text(1, 300),
  city: text(1, 100),
  timeZone: timeZone.nullish(),
  jurisdiction: jurisdiction.nullish(),
  startAt: instant,
  endAt: instant,
  rateCents,
  status: z.enum(['draft', 'open']),
  standbyCents: cents(0, MAX_RATE_CENTS).nullish(),
  welfareCheckMinutes: z.int().min(5).max(720).nullish(),
  postRadiusM: z.int().min(25).max(50_000).nullish(),
  reach: jobReach.default('everyone'),
  roles: z.array(postedRole).min(1).max(MAX_ROLES, `A job has at most ${MAX_ROLES} roles.`),
});

export const postingSchema = postingFields
  .refine(({ endAt, startAt }) => endAt > startAt, {
    error: 'The end must be after the start.',
    path: ['endAt'],
  })
  .refine(({ endAt, startAt }) => elapsed(startAt, endAt) <= MAX_JOB_LENGTH, {
    error: 'A job lasts at most 31 days.',
    path: ['endAt'],
  })
  .refine(({ roles, type }) => type !== 'solo' || (roles.length === 1 && roles[0]?.count === 1), {
    error: 'A solo job has one role with one seat.',
    path: ['roles'],
  });
export type Posting = z.output<typeof postingSchema>;
