import { z } from 'zod';

import { defineCall } from '../call';
import { credentialSchema } from '../credentials/credential';
import { email, geo, id, nothing, skills, timeZone } from '../fields';
import { invitationSchema } from '../organizations/calls';
import { line } from './line';
import { hourlyRate, memberSchema } from './member';

export const CODE_DIGITS = 6;

const signInCode = z
  .string()
  .max(100)
  .transform((typed) => typed.normalize('NFKC').replaceAll(/[\s-]/g, ''))
  .pipe(z.string().regex(/^\d{6}$/, 'Enter the six digits from the email.'));

export const requestCode = defineCall({
  summary: 'Email a sign-in code',
  method: 'POST',
  path: '/auth/code',
  access: 'anyone',
  body: z.object({ email }),
  response: nothing,
});

export const verifyCode = defineCall({
  summary: 'Trade the emailed code for a token',
  method: 'POST',
  path: '/auth/verify',
  access: 'anyone',
  body: z.object({ email, code: signInCode }),
  response: z.object({ token: z.string(), member: memberSchema.nullable() }),
});

export const signOut = defineCall({
  summary: 'End this sign-in',
  method: 'POST',
  path: '/auth/sign-out',
  access: 'session',
  response: nothing,
});

export const organizationName = line(1, 120);
export const identity = z.object({ name: line(1, 100), region: line(1, 100), timeZone });

const onboardingSchema = z.discriminatedUnion('role', [
  identity.extend({ role: z.literal('contractor'), skills, hourlyRate, homeGeo: geo.nullish() }),
  identity
    .extend({
      role: z.literal('operator'),
      organizationName: organizationName.optional(),
      invitationId: id.optional(),
    })
    .refine((operator) => operator.organizationName ?? operator.invitationId, {
      error: 'This is required.',
      path: ['organizationName'],
    }),
  identity.extend({ role: z.literal('viewer'), invitationId: id }),
]);
export type Onboarding = z.output<typeof onboardingSchema>;

export const onboard = defineCall({
  summary: 'Become a member, pending review',
  method: 'POST',
  path: '/onboarding',
  access: 'account',
  body: onboardingSchema,
  response: memberSchema,
});

const meSchema = z.object({
  email: z.string(),
  member: memberSchema.nullable(),
  credentials: z.array(credentialSchema),
  missing: z
    .array(z.enum(['credential', 'organization']))
    .describe('What approval still needs from the member'),
  invitations: z.array(invitationSchema),
  organization: z.object({ id: z.string(), name: z.string(), ownerId: z.string() }).nullable(),
});
export type Me = z.output<typeof meSchema>;

export const getMe = defineCall({
  summary: 'The caller’s own account',
  method: 'GET',
  path: '/me',
  access: 'account',
  response: meSchema,
});

const profileEdit = identity.extend({ skills, hourlyRate, homeGeo: geo.nullable() }).partial();
export type ProfileEdit = z.output<typeof profileEdit>;

export const editProfile = defineCall({
  summary: 'Change one’s own profile',
  method: 'PATCH',
  path: '/me',
  access: 'member',
  body: profileEdit,
  response: memberSchema,
});

export const checkDeletion = defineCall({
  summary: 'What stands in the way of deleting this account',
  method: 'GET',
  path: '/me/deletion',
  access: 'account',
  response: z.object({ obstacles: z.array(z.string()) }),
});

export const deleteAccount = defineCall({
  summary: 'Delete this account. Audit and payment records stay',
  method: 'DELETE',
  path: '/me',
  access: 'account',
  response: nothing,
});
