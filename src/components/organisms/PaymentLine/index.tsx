import type { Payment } from '@cordon/contract/payments/payment';
import type { ReactElement } from 'react';
import type { Tone } from '@/assets/theme';

import { formatCents } from '@cordon/contract/money';
import { formatMoment } from '@cordon/contract/wording';

import { Column, Pill, Row, Text } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import { useDevice } from '@/hooks/useRuntime';
import { basisOf } from '@/wording/captions';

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
