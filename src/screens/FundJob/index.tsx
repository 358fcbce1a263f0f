import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import { assignmentsOf } from '@cordon/contract/jobs/assignmentsOf';
import { formatCents, formatRate } from '@cordon/contract/money';
import { fundingCost, seatsCost, standbyCost } from '@cordon/contract/payments/quote';
import { elapsed } from '@cordon/contract/time';
import { formatDuration, formatShift } from '@cordon/contract/wording';

import { Card, Divider, Text } from '@/components/atoms';
import { LabeledValue, ListRow } from '@/components/molecules';
import { ChargeButton, JobStatusPill, PaymentAccountCard } from '@/components/organisms';
import { QueryPage } from '@/components/templates';
import { flashDone } from '@/hooks/flash';
import { useJob } from '@/hooks/jobs';
import { useFundJob } from '@/hooks/payments';

export function FundJobScreen({ navigation, route }: ScreenProps<'FundJob'>): ReactElement {
  const { jobId } = route.params;
  const fund = useFundJob(jobId);

  function confirm(): void {
    fund.mutate(jobId, {
      onSuccess({ amountCents, status }) {
        if (status === 'held') {
          flashDone(`Team confirmed. ${formatCents(amountCents)} is held.`);
          navigation.goBack();
        }
      },
    });
  }

  return (
    <QueryPage
      footer={(job) => (
        <ChargeButton
          cents={fundingCost(job, job.roles, assignmentsOf(job))}
          charge={fund}
          label="Charge and confirm"
          onPress={confirm}
        />
      )}
      query={useJob(jobId)}
      title="Confirm and fund"
    >
      {(job) => (
        <>
          <Card gap="md">
            <ListRow
              subtitle={formatShift(job)}
              title={job.title}
              trailing={<JobStatusPill status={job.status} />}
            />
            <Divider />
            {job.roles.map((role) => (
              <LabeledValue
                key={role.id}
                label={`${role.count} × ${role.name}, ${formatDuration(elapsed(job.startAt, job.endAt))} at ${formatRate(role.rateCents)}/h`}
                value={formatCents(seatsCost(job, [role]))}
              />
            ))}
            {job.standbyCents > 0 && (
              <LabeledValue
                label={`Standby pay, ${formatCents(job.standbyCents)} a backup`}
                value={formatCents(standbyCost(job, assignmentsOf(job)))}
              />
            )}
          </Card>
          <PaymentAccountCard />
          <Text variant="caption">
            People are paid for the minutes that they work, and the rest comes back to you. Cancel
            24 hours or more before the start for a full refund. After that, each seat is owed at
            least 4 hours.
          </Text>
        </>
      )}
    </QueryPage>
  );
}
