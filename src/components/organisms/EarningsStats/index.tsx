import type { ReactElement } from 'react';

import { formatCents } from '@cordon/contract/money';

import { Row } from '@/components/atoms';
import { Stat } from '@/components/molecules';
import { usePaymentTotals } from '@/hooks/payments';
import { useMember } from '@/hooks/useMember';

interface Props {
  onPress?(): void;
}

export function EarningsStats({ onPress }: Props): null | ReactElement {
  const { role } = useMember();
  const totals = usePaymentTotals().data;
  return totals ? (
    <Row align="stretch" gap="md" wrap>
      <Stat
        label="Paid this month"
        onPress={onPress}
        value={formatCents(totals.paidThisMonthCents)}
      />
      <Stat
        label={role === 'contractor' ? 'Held for you' : 'Held for jobs'}
        onPress={onPress}
        value={formatCents(totals.heldCents)}
      />
    </Row>
  ) : null;
}
