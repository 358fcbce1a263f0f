import { z } from 'zod';

import { defineCall } from '../call';
import { credentialSchema } from '../credentials/credential';
import { email, geo, nothing, skills, text, timeZone } from '../fields';
import { hourlyRate, memberSchema } from './member';

export const CODE_DIGITS = 6;

export const signInCode = z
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

const identity = z.object({ name: text(1, 100), region: text(1, 100), timeZone });

const onboardingSchema = z.discriminatedUnion('role', [
  identity.extend({ role: z.literal('contractor'), skills, hourlyRate, homeGeo: geo.nullish() }),
  identity.extend({ role: z.literal('operator'), organizationName: text(1, 120) }),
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
});
export type Me = z.output<typeof meSchema>;

export const getMe = defineCall({
  summary: 'The caller’s own account',
  method: 'GET',
  path: '/me',
  access: 'account',
  response: meSchema,
});
