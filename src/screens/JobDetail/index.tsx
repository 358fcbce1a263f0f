import type { Job } from '@cordon/contract/jobs/job';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import { formatCents, shiftPay } from '@cordon/contract/money';
import { elapsed, MINUTE } from '@cordon/contract/time';
import { formatDistance, formatDuration } from '@cordon/contract/wording';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import IdCard from 'lucide-react-native/icons/id-card';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Lock from 'lucide-react-native/icons/lock';
import Wallet from 'lucide-react-native/icons/wallet';

import { Card, Row, Text } from '@/components/atoms';
import { Fact, ListRow, Rate, Section } from '@/components/molecules';
import { JobFacts, JobStatusPill, JobTypePill, PointMap } from '@/components/organisms';
import { QueryPage } from '@/components/templates';
import { useJob } from '@/hooks/jobs';
import { useMember } from '@/hooks/useMember';

import { Manage } from './Manage';
import { OwnPlace } from './OwnPlace';
import { RoleCard } from './RoleCard';

export function JobDetailScreen({ route }: ScreenProps<'JobDetail'>): ReactElement {
  const query = useJob(route.params.jobId);
  const { orgId, role } = useMember();
  return (
    <QueryPage
      action={query.data && <JobTypePill type={query.data.type} />}
      query={query}
      title={query.data?.title ?? 'Job'}
    >
      {(job) => (
        <>
          <Terms job={job} />
          {job.ownAssignment && <OwnPlace job={job} place={job.ownAssignment} />}
          {role === 'operator' && job.orgId === orgId && <Manage job={job} />}
          {job.description ? (
            <Section title="About the job">
              <Text selectable tone="quiet">
                {job.description}
              </Text>
            </Section>
          ) : null}
          <Section title="Roles">
            {job.roles.map((jobRole) => (
              <RoleCard job={job} key={jobRole.id} role={jobRole} />
            ))}
          </Section>
          {job.address !== null && (
            <Section title="Site">
              <PointMap geo={job.geo} label="Site" />
            </Section>
          )}
        </>
      )}
    </QueryPage>
  );
}

function Terms({ job }: { job: Job }): ReactElement {
  const { jurisdiction, postRadiusM, standbyCents, welfareCheckMinutes } = job;
  const rates = job.roles.map(({ rateCents }) => rateCents);
  const pay = `${new Set(rates).size > 1 ? 'up to ' : ''}${formatCents(shiftPay(Math.max(...rates), job))}`;
  return (
    <Card>
      <ListRow
        subtitle="Verified organization"
        title={job.organizationName}
        trailing={<Rate cents={rates} large />}
      />
      <JobFacts job={job} />
      {job.address === null && <Fact icon={Lock} text="Exact site once you are hired" />}
      <Fact
        icon={Wallet}
        text={`${formatDuration(elapsed(job.startAt, job.endAt))} · ${pay} for the shift`}
      />
      {standbyCents > 0 && (
        <Fact icon={HandCoins} text={`${formatCents(standbyCents)} standby pay for a backup`} />
      )}
      {jurisdiction !== null && (
        <Fact icon={IdCard} text={`Needs licenses issued in ${jurisdiction}`} />
      )}
      {welfareCheckMinutes !== null && (
        <Fact
          icon={HeartPulse}
          text={`Welfare check every ${formatDuration(welfareCheckMinutes * MINUTE)}`}
        />
      )}
      {postRadiusM !== null && (
        <Fact icon={LocateFixed} text={`Stay within ${formatDistance(postRadiusM)} of the site`} />
      )}
      {job.status !== 'open' && (
        <Row>
          <JobStatusPill status={job.status} />
        </Row>
      )}
    </Card>
  );
}
