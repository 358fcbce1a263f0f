import { z } from 'zod';

import { memberSchema } from '../accounts/member';
import { credentialSchema } from '../credentials/credential';
import { licenseType } from '../credentials/licenses';

const publicFacts = memberSchema
  .pick({
    id: true,
    name: true,
    region: true,
    skills: true,
    hourlyRate: true,
    rating: true,
    completedDeployments: true,
  })
  .extend({ trusted: z.boolean().describe('On the caller’s organization’s trusted list') });

export const directoryEntrySchema = publicFacts.extend({
  licenses: z.array(licenseType).describe('Verified, and valid now'),
  distanceKm: z.number().nullable().describe('Rounded up to 5 km, since the home pin is private'),
});
export type DirectoryEntry = z.output<typeof directoryEntrySchema>;

export const profileSchema = publicFacts.extend({
  role: memberSchema.shape.role,
  verified: z.boolean(),
  organizationName: z.string().nullable(),
  credentials: z.array(
    credentialSchema
      .pick({
        id: true,
        type: true,
        otherLabel: true,
        jurisdiction: true,
        status: true,
        expiresAt: true,
        lapsesAt: true,
      })
      .extend({
        number: z.string().optional().describe('For an organization that has them on a job'),
      }),
  ),
});
export type Profile = z.output<typeof profileSchema>;
