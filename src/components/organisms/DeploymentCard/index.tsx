import type { Job } from '@cordon/contract/jobs/job';
import type { ReactElement } from 'react';

import { assignmentsOf } from '@cordon/contract/jobs/assignmentsOf';
import { LIVE_STATUSES } from '@cordon/contract/jobs/job';
import { sum } from '@cordon/contract/payments/quote';
import { standsBy } from '@cordon/contract/staffing/assignment';
import { counted } from '@cordon/contract/wording';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';

import { Card, Pill, Row } from '@/components/atoms';
import { Fact, ListRow } from '@/components/molecules';

import { JobFacts } from '../JobFacts';
import { JobStatusPill, JobTypePill } from '../JobPills';

interface Props {
  job: Job;
  onPress(): void;
}

/** A job as its own organization sees it in a list. */
export function DeploymentCard({ job, onPress }: Props): ReactElement {
  const seats = sum(job.roles.map(({ count }) => count));
  const taken = seats - sum(job.roles.map(({ seatsLeft }) => seatsLeft));
  const backups = assignmentsOf(job).filter(standsBy).length;
  const live = LIVE_STATUSES.includes(job.status);
  return (
    <Card onPress={onPress}>
      <ListRow title={job.title} trailing={<JobStatusPill status={job.status} />} />
      <JobFacts job={job} />
      <Fact
        icon={Users}
        text={
          live
            ? `${taken} of ${counted(seats, 'seat')} · ${counted(backups, 'backup')}`
            : counted(seats, 'seat')
        }
      />
      <Row wrap>
        <JobTypePill type={job.type} />
        {job.detailId && <Pill icon={CalendarRange} label="Part of a detail" />}
        {live && job.roles.some(({ gap }) => gap) && (
          <Pill icon={TriangleAlert} label="Gap" tone="bad" />
        )}
      </Row>
    </Card>
  );
}
