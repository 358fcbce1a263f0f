import type { Receipt } from '@cordon/contract/payments/calls';
import type { Payment } from '@cordon/contract/payments/payment';
import type { Instant } from '@cordon/contract/time';
import type { Generated, Insertable, Selectable } from 'kysely';
import type { Actor } from '../audit/sealEvent';

export interface PaymentTables {
  charges: Omit<Receipt['charges'][number], 'id'> & {
    actor: Actor;
    id: Generated<string>;
    jobId: string;
    message: null | string;
    serial: Generated<number>;
  };
  payments: Omit<Payment, 'id' | 'jobTitle' | 'memberName' | 'roleName' | 'status'> & {
    /** Part of the idempotency key. It moves on only after a definite refusal. */
    attempt: Generated<number>;
    /** For a refund, the charge that it goes back to. */
    chargeId: null | string;
    /** For a difference: cents, by assignment, that the same correction moved to someone else. */
    heirs: Generated<Record<string, number>>;
    id: Generated<string>;
    objection: null | string;
    orgId: string;
    roleId: null | string;
    seat: null | number;
    status: Generated<Payment['status']>;
  };
  processorAccounts: { ownerId: string; ref: string };
  timeCorrections: {
    assignmentId: string;
    from: Instant;
    jobId: string;
    reason: string;
    to: Instant;
  };
}

export type ChargeRow = Selectable<PaymentTables['charges']>;
export type PaymentRow = Selectable<PaymentTables['payments']>;
export type LedgerLine = Omit<
  Insertable<PaymentTables['payments']>,
  'createdAt' | 'jobId' | 'orgId'
>;
export type CorrectionRow = PaymentTables['timeCorrections'];
