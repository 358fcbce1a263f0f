import { z } from 'zod';

import { defineCall } from '../call';
import { byId, latitude, longitude, queryNumber } from '../fields';
import { pageOf, pageQuery } from '../paging';
import { jobSchema } from './job';
import { postingSchema } from './posting';

export const postJob = defineCall({
  summary: 'Save a draft, or publish a job and send its matched offers',
  method: 'POST',
  path: '/jobs',
  access: ['operator'],
  body: postingSchema,
  response: jobSchema,
});

export const getJob = defineCall({
  summary: 'One job, with as much as the caller may see',
  method: 'GET',
  path: '/jobs/:id',
  params: byId,
  response: jobSchema,
});

export const editJob = defineCall({
  summary: 'Change a job, or publish a draft',
  method: 'PUT',
  path: '/jobs/:id',
  access: ['operator'],
  params: byId,
  body: postingSchema,
  response: jobSchema,
});

const stage = z.enum(['draft', 'hiring', 'confirmed', 'past']);
export type Stage = z.output<typeof stage>;

export const listDeployments = defineCall({
  summary: 'The organization’s own jobs, or those that a viewer was given',
  method: 'GET',
  path: '/deployments',
  access: ['operator', 'viewer'],
  query: pageQuery.extend({ stage: stage.optional() }),
  response: pageOf(jobSchema),
});

export const concernKind = z.enum([
  'alert',
  'gap',
  'late',
  'no_backup',
  'license',
  'confirm',
  'complete',
]);

const concernSchema = z.object({
  kind: concernKind,
  jobId: z.string(),
  jobTitle: z.string(),
  about: z.string().describe('The person or role concerned, if any'),
});
export type Concern = z.output<typeof concernSchema>;

export const listConcerns = defineCall({
  summary: 'What needs an operator now, worst first',
  method: 'GET',
  path: '/concerns',
  access: ['operator'],
  response: z.object({ concerns: z.array(concernSchema) }),
});

export const findTimeZone = defineCall({
  summary: 'The time zone at a pin',
  method: 'GET',
  path: '/time-zone',
  access: ['operator'],
  query: z.object({ lat: queryNumber(latitude), lng: queryNumber(longitude) }),
  response: z.object({ timeZone: z.string() }),
});

export const listTimeZones = defineCall({
  summary: 'Every time zone’s name',
  method: 'GET',
  path: '/time-zones',
  access: ['operator'],
  response: z.object({ names: z.array(z.string()) }),
});
