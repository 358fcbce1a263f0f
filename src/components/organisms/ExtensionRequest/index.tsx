import type { Job } from '@cordon/contract/jobs/job';
import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { ReactElement } from 'react';

import { holdsPlace } from '@cordon/contract/staffing/assignment';
import { formatClock, formatMoment } from '@cordon/contract/wording';
import ClockPlus from 'lucide-react-native/icons/clock-plus';

import { Button, Row } from '@/components/atoms';
import { Banner, Fact } from '@/components/molecules';
import { useAnswerExtension } from '@/hooks/payments';

interface Props {
  job: Job;
  place: Assignment;
}

export function ExtensionRequest({ job, place }: Props): null | ReactElement {
  const answer = useAnswerExtension(job.id);
  const reply = (agree: boolean): void => answer.mutate({ agree, endAt: job.endAt, id: place.id });
  const ownEnd = formatMoment(place.endAt, job.timeZone);
  if (!holdsPlace(place) || place.endAt === job.endAt) {
    return null;
  }
  return place.extension === 'asked' ? (
    <Banner
      icon={ClockPlus}
      text={`The extra time is already funded. Unless you agree by ${formatClock(place.offerExpiresAt, job.timeZone)}, you finish ${ownEnd}.`}
      title={`Can you stay until ${formatMoment(job.endAt, job.timeZone)}?`}
      tone="warning"
    >
      <Row wrap>
        <Button
          disabled={answer.isPending}
          grow
          label="No"
          onPress={() => reply(false)}
          variant="outline"
        />
        <Button busy={answer.isPending} grow label="I can stay" onPress={() => reply(true)} />
      </Row>
    </Banner>
  ) : (
    <Fact icon={ClockPlus} text={`The job runs late. You still finish ${ownEnd}.`} tone="quiet" />
  );
}
