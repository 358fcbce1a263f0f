import type { Job, Role } from '@cordon/contract/jobs/job';
import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { ReactElement } from 'react';

import { assignmentsOf } from '@cordon/contract/jobs/assignmentsOf';
import { holdsPlace } from '@cordon/contract/staffing/assignment';
import { nextBackupRank } from '@cordon/contract/staffing/coverage';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';

import { Button, Row } from '@/components/atoms';
import { Fact } from '@/components/molecules';
import { usePickMember } from '@/hooks/staffing';

interface Props {
  job: Job;
  kinds: Assignment['kind'][];
  memberId: string;
  role: Role;
}

/** Sends the offer and goes back, or says why this person needs none. */
export function PickButtons({ job, kinds, memberId, role }: Props): ReactElement {
  const { goBack } = useNavigation();
  const pick = usePickMember(job.id);
  const theirs = assignmentsOf(job).filter((assignment) => assignment.memberId === memberId);
  if (theirs.some(holdsPlace)) {
    return <Fact icon={Check} text="Already on this job" tone="good" />;
  }
  if (theirs.some(({ source, status }) => source === 'picked' && status === 'offered')) {
    return <Fact icon={Check} text="Already has your offer for this job" tone="quiet" />;
  }

  function send(kind: Assignment['kind']): void {
    const rank = kind === 'primary' ? 0 : nextBackupRank(role.assignments ?? []);
    pick.mutate({ kind, memberId, rank, roleId: role.id }, { onSuccess: goBack });
  }

  return (
    <Row wrap>
      {kinds.map((kind) => (
        <Button
          busy={pick.isPending && pick.variables.kind === kind}
          disabled={(kind === 'primary' ? role.seatsLeft : role.backupsLeft) === 0}
          grow
          key={kind}
          label={kind === 'primary' ? 'Offer a seat' : 'Offer backup'}
          onPress={() => send(kind)}
          variant={kind === kinds.at(-1) ? 'primary' : 'outline'}
        />
      ))}
    </Row>
  );
}
