import { z } from 'zod';

import { stamp } from '../fields';

/** One part of what a job was charged. A job's payments always add up to its charges. */
export const paymentSchema = z.object({
  id: z.string(),
  jobId: z.string(),
  jobTitle: z.string(),
  assignmentId: z.string().nullable(),
  memberName: z.string().nullable(),
  roleName: z.string().nullable(),
  kind: z
    .enum(['seat', 'reserve', 'pay', 'minimum', 'standby', 'difference', 'refund'])
    .describe('A seat or a standby reserve until the job ends, and then one of the others'),
  amountCents: z.number(),
  minutes: z.number().nullable(),
  rateCents: z.number().nullable(),
  status: z
    .enum(['held', 'paid', 'refunded', 'failed'])
    .describe('A failed one is still held, and is retried'),
  processorRef: z.string().nullable(),
  note: z.string().nullable().describe('Why the hours were corrected'),
  failure: z.string().nullable(),
  dispute: z.enum(['awaiting', 'objected', 'settled']).nullable(),
  dueAt: stamp.nullable().describe('When it is next tried, or when silence counts as agreement'),
  createdAt: stamp,
  settledAt: stamp.nullable(),
});
export type Payment = z.output<typeof paymentSchema>;

export const chargeResultSchema = z.object({
  status: z.enum(['held', 'failed']),
  amountCents: z.number(),
  message: z.string().optional(),
});
export type ChargeResult = z.output<typeof chargeResultSchema>;

const shareSchema = z.object({
  assignmentId: z.string(),
  memberName: z.string(),
  roleName: z.string(),
  kind: z.enum(['pay', 'minimum', 'standby']),
  from: stamp.nullable(),
  to: stamp.nullable(),
  minutes: z.number(),
  rateCents: z.number(),
  amountCents: z.number(),
  withheldCents: z.number().describe('What a correction took off, held until that is agreed'),
  note: z.string().nullable(),
});
export type Share = z.output<typeof shareSchema>;

export const settlementSchema = z.object({
  chargedCents: z.number(),
  shares: z.array(shareSchema),
  refundCents: z.number(),
});
export type Settlement = z.output<typeof settlementSchema>;
