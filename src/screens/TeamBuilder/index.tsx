import type { Job } from '@cordon/contract/jobs/job';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import { assignmentsOf } from '@cordon/contract/jobs/assignmentsOf';
import { LIVE_STATUSES } from '@cordon/contract/jobs/job';
import { formatCents } from '@cordon/contract/money';
import { fundingCost } from '@cordon/contract/payments/quote';
import { coverageGap } from '@cordon/contract/staffing/coverage';
import { formatShift } from '@cordon/contract/wording';
import Info from 'lucide-react-native/icons/info';

import { Button, IconButton } from '@/components/atoms';
import { Banner, LabeledValue, ListRow } from '@/components/molecules';
import { JobStatusPill } from '@/components/organisms';
import { QueryPage } from '@/components/templates';
import { useJob } from '@/hooks/jobs';

import { RoleTeam } from './RoleTeam';

export function TeamBuilderScreen({ navigation, route }: ScreenProps<'TeamBuilder'>): ReactElement {
  const { jobId } = route.params;
  return (
    <QueryPage
      action={
        <IconButton
          icon={Info}
          label="Job details"
          onPress={() => navigation.navigate('JobDetail', { jobId }, { pop: true })}
        />
      }
      footer={(job) =>
        job.status === 'open' ? (
          <>
            <LabeledValue
              label="Held until completion"
              total
              value={formatCents(fundingCost(job, job.roles, assignmentsOf(job)))}
            />
            <Button
              disabled={gapsOf(job).length > 0}
              label="Confirm and fund"
              onPress={() => navigation.navigate('FundJob', { jobId })}
            />
          </>
        ) : (
          job.confirmedAt && (
            <Button
              label="Open the console"
              onPress={() => navigation.navigate('Console', { jobId }, { pop: true })}
            />
          )
        )
      }
      query={useJob(jobId)}
      title="Build the team"
    >
      {(job) => (
        <>
          <ListRow
            subtitle={formatShift(job)}
            title={job.title}
            trailing={<JobStatusPill status={job.status} />}
          />
          {LIVE_STATUSES.includes(job.status) && gapsOf(job).length > 0 && (
            <Banner text={gapsOf(job).join('\n')} title="Coverage gap" tone="warning" />
          )}
          {job.roles.map((role) => (
            <RoleTeam job={job} key={role.id} role={role} />
          ))}
        </>
      )}
    </QueryPage>
  );
}

function gapsOf({ roles }: Job): string[] {
  return roles.flatMap((role) => coverageGap(role, role.assignments ?? []) ?? []);
}
