import { z } from 'zod';

import { defineCall } from '../call';
import { byId, id, instant, nothing, reason, stamp } from '../fields';
import { jobSchema } from '../jobs/job';
import { pageOf, pageQuery } from '../paging';
import { assignmentSchema } from '../staffing/assignment';
import { chargeResultSchema, paymentSchema, settlementSchema } from './payment';

const payers = ['operator'] as const;
const everyone = ['contractor', 'operator'] as const;

export const fundJob = defineCall({
  summary: 'Confirm the team: charge the card and hold the money. 503 while the outcome is unknown',
  method: 'POST',
  path: '/payments/fund',
  access: payers,
  body: z.object({ jobId: id }),
  response: chargeResultSchema,
});

export const listPayments = defineCall({
  summary: 'A contractor’s own payments, or all of an operator’s organization, newest first',
  method: 'GET',
  path: '/payments',
  access: everyone,
  query: pageQuery,
  response: pageOf(paymentSchema),
});

const totalsSchema = z.object({ heldCents: z.number(), paidThisMonthCents: z.number() });
export type PaymentTotals = z.output<typeof totalsSchema>;

export const getTotals = defineCall({
  summary: 'What is held now, and what was paid this month',
  method: 'GET',
  path: '/payments/totals',
  access: everyone,
  response: totalsSchema,
});

const accountSchema = z.object({
  label: z.string().nullable().describe('Null until one is connected'),
});
export type PaymentAccount = z.output<typeof accountSchema>;

export const getPaymentAccount = defineCall({
  summary: 'The organization’s card, or the contractor’s payout account',
  method: 'GET',
  path: '/payments/account',
  access: everyone,
  response: accountSchema,
});

export const openSetupPage = defineCall({
  summary: 'The processor’s own page for adding that card or account',
  method: 'POST',
  path: '/payments/account/setup',
  access: everyone,
  response: z.object({ url: z.string() }),
});

const hoursAnswer = z.discriminatedUnion('action', [
  z.object({ action: z.literal('agree') }),
  z.object({ action: z.literal('object'), reason }),
]);
export type HoursAnswer = z.output<typeof hoursAnswer>;

export const answerLoweredHours = defineCall({
  summary: 'Agree or object to lowered hours',
  method: 'PATCH',
  path: '/payments/:id',
  access: ['contractor'],
  params: byId,
  body: hoursAnswer,
  response: nothing,
});

export const previewSettlement = defineCall({
  summary: 'What completing or cancelling the job now would pay and refund',
  method: 'GET',
  path: '/jobs/:id/settlement',
  access: payers,
  params: byId,
  response: settlementSchema,
});

const correctionSchema = z
  .object({ from: instant, to: instant, reason })
  .refine(({ from, to }) => from <= to, {
    error: 'The end cannot be before the start.',
    path: ['to'],
  });
export type Correction = z.output<typeof correctionSchema>;

export const correctTimes = defineCall({
  summary: 'Correct the times that someone is paid for, before completing',
  method: 'PUT',
  path: '/assignments/:id/times',
  access: payers,
  params: byId,
  body: correctionSchema,
  response: nothing,
});

const closing = { method: 'POST', access: payers, params: byId, response: jobSchema } as const;

export const completeJob = defineCall({
  ...closing,
  summary: 'Complete an active job, and pay',
  path: '/jobs/:id/complete',
});
export const cancelJob = defineCall({
  ...closing,
  summary: 'Cancel a job that is not yet active',
  path: '/jobs/:id/cancel',
});

export const extendJob = defineCall({
  summary: 'Charge for a later end, then ask each person to agree to it',
  method: 'POST',
  path: '/jobs/:id/extension',
  access: payers,
  params: byId,
  body: z.object({ endAt: instant }),
  response: chargeResultSchema,
});

export const answerExtension = defineCall({
  summary: 'Agree to the later end, or keep the earlier one',
  method: 'POST',
  path: '/assignments/:id/extension',
  access: ['contractor'],
  params: byId,
  body: z.object({ agree: z.boolean(), endAt: instant.describe('The end that was shown') }),
  response: assignmentSchema,
});

const receiptSchema = z.object({
  charges: z.array(
    z.object({
      id: z.string(),
      amountCents: z.number(),
      status: z.enum(['pending', 'held', 'refunded', 'failed']),
      processorRef: z.string().nullable(),
      extendsTo: stamp.nullable(),
      createdAt: stamp,
    }),
  ),
  payments: z.array(paymentSchema),
});
export type Receipt = z.output<typeof receiptSchema>;

export const getReceipt = defineCall({
  summary: 'A job’s charges, and where each cent of them is',
  method: 'GET',
  path: '/jobs/:id/receipt',
  access: payers,
  params: byId,
  response: receiptSchema,
});
