import { z } from 'zod';

import { line } from '../accounts/line';
import { defineCall } from '../call';
import { byId, calendarDate } from '../fields';
import { credentialSchema } from './credential';
import { jurisdiction, licenseType } from './licenses';

export const credentialFields = z
  .object({
    type: licenseType,
    otherLabel: line(0, 80).optional(),
    authority: line(1, 200),
    number: line(1, 100),
    expiresAt: calendarDate,
    jurisdiction: z.literal('').or(jurisdiction).optional(),
  })
  .refine(({ otherLabel, type }) => type !== 'other' || Boolean(otherLabel), {
    error: 'Say what this credential is.',
    path: ['otherLabel'],
    // Shown along with any other field's error, rather than after those are mended.
    when: ({ value }) => typeof value === 'object' && value !== null,
  });
export type CredentialFields = z.output<typeof credentialFields>;

export const submitCredential = defineCall({
  summary: 'Submit a credential, with a photo of its document, for review',
  method: 'POST',
  path: '/credentials',
  access: 'member',
  upload: 'document',
  body: credentialFields,
  response: credentialSchema,
});

export const getDocument = defineCall({
  summary: 'The photo of one’s own credential, as a JPEG',
  method: 'GET',
  path: '/credentials/:id/document',
  access: 'member',
  params: byId,
});
