import { z } from 'zod';

import { credentialSchema } from '../credentials/credential';

/** A credential as it stood when it satisfied a role. Events carry these in `payload.credentials`. */
export const licenseProofSchema = credentialSchema
  .pick({
    id: true,
    type: true,
    authority: true,
    number: true,
    jurisdiction: true,
    expiresAt: true,
    lapsesAt: true,
    reviewedAt: true,
  })
  .extend({ reviewerName: z.string().nullable() });
export type LicenseProof = z.output<typeof licenseProofSchema>;
