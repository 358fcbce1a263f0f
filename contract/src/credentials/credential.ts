import { z } from 'zod';

import { stamp } from '../fields';
import { licenseType } from './licenses';

export const credentialStatus = z.enum(['submitted', 'verified', 'rejected', 'expired']);
export type CredentialStatus = z.output<typeof credentialStatus>;

/** A credential as its holder sees it. */
export const credentialSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  type: licenseType,
  otherLabel: z.string().nullable(),
  authority: z.string(),
  number: z.string(),
  jurisdiction: z.string().nullable(),
  expiresAt: z.string().meta({ format: 'date' }),
  lapsesAt: stamp.describe('The midnight after `expiresAt`, in the holder’s zone'),
  docUrl: z.string(),
  status: credentialStatus,
  reviewedAt: stamp.nullable(),
  rejectionReason: z.string().nullable(),
});
export type Credential = z.output<typeof credentialSchema>;
