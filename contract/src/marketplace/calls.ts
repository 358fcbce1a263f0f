import { z } from 'zod';

import { defineCall } from '../call';
import { licenseType } from '../credentials/licenses';
import { byId, calendarDate, instant, latitude, longitude, queryNumber, skill } from '../fields';
import { jobSchema, jobType, listingSchema } from '../jobs/job';
import { postingFields } from '../jobs/posting';
import { pageOf, pageQuery } from '../paging';
import { assignmentSchema } from '../staffing/assignment';
import { directoryEntrySchema, profileSchema } from './profile';

/** Counting stops here, so that a count costs no more as the network grows. */
export const MAX_COUNT = 100;

const withinKm = queryNumber(z.number().positive().max(25_000)).optional();
const dayOrInstant = z.union([calendarDate, instant]).optional();

const jobFilters = z.object({
  withinKm,
  from: dayOrInstant.describe(
    'Jobs that run at or after this instant, or day in the caller’s zone',
  ),
  to: dayOrInstant.describe('Jobs that start by this instant, or day in the caller’s zone'),
  license: licenseType.optional(),
});
export type JobFilters = z.output<typeof jobFilters>;

const jobSearch = pageQuery.extend({ ...jobFilters.shape, type: jobType.optional() });
export type JobSearch = z.output<typeof jobSearch>;

export const listJobs = defineCall({
  summary: 'The marketplace, soonest first. An operator also gets their firm’s unfinished jobs',
  method: 'GET',
  path: '/jobs',
  access: ['contractor', 'operator'],
  query: jobSearch,
  response: pageOf(listingSchema),
});

export const countJobs = defineCall({
  summary: 'How many jobs of each type the filters leave, up to 100',
  method: 'GET',
  path: '/job-counts',
  access: ['contractor', 'operator'],
  query: jobFilters,
  response: z.record(jobType, z.number()),
});

const offerSchema = assignmentSchema.extend({ job: jobSchema });
export type Offer = z.output<typeof offerSchema>;

export const listOffers = defineCall({
  summary: 'The caller’s unanswered offers, the first to expire first',
  method: 'GET',
  path: '/offers',
  access: ['contractor'],
  query: pageQuery,
  response: pageOf(offerSchema),
});

export const listPlaces = defineCall({
  summary: 'The jobs on which the caller holds a place, soonest first',
  method: 'GET',
  path: '/places',
  access: ['contractor'],
  query: pageQuery,
  response: pageOf(jobSchema),
});

const directorySearch = pageQuery
  .extend({
    license: licenseType.optional(),
    skill: skill.optional(),
    lat: queryNumber(latitude).optional(),
    lng: queryNumber(longitude).optional(),
    withinKm,
    maxRate: queryNumber(z.number().int().min(0).max(100_000_000)).optional(),
    trusted: z.literal('true').optional(),
  })
  .refine(
    ({ lat, lng, withinKm }) =>
      (lat ?? lng ?? withinKm) === undefined || (lat !== undefined && lng !== undefined),
    {
      error: 'A search by distance needs both lat and lng.',
      path: ['withinKm'],
    },
  );
export type DirectorySearch = z.output<typeof directorySearch>;

export const searchDirectory = defineCall({
  summary: 'Verified contractors, nearest first, or by name when no point is given',
  method: 'GET',
  path: '/directory',
  access: ['operator'],
  query: directorySearch,
  response: pageOf(directoryEntrySchema),
});

export const listCandidates = defineCall({
  summary: 'The directory, narrowed to those who are eligible and free for a role',
  method: 'GET',
  path: '/roles/:id/candidates',
  access: ['operator'],
  params: byId,
  query: directorySearch,
  response: pageOf(directoryEntrySchema),
});

const matchTerms = postingFields.pick({
  geo: true,
  jurisdiction: true,
  startAt: true,
  endAt: true,
  rateCents: true,
  reach: true,
  roles: true,
});
export type MatchTerms = z.output<typeof matchTerms>;

export const countMatches = defineCall({
  summary: 'How many contractors each role of a job would match, up to 100',
  method: 'POST',
  path: '/match-counts',
  access: ['operator'],
  body: matchTerms,
  response: z.object({ counts: z.array(z.number()) }),
});

export const getProfile = defineCall({
  summary: 'Another member’s profile',
  method: 'GET',
  path: '/members/:id',
  access: ['contractor', 'operator'],
  params: byId,
  response: profileSchema,
});
