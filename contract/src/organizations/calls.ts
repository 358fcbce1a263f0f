import { z } from 'zod';

import { memberSchema } from '../accounts/member';
import { defineCall } from '../call';
import { byId, email, id, nothing, stamp } from '../fields';

const MAX_NAMED_JOBS = 1000;

const givenJobs = z.union([z.literal('all'), z.array(id).max(MAX_NAMED_JOBS)]);
export type GivenJobs = z.output<typeof givenJobs>;

const invitedRole = z.enum(['operator', 'viewer']);

export const invitationSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  organizationName: z.string(),
  email: z.string(),
  role: invitedRole,
  expiresAt: stamp,
});
export type Invitation = z.output<typeof invitationSchema>;

const colleagueSchema = memberSchema
  .pick({ id: true, name: true, role: true, status: true })
  .extend({ jobIds: givenJobs.describe('A viewer’s deployments') });
export type Colleague = z.output<typeof colleagueSchema>;

const organizationSchema = z.object({
  id: z.string(),
  name: z.string(),
  ownerId: z.string(),
  members: z.array(colleagueSchema),
  invitations: z.array(invitationSchema),
});
export type Organization = z.output<typeof organizationSchema>;

export const getOrganization = defineCall({
  summary: 'The caller’s organization, with its members and open invitations',
  method: 'GET',
  path: '/organization',
  access: ['operator'],
  response: organizationSchema,
});

const inviteeSchema = z.object({ email, role: invitedRole, jobIds: givenJobs.default([]) });
export type Invitee = z.output<typeof inviteeSchema>;

export const invite = defineCall({
  summary: 'Invite an operator or a viewer. For the owner',
  method: 'POST',
  path: '/organization/invitations',
  access: ['operator'],
  body: inviteeSchema,
  response: invitationSchema,
});

export const revokeInvitation = defineCall({
  summary: 'Take an invitation back. For the owner',
  method: 'DELETE',
  path: '/organization/invitations/:id',
  access: ['operator'],
  params: byId,
  response: nothing,
});

export const acceptInvitation = defineCall({
  summary: 'Join another organization after leaving one',
  method: 'POST',
  path: '/organization/invitations/:id/accept',
  access: 'member',
  params: byId,
  response: memberSchema,
});

export const giveJobs = defineCall({
  summary: 'Set which deployments a viewer sees. For the owner',
  method: 'PUT',
  path: '/organization/members/:id/jobs',
  access: ['operator'],
  params: byId,
  body: z.object({ jobIds: givenJobs }),
  response: nothing,
});

export const removeColleague = defineCall({
  summary: 'Remove an operator or a viewer. For the owner',
  method: 'DELETE',
  path: '/organization/members/:id',
  access: ['operator'],
  params: byId,
  response: nothing,
});

export const trustContractor = defineCall({
  summary: 'Put a contractor on the organization’s trusted list, or take them off',
  method: 'PUT',
  path: '/organization/trusted/:id',
  access: ['operator'],
  params: byId,
  body: z.object({ trusted: z.boolean() }),
  response: nothing,
});
