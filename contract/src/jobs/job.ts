import { z } from 'zod';

import { requirableType } from '../credentials/licenses';
import { geo, stamp } from '../fields';
import { assignmentSchema } from '../staffing/assignment';
import { eligibilitySchema } from '../staffing/eligibility';

export const jobType = z.enum(['hot', 'solo', 'team']);
export type JobType = z.output<typeof jobType>;

export const jobStatus = z.enum(['draft', 'open', 'staffed', 'active', 'completed', 'cancelled']);
export type JobStatus = z.output<typeof jobStatus>;

export const detailType = z.enum(['ep', 'rst', 'armed', 'unarmed', 'specialized']);
export type DetailType = z.output<typeof detailType>;

export const jobReach = z.enum(['everyone', 'trusted_first', 'trusted_only']);

/** Published and not yet finished: places can be taken and lost. */
export const LIVE_STATUSES: readonly JobStatus[] = ['open', 'staffed', 'active'];

const listedRole = z.object({
  id: z.string(),
  jobId: z.string(),
  name: z.string(),
  detailType,
  count: z.number(),
  requiredTypes: z.array(requirableType),
  skills: z.array(z.string()),
  rateCents: z.number().describe('The role’s own rate, or else the job’s'),
  eligibility: eligibilitySchema.optional().describe('For a contractor'),
});

export const applicationStatus = z.enum(['pending', 'shortlisted', 'rejected']);

const roleSchema = listedRole.extend({
  seatsLeft: z.number(),
  backupsLeft: z.number(),
  application: applicationStatus.optional().describe('Where a contractor’s own application stands'),
  team: z
    .array(
      assignmentSchema.pick({
        id: true,
        memberId: true,
        memberName: true,
        kind: true,
        rank: true,
        status: true,
      }),
    )
    .optional()
    .describe('For a contractor on the team: who holds the role’s places'),
  assignments: z
    .array(assignmentSchema)
    .optional()
    .describe('For the organization, in every status'),
  gap: z.boolean().optional().describe('For the organization: a seat was lost and is still empty'),
});
export type Role = z.output<typeof roleSchema>;

/** A job as the marketplace shows it, with nothing of its team. */
export const listingSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  organizationName: z.string(),
  type: jobType,
  title: z.string(),
  description: z.string(),
  geo: geo.describe('Snapped to a 5 km grid whenever `address` is null'),
  address: z.string().nullable().describe('Null until the caller may know the exact site'),
  city: z.string(),
  distanceKm: z.number().nullable().describe('From a contractor’s home pin to `geo`'),
  timeZone: z.string(),
  jurisdiction: z.string().nullable(),
  startAt: stamp,
  endAt: stamp,
  rateCents: z.number(),
  standbyCents: z.number(),
  welfareCheckMinutes: z.number().nullable(),
  postRadiusM: z.number().nullable(),
  reach: jobReach,
  detailId: z.string().nullable(),
  status: jobStatus,
  createdBy: z.string(),
  confirmedAt: stamp.nullable(),
  roles: z.array(listedRole),
});
export type Listing = z.output<typeof listingSchema>;

export const jobSchema = listingSchema.extend({
  roles: z.array(roleSchema),
  ownAssignment: assignmentSchema.optional().describe('A contractor’s place, or newest offer'),
});
export type Job = z.output<typeof jobSchema>;
