import { z } from 'zod';

import { defineCall } from '../call';
import { byId, nothing, stamp, text } from '../fields';
import { applicationStatus, jobSchema } from '../jobs/job';
import { pageOf, pageQuery } from '../paging';
import { directoryEntrySchema } from './profile';

const applicationSchema = z.object({
  id: z.string(),
  jobId: z.string(),
  roleId: z.string(),
  memberId: z.string(),
  note: z.string(),
  status: applicationStatus,
  createdAt: stamp,
});
export type Application = z.output<typeof applicationSchema>;

export const apply = defineCall({
  summary: 'Apply for a role',
  method: 'POST',
  path: '/roles/:id/applications',
  access: ['contractor'],
  params: byId,
  body: z.object({ note: text(0, 2000).default('') }),
  response: applicationSchema,
});

const applicantSchema = applicationSchema.extend({ profile: directoryEntrySchema });
export type Applicant = z.output<typeof applicantSchema>;

export const listApplicants = defineCall({
  summary: 'Who applied for a role, earliest first',
  method: 'GET',
  path: '/roles/:id/applications',
  access: ['operator'],
  params: byId,
  query: pageQuery,
  response: pageOf(applicantSchema),
});

const ownApplicationSchema = applicationSchema.extend({ job: jobSchema });
export type OwnApplication = z.output<typeof ownApplicationSchema>;

export const listOwnApplications = defineCall({
  summary: 'The caller’s applications to jobs that are still hiring',
  method: 'GET',
  path: '/applications',
  access: ['contractor'],
  query: pageQuery,
  response: pageOf(ownApplicationSchema),
});

export const judgeApplication = defineCall({
  summary: 'Shortlist or reject an application',
  method: 'PATCH',
  path: '/applications/:id',
  access: ['operator'],
  params: byId,
  body: z.object({ status: applicationStatus.exclude(['pending']) }),
  response: applicationSchema,
});

export const withdrawApplication = defineCall({
  summary: 'Withdraw one’s own application',
  method: 'DELETE',
  path: '/applications/:id',
  access: ['contractor'],
  params: byId,
  response: nothing,
});
