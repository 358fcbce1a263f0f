import type { ReactElement } from 'react';

import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';

import { Card, IconDisc, Skeleton } from '@/components/atoms';
import { Banner, ListRow } from '@/components/molecules';
import { messageOf } from '@/data/ApiError';
import { useOpenSetupPage, usePaymentAccount } from '@/hooks/payments';
import { useMember } from '@/hooks/useMember';

import { OnlineButton } from '../OnlineButton';

const WORDS = {
  card: { add: 'Add a card', change: 'Change the card', icon: CreditCard, none: 'No card yet' },
  payout: {
    add: 'Connect a payout account',
    change: 'Change the account',
    icon: Landmark,
    none: 'No payout account yet',
  },
};

export function PaymentAccountCard(): ReactElement {
  const words = WORDS[useMember().role === 'contractor' ? 'payout' : 'card'];
  const setUp = useOpenSetupPage();
  const { data, error } = usePaymentAccount(setUp.isSuccess);
  if (!data) {
    return error ? <Banner title={messageOf(error)} tone="warning" /> : <Skeleton cards={1} />;
  }
  return (
    <Card gap="md">
      <ListRow
        leading={<IconDisc icon={words.icon} tone={data.label ? 'good' : 'warning'} />}
        subtitle="Kept by the payment processor. Cordon never sees the numbers."
        title={data.label ?? words.none}
      />
      <OnlineButton
        busy={setUp.isPending}
        label={data.label ? words.change : words.add}
        onPress={setUp.mutate}
        variant="outline"
      />
    </Card>
  );
}
