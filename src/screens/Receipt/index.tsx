import type { Payment } from '@cordon/contract/payments/payment';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import { formatCents } from '@cordon/contract/money';
import { sum } from '@cordon/contract/payments/quote';
import { formatMoment, formatShift } from '@cordon/contract/wording';
import Star from 'lucide-react-native/icons/star';

import { Button, Card, Divider } from '@/components/atoms';
import { LabeledValue, ListRow, Section } from '@/components/molecules';
import { JobStatusPill, PaymentLine } from '@/components/organisms';
import { QueryPage } from '@/components/templates';
import { useJob } from '@/hooks/jobs';
import { useReceipt } from '@/hooks/payments';
import { useDevice } from '@/hooks/useRuntime';

const CHARGE_NOTES = {
  failed: ' (failed)',
  held: '',
  pending: ' (being checked)',
  refunded: ' (reversed)',
};

export function ReceiptScreen({ navigation, route }: ScreenProps<'Receipt'>): ReactElement {
  const { jobId } = route.params;
  const job = useJob(jobId).data;
  const zone = useDevice().locale.timeZone();
  return (
    <QueryPage
      footer={() =>
        job?.status === 'completed' && (
          <Button
            icon={Star}
            label="Rate the team"
            onPress={() => navigation.navigate('History', { jobId })}
          />
        )
      }
      query={useReceipt(jobId)}
      title="Receipt"
    >
      {({ charges, payments }) => {
        const totalOf = (...statuses: Payment['status'][]): string =>
          formatCents(
            sum(
              payments
                .filter(({ status }) => statuses.includes(status))
                .map(({ amountCents }) => amountCents),
            ),
          );
        return (
          <>
            <Card gap="md">
              {job && (
                <ListRow
                  subtitle={formatShift(job)}
                  title={job.title}
                  trailing={<JobStatusPill status={job.status} />}
                />
              )}
              <Divider />
              <LabeledValue label="Paid out" value={totalOf('paid')} />
              <LabeledValue label="Still held" value={totalOf('held', 'failed')} />
              <LabeledValue label="Refunded" value={totalOf('refunded')} />
              <LabeledValue
                label="Charged"
                total
                value={totalOf('paid', 'held', 'failed', 'refunded')}
              />
            </Card>
            {payments.map((payment) => (
              <Card key={payment.id}>
                <PaymentLine
                  payment={payment}
                  title={payment.memberName ?? payment.roleName ?? 'Refund'}
                />
              </Card>
            ))}
            <Section title="Charges">
              {charges.map(({ amountCents, createdAt, extendsTo, id, processorRef, status }) => (
                <LabeledValue
                  key={id}
                  label={[
                    `${extendsTo ? 'Extension' : 'Funding'}${CHARGE_NOTES[status]}`,
                    formatMoment(createdAt, zone),
                    processorRef && `reference ${processorRef}`,
                  ]
                    .filter(Boolean)
                    .join(' · ')}
                  tone={status === 'held' ? undefined : 'quiet'}
                  value={formatCents(amountCents)}
                />
              ))}
            </Section>
          </>
        );
      }}
    </QueryPage>
  );
}
