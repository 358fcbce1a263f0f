import type { Page } from '@cordon/contract/paging';
import type {
  Correction,
  HoursAnswer,
  PaymentAccount,
  PaymentTotals,
  Receipt,
} from '@cordon/contract/payments/calls';
import type { ChargeResult, Payment, Settlement } from '@cordon/contract/payments/payment';
import type { Instant } from '@cordon/contract/time';
import type { Http } from '../http';

import * as calls from '@cordon/contract/payments/calls';

export function fetchPayments(http: Http, cursor?: string): Promise<Page<Payment>> {
  return http.call(calls.listPayments, { query: { cursor } });
}

export function fetchTotals(http: Http): Promise<PaymentTotals> {
  return http.call(calls.getTotals, {});
}

export function fetchAccount(http: Http): Promise<PaymentAccount> {
  return http.call(calls.getPaymentAccount, {});
}

export function fetchSetupPage(http: Http): Promise<{ url: string }> {
  return http.call(calls.openSetupPage, {});
}

export function fetchSettlement(http: Http, id: string): Promise<Settlement> {
  return http.call(calls.previewSettlement, { params: { id } });
}

export function fetchReceipt(http: Http, id: string): Promise<Receipt> {
  return http.call(calls.getReceipt, { params: { id } });
}

export function fundJob(http: Http, jobId: string): Promise<ChargeResult> {
  return http.call(calls.fundJob, { body: { jobId } });
}

export function extendJob(
  http: Http,
  { id, ...body }: { endAt: Instant; id: string },
): Promise<ChargeResult> {
  return http.call(calls.extendJob, { body, params: { id } });
}

export function answerExtension(
  http: Http,
  { id, ...body }: { agree: boolean; endAt: Instant; id: string },
): Promise<unknown> {
  return http.call(calls.answerExtension, { body, params: { id } });
}

export function correctTimes(
  http: Http,
  { id, ...body }: { id: string } & Correction,
): Promise<unknown> {
  return http.call(calls.correctTimes, { body, params: { id } });
}

export function completeJob(http: Http, id: string): Promise<unknown> {
  return http.call(calls.completeJob, { params: { id } });
}

export function cancelJob(http: Http, id: string): Promise<unknown> {
  return http.call(calls.cancelJob, { params: { id } });
}

export function answerLoweredHours(
  http: Http,
  { id, ...body }: { id: string } & HoursAnswer,
): Promise<unknown> {
  return http.call(calls.answerLoweredHours, { body, params: { id } });
}
