import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import { formatCents } from '@cordon/contract/money';
import { formatShift } from '@cordon/contract/wording';

import { Button, Card, Divider } from '@/components/atoms';
import { Banner, LabeledValue, ListRow } from '@/components/molecules';
import { OnlineButton } from '@/components/organisms';
import { QueryPage } from '@/components/templates';
import { useJob } from '@/hooks/jobs';
import { useCancelJob, useSettlement } from '@/hooks/payments';
import { basisOf } from '@/wording/captions';

export function CancelJobScreen({ navigation, route }: ScreenProps<'CancelJob'>): ReactElement {
  const { jobId } = route.params;
  const job = useJob(jobId).data;
  const cancel = useCancelJob(jobId);
  return (
    <QueryPage
      footer={() => (
        <>
          <OnlineButton
            busy={cancel.isPending}
            label="Yes, cancel the job"
            onPress={() => cancel.mutate(jobId, { onSuccess: navigation.goBack })}
            variant="danger"
          />
          <Button label="Keep the job" onPress={navigation.goBack} variant="outline" />
        </>
      )}
      query={useSettlement(jobId)}
      title="Cancel this job?"
    >
      {({ chargedCents, refundCents, shares }) => (
        <>
          <Banner
            text="Everyone with a place is told, and open offers close."
            title="This cannot be undone"
            tone="warning"
          />
          <Card gap="md">
            {job && <ListRow subtitle={formatShift(job)} title={job.title} />}
            <Divider />
            <LabeledValue label="Charged so far" value={formatCents(chargedCents)} />
            {shares
              .filter(({ amountCents }) => amountCents > 0)
              .map((share) => (
                <LabeledValue
                  key={share.assignmentId}
                  label={`${share.memberName} · ${basisOf(share)}`}
                  value={formatCents(share.amountCents)}
                />
              ))}
            {chargedCents > 0 && (
              <LabeledValue label="Back to your card" total value={formatCents(refundCents)} />
            )}
          </Card>
        </>
      )}
    </QueryPage>
  );
}
