import type { PaymentAccount, PaymentTotals, Receipt } from '@cordon/contract/payments/calls';
import type { Payment, Settlement } from '@cordon/contract/payments/payment';
import type { PagedRead, Read } from '../useRead';
import type { Write, WriteOf } from '../useWrite';

import { SECOND } from '@cordon/contract/time';
import { Linking } from 'react-native';

import { keys } from '@/data/keys';
import * as service from '@/data/services/payments';

import { usePagedRead, useRead } from '../useRead';
import { useJobWrite, useWrite } from '../useWrite';

export function usePayments(): PagedRead<Payment> {
  return usePagedRead(keys.work('payments'), service.fetchPayments);
}

export function usePaymentTotals(): Read<PaymentTotals> {
  return useRead(keys.work('payment-totals'), service.fetchTotals, { offline: true });
}

/** While `awaited`, it is asked for again and again, since it is being added in a browser. */
export function usePaymentAccount(awaited: boolean): Read<PaymentAccount> {
  return useRead(keys.account('payments'), service.fetchAccount, {
    refetchInterval: awaited ? 3 * SECOND : undefined,
  });
}

export function useOpenSetupPage(): Write<unknown> {
  return useWrite(async (http): Promise<unknown> =>
    Linking.openURL((await service.fetchSetupPage(http)).url),
  );
}

export function useSettlement(jobId: string): Read<Settlement> {
  // The sums grow by the minute while anyone is on duty.
  return useRead(keys.job(jobId, 'settlement'), (http) => service.fetchSettlement(http, jobId), {
    refetchInterval: 15 * SECOND,
  });
}

export function useReceipt(jobId: string): Read<Receipt> {
  return useRead(keys.job(jobId, 'receipt'), (http) => service.fetchReceipt(http, jobId));
}

export function useFundJob(jobId: string): WriteOf<typeof service.fundJob> {
  return useJobWrite(jobId, service.fundJob, { inlineErrors: true });
}

export function useExtendJob(jobId: string): WriteOf<typeof service.extendJob> {
  return useJobWrite(jobId, service.extendJob, { inlineErrors: true });
}

export function useAnswerExtension(jobId: string): WriteOf<typeof service.answerExtension> {
  return useJobWrite(jobId, service.answerExtension);
}

export function useCorrectTimes(jobId: string): WriteOf<typeof service.correctTimes> {
  return useJobWrite(jobId, service.correctTimes, { inlineErrors: true });
}

export function useCompleteJob(jobId: string): WriteOf<typeof service.completeJob> {
  return useJobWrite(jobId, service.completeJob, { done: 'Job completed.' });
}

export function useCancelJob(jobId: string): WriteOf<typeof service.cancelJob> {
  return useJobWrite(jobId, service.cancelJob, { done: 'Job cancelled.' });
}

export function useAnswerLoweredHours(jobId: string): WriteOf<typeof service.answerLoweredHours> {
  return useJobWrite(jobId, service.answerLoweredHours);
}
