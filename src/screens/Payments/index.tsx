import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import Wallet from 'lucide-react-native/icons/wallet';

import { Card } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { EarningsStats, PaymentAccountCard, PaymentLine } from '@/components/organisms';
import { ListPage } from '@/components/templates';
import { usePayments } from '@/hooks/payments';
import { useMember } from '@/hooks/useMember';

import { LoweredHours } from './LoweredHours';

export function PaymentsScreen({ navigation }: ScreenProps<'Payments'>): ReactElement {
  const pays = useMember().role === 'operator';
  return (
    <ListPage
      empty={
        <EmptyState
          hint="A job’s money is held from the moment it is confirmed, and paid out when it is completed."
          icon={Wallet}
          title="No payments yet"
        />
      }
      header={
        <>
          <EarningsStats />
          <PaymentAccountCard />
        </>
      }
      query={usePayments()}
      renderItem={(payment) => (
        <Card
          gap="md"
          onPress={
            pays ? () => navigation.navigate('Receipt', { jobId: payment.jobId }) : undefined
          }
        >
          <PaymentLine
            payment={payment}
            title={
              pays && payment.memberName
                ? `${payment.memberName} · ${payment.jobTitle}`
                : payment.jobTitle
            }
          />
          {!pays && payment.kind === 'difference' && (
            <LoweredHours key={payment.id} payment={payment} />
          )}
        </Card>
      )}
      title="Payments"
    />
  );
}
