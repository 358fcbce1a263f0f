import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import { formatCents } from '@cordon/contract/money';
import { MINUTE } from '@cordon/contract/time';
import { formatMoment } from '@cordon/contract/wording';

import { Banner, LabeledValue } from '@/components/molecules';
import { ConfirmButton } from '@/components/organisms';
import { QueryPage } from '@/components/templates';
import { useJob } from '@/hooks/jobs';
import { useCompleteJob, useSettlement } from '@/hooks/payments';
import { useNow } from '@/hooks/useNow';
import { useOffline } from '@/hooks/useRuntime';

import { ShareCard } from './ShareCard';

const TITLE = 'Complete and pay';

export function CompleteJobScreen({ navigation, route }: ScreenProps<'CompleteJob'>): ReactElement {
  const { jobId } = route.params;
  const now = useNow(MINUTE);
  const job = useJob(jobId).data;
  const complete = useCompleteJob(jobId);
  const offline = useOffline();
  return (
    <QueryPage
      footer={({ chargedCents, refundCents }) => (
        <>
          <LabeledValue label="Back to your card" value={formatCents(refundCents)} />
          <LabeledValue
            label="For the team"
            total
            value={formatCents(chargedCents - refundCents)}
          />
          <ConfirmButton
            busy={complete.isPending}
            disabled={offline}
            label={TITLE}
            onConfirm={() =>
              complete.mutate(jobId, { onSuccess: () => navigation.replace('Receipt', { jobId }) })
            }
            question={{
              confirmLabel: 'Pay the team',
              harmless: true,
              text: 'Everyone is released, and the times can no longer be changed.',
              title: 'Complete this job?',
            }}
          />
        </>
      )}
      query={useSettlement(jobId)}
      title={TITLE}
    >
      {({ shares }) =>
        job && (
          <>
            {now < job.endAt && (
              <Banner
                text="Each seat’s last holder gets at least 4 hours’ pay."
                title={`This job runs until ${formatMoment(job.endAt, job.timeZone)}`}
                tone="warning"
              />
            )}
            {shares.map((share) => (
              <ShareCard job={job} key={share.assignmentId} share={share} />
            ))}
          </>
        )
      }
    </QueryPage>
  );
}
