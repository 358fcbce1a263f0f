import type { Job, Role } from '@cordon/contract/jobs/job';
import type { ReactElement } from 'react';

import { LIVE_STATUSES } from '@cordon/contract/jobs/job';
import { formatRate } from '@cordon/contract/money';
import { assignmentKind, holdsSeat } from '@cordon/contract/staffing/assignment';
import { backupsInOrder, coverageGap } from '@cordon/contract/staffing/coverage';
import { counted } from '@cordon/contract/wording';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Radar from 'lucide-react-native/icons/radar';
import { useState } from 'react';

import { Button, Card } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import { CoveragePill } from '@/components/organisms';
import { useApplicants } from '@/hooks/applications';
import { flashDone, flashProblem } from '@/hooks/flash';
import { useFindCover } from '@/hooks/staffing';

import { TeamRow } from './TeamRow';

const OFFERS_SHOWN = 3;

interface Props {
  job: Job;
  role: Role;
}

export function RoleTeam({ job, role }: Props): ReactElement {
  const [showingAll, setShowingAll] = useState(false);
  const { assignments = [] } = role;
  const backups = backupsInOrder(assignments);
  const offers = assignments.filter(({ status }) => status === 'offered');
  const picked = offers.filter(({ source }) => source === 'picked');
  const first = [
    ...assignments.filter(holdsSeat),
    ...backups,
    ...assignments.filter(({ acceptedAt, endedAt }) => acceptedAt && endedAt),
    ...picked,
    ...offers
      .filter((offer) => !picked.includes(offer))
      .slice(0, coverageGap(role, assignments) ? OFFERS_SHOWN : 0),
  ];
  const rest = assignments.filter(
    (assignment) => !first.includes(assignment) && assignment.endReason !== 'replaced',
  );

  return (
    <Card>
      <ListRow
        subtitle={`${counted(role.count, 'seat')} at ${formatRate(role.rateCents)}/h`}
        title={role.name}
        trailing={LIVE_STATUSES.includes(job.status) && <CoveragePill role={role} />}
      />
      {[...first, ...(showingAll ? rest : [])].map((assignment) => (
        <TeamRow assignment={assignment} backups={backups} key={assignment.id} />
      ))}
      {rest.length > 0 && !showingAll && (
        <Button
          label={`Show ${counted(rest.length, 'more offer')}`}
          onPress={() => setShowingAll(true)}
          variant="link"
        />
      )}
      {LIVE_STATUSES.includes(job.status) && <Hiring job={job} role={role} />}
    </Card>
  );
}

function Hiring({ job, role }: Props): ReactElement {
  const { navigate } = useNavigation();
  const cover = useFindCover(job.id);
  const applied =
    useApplicants(role).data?.filter(({ status }) => status !== 'rejected').length ?? 0;
  const { assignments = [], backupsLeft, gap, id: roleId, seatsLeft } = role;
  const stalled =
    coverageGap(role, assignments) !== null &&
    assignments.every(({ status }) => status !== 'offered');
  const openings = { primary: seatsLeft, backup: backupsLeft };

  function findCover(): void {
    cover.mutate(roleId, {
      onSuccess: ({ offered }) =>
        offered > 0
          ? flashDone(`Offered to ${counted(offered, 'contractor')}, for 2 hours.`)
          : flashProblem('Nobody new matches this role. Pick someone from the directory.'),
    });
  }

  return (
    <>
      {(gap || stalled) && (
        <Button
          busy={cover.isPending}
          icon={Radar}
          label="Find cover"
          onPress={findCover}
          variant={gap ? 'primary' : 'outline'}
        />
      )}
      {assignmentKind.options
        .filter((kind) => openings[kind] > 0)
        .map((kind) => (
          <Button
            icon={Plus}
            key={kind}
            label={`Pick a ${kind}${applied > 0 ? ` · ${applied} applied` : ''}`}
            onPress={() => navigate('PickMember', { jobId: job.id, kind, roleId })}
            variant="dashed"
          />
        ))}
    </>
  );
}
