import type { Job } from '@cordon/contract/jobs/job';
import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { ReactElement } from 'react';

import { NOT_CONFIRMED } from '@cordon/contract/jobs/names';
import { positionName, standsBy } from '@cordon/contract/staffing/assignment';
import { elapsed } from '@cordon/contract/time';
import { formatWait } from '@cordon/contract/wording';
import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button, Card, Pill, Row, Text } from '@/components/atoms';
import { Fact, ListRow } from '@/components/molecules';
import { useFieldModeOpen } from '@/hooks/field';
import { useConfirmReady } from '@/hooks/staffing';
import { useNow } from '@/hooks/useNow';

import { AssignmentPill } from '../AssignmentPill';
import { ExtensionRequest } from '../ExtensionRequest';
import { JobFacts } from '../JobFacts';

interface Props {
  job: Job;
  place: Assignment;
}

/** A contractor's seat or backup position, with whatever it asks of them now. */
export function PlaceCard({ job, place }: Props): ReactElement {
  const { navigate } = useNavigation();
  const role = job.roles.find(({ id }) => id === place.roleId);
  return (
    <Card>
      <ListRow
        onPress={() => navigate('JobDetail', { jobId: job.id })}
        subtitle={`${role?.name} · ${job.organizationName}`}
        title={job.title}
      />
      <PlaceStatus job={job} place={place} />
      <JobFacts job={job} />
      <PlaceActions job={job} place={place} />
    </Card>
  );
}

export function PlaceStatus({ job, place }: Props): ReactElement {
  const now = useNow();
  const running =
    now < place.endAt ? `Ends in ${formatWait(elapsed(now, place.endAt))}` : 'Shift over';
  return (
    <Row spread wrap>
      <Text tone="link" variant="figure">
        {now < job.startAt ? `Starts in ${formatWait(elapsed(now, job.startAt))}` : running}
      </Text>
      {place.status === 'accepted' ? (
        <Pill label={positionName(place)} tone={standsBy(place) ? 'warning' : 'link'} />
      ) : (
        <AssignmentPill assignment={place} />
      )}
    </Row>
  );
}

export function PlaceActions({ job, place }: Props): ReactElement {
  const { navigate } = useNavigation();
  const now = useNow();
  const ready = useConfirmReady(job.id);
  const inField = useFieldModeOpen(job);
  return (
    <>
      {job.confirmedAt === null && (
        <Fact icon={TriangleAlert} text={NOT_CONFIRMED} tone="warning" />
      )}
      {place.readyAskedAt && !place.readyAt && !place.checkedInAt && now < job.startAt && (
        <Button
          busy={ready.isPending}
          label="I’m ready"
          onPress={() => ready.mutate(place.id)}
          variant={inField ? 'outline' : 'primary'}
        />
      )}
      <ExtensionRequest job={job} place={place} />
      {inField && (
        <Button label="Open field mode" onPress={() => navigate('FieldMode', { jobId: job.id })} />
      )}
    </>
  );
}
