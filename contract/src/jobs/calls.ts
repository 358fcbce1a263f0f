import { defineCall } from '../call';
import { byId } from '../fields';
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
