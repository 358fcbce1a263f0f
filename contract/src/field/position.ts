import { z } from 'zod';

import { stamp } from '../fields';

export const accuracyM = z.number().min(0).max(1_000_000);

export const positionSchema = z.object({
  memberId: z.string(),
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number(),
  at: stamp,
});
export type Position = z.output<typeof positionSchema>;
