import type { Message } from '@cordon/contract/chat/chat';
import type { Payment } from '@cordon/contract/payments/payment';
import type { Assignment } from '@cordon/contract/staffing/assignment';

import { previewOf } from '@cordon/contract/chat/chat';
import { formatRate } from '@cordon/contract/money';
import { holdsPlace, positionName } from '@cordon/contract/staffing/assignment';
import { MINUTE } from '@cordon/contract/time';
import { formatDuration } from '@cordon/contract/wording';

const EXCERPT_CHARACTERS = 70;

export function excerptOf(message: Message): string {
  const characters = [
    ...`${message.authorName.split(' ')[0]}: ${previewOf(message)}`.replaceAll(/\s+/g, ' '),
  ];
  const cut = characters.length > EXCERPT_CHARACTERS ? '…' : '';
  return characters.slice(0, EXCERPT_CHARACTERS).join('') + cut;
}

/** What a sum is for, such as "6 h 20 min at $95/h". */
export function basisOf({
  kind,
  minutes,
  rateCents,
}: Pick<Payment, 'kind' | 'minutes' | 'rateCents'>): string {
  const rate = `at ${formatRate(rateCents ?? 0)}/h`;
  const worked = minutes ? `${formatDuration(minutes * MINUTE)} ${rate}` : 'No time worked';
  return {
    difference: 'Lowered hours',
    minimum: `Short-notice minimum ${rate}`,
    pay: minutes === null ? 'Settled hours' : worked,
    refund: 'Not paid out, back to the card',
    reserve: 'Standby pay',
    seat: `The whole shift ${rate}`,
    standby: 'Standby pay',
  }[kind];
}

/** Their position and, from the ready check until check-in, whether they have answered it. */
export function standingOf(assignment: Assignment, started = false): string {
  const { checkedInAt, readyAskedAt, readyAt, status } = assignment;
  if (status === 'offered') {
    return `Offered as ${positionName(assignment).toLowerCase()}`;
  }
  const asked = readyAskedAt && !checkedInAt && !started && holdsPlace(assignment);
  return [positionName(assignment), asked && (readyAt ? 'ready' : 'has not said ready')]
    .filter(Boolean)
    .join(' · ');
}
