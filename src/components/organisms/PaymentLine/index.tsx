import type { Payment } from '@cordon/contract/payments/payment';
import type { ReactElement } from 'react';
import type { Tone } from '@/assets/theme';

import { formatCents, formatRate } from '@cordon/contract/money';
import { MINUTE } from '@cordon/contract/time';
import { formatDuration, formatMoment } from '@cordon/contract/wording';

import { Column, Pill, Row, Text } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import { useDevice } from '@/hooks/useRuntime';

const STATUSES: Record<Payment['status'], { label: string; tone: Tone }> = {
  failed: { label: 'Failed', tone: 'bad' },
  held: { label: 'Held', tone: 'warning' },
  paid: { label: 'Paid', tone: 'good' },
  refunded: { label: 'Refunded', tone: 'link' },
};

interface Props {
  payment: Payment;
  title: string;
}

export function PaymentLine({ payment, title }: Props): ReactElement {
  const zone = useDevice().locale.timeZone();
  const { amountCents, dueAt, failure, note, roleName, status } = payment;
  return (
    <Column gap="xs">
      <ListRow title={title} trailing={<Text variant="heading">{formatCents(amountCents)}</Text>} />
      <Row>
        <Text grow variant="caption">
          {[roleName, basisOf(payment)].filter(Boolean).join(' · ')}
        </Text>
        <Pill {...STATUSES[status]} />
      </Row>
      {note ? <Text variant="caption">Note: {note}</Text> : null}
      {failure ? (
        <Text tone="bad" variant="caption">
          {failure} The money is still held. Next try: {dueAt ? formatMoment(dueAt, zone) : 'now'}.
        </Text>
      ) : null}
    </Column>
  );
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
