import type { RefusalTable } from './refusalTable';

import { z } from 'zod';

import { accountRefusals } from './accounts/refusals';
import { briefingRefusals } from './briefings/refusals';
import { chatRefusals } from './chat/refusals';
import { credentialRefusals } from './credentials/refusals';
import { fieldRefusals } from './field/refusals';
import { jobRefusals } from './jobs/refusals';
import { marketplaceRefusals } from './marketplace/refusals';
import { paymentRefusals } from './payments/refusals';
import { staffingRefusals } from './staffing/refusals';

export const refusals = {
  forbidden: [403, 'Your account cannot do this.'],
  internal: [500, 'Something went wrong on our side. Try again.'],
  invalid: [400, 'Some details are not valid.'],
  not_found: [404, 'This is no longer here, or is not yours to see.'],
  too_large: [413, 'This is over the limit of 256 KB.'],
  try_again: [503, 'Cordon could not answer just now. Try again in a moment.'],
  unsupported_type: [415, 'This kind of content is not accepted here.'],
  ...accountRefusals,
  ...briefingRefusals,
  ...chatRefusals,
  ...credentialRefusals,

  ...fieldRefusals,
  ...jobRefusals,
  ...marketplaceRefusals,
  ...paymentRefusals,
  ...staffingRefusals,
} as const satisfies RefusalTable;

export type RefusalCode = keyof typeof refusals;

export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type RefusalBody = z.output<typeof refusalSchema>;
