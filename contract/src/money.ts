import type { Instant } from './time';

import { elapsed, MINUTE, SECOND } from './time';

const dollars = new Intl.NumberFormat('en-US', { currency: 'USD', style: 'currency' });

/** Times count to the second, so a tap at 14:05:00.040 loses no minute. */
export function wholeMinutes(from: Instant, to: Instant): number {
  const fraction = Date.parse(from) % SECOND;
  return Math.max(0, Math.floor((elapsed(from, to) + fraction) / MINUTE));
}

/** Rate × minutes ÷ 60, rounded half up once. */
export function payFor(rateCents: number, minutes: number): number {
  return Math.floor((rateCents * minutes + 30) / 60);
}

export function shiftPay(rateCents: number, shift: { endAt: Instant; startAt: Instant }): number {
  return payFor(rateCents, wholeMinutes(shift.startAt, shift.endAt));
}

/** "$1,140.00" */
export function formatCents(cents: number): string {
  return dollars.format(cents / 100);
}

/** "$85", or "$45.50" */
export function formatRate(cents: number): string {
  return formatCents(cents).replace(/\.00$/, '');
}

/** Reads "$45", "45.5", "45,50" or "1,250.00" as cents. Null when it is not one clear amount. */
export function parseDollars(typed: string): null | number {
  const amount = typed.normalize('NFKC').replaceAll(/^\s*\$?\s*|\s*\$?\s*$/g, '');
  const match =
    /^(?=[,.]?\d)(\d{0,9})(?:[,.](\d{0,2}))?$/.exec(amount) ??
    /^([1-9]\d{0,2}(?:,\d{3}){1,2})(?:\.(\d{0,2}))?$/.exec(amount);
  if (!match) {
    return null;
  }
  const [, whole = '', fraction = ''] = match;
  return Number(whole.replaceAll(',', '')) * 100 + Number(fraction.padEnd(2, '0'));
}
