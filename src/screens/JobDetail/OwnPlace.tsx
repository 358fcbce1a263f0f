import type { Job } from '@cordon/contract/jobs/job';
import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { ReactElement } from 'react';

import {
  holdsPlace,
  holdsSeat,
  isOnTeam,
  positionName,
} from '@cordon/contract/staffing/assignment';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { Avatar, Card } from '@/components/atoms';
import { ListRow, Section } from '@/components/molecules';
import {
  AssignmentPill,
  BriefingLink,
  ConfirmButton,
  IncidentsLink,
  OfferCard,
  PlaceActions,
  PlaceStatus,
  TeamChatLink,
} from '@/components/organisms';
import { useMessageMember } from '@/hooks/chat';
import { useAnswerAssignment } from '@/hooks/staffing';

interface Props {
  job: Job;
  place: Assignment;
}

export function OwnPlace({ job, place }: Props): ReactElement {
  const { navigate } = useNavigation();
  const answer = useAnswerAssignment(job.id);
  const message = useMessageMember();
  const teammates = job.roles
    .flatMap(({ name, team = [] }) => team.map((mate) => ({ ...mate, roleName: name })))
    .filter(({ id }) => id !== place.id);

  return (
    <>
      {place.status === 'offered' && <OfferCard offers={[{ ...place, job }]} onOwnJob />}
      {holdsPlace(place) && (
        <Card gap="md">
          <PlaceStatus job={job} place={place} />
          <PlaceActions job={job} place={place} />
          <ConfirmButton
            busy={answer.isPending}
            label="Withdraw"
            onConfirm={() => answer.mutate({ action: 'withdraw', id: place.id })}
            question={{
              confirmLabel: 'Yes, withdraw',
              text: `${holdsSeat(place) ? 'The next backup takes your seat at once' : 'The role loses a backup'}, and the operator is told. You cannot take it back.`,
              title: 'Withdraw from this job?',
            }}
            variant="outline"
          />
        </Card>
      )}
      <Card>
        {place.endedAt !== null && (
          <ListRow
            title={place.acceptedAt ? 'Your place' : 'Your offer'}
            trailing={<AssignmentPill assignment={place} />}
          />
        )}
        {isOnTeam(place, job) && <BriefingLink jobId={job.id} />}
        {isOnTeam(place, job) && <TeamChatLink jobId={job.id} />}
        {place.checkedInAt !== null && <IncidentsLink jobId={job.id} />}
        <ListRow
          icon={MessageCircle}
          onPress={() => message.mutate(job.createdBy)}
          title="Message the operator"
        />
      </Card>
      {teammates.length > 0 && (
        <Section title="Your team">
          <Card>
            {teammates.map((mate) => (
              <ListRow
                key={mate.id}
                leading={<Avatar name={mate.memberName} />}
                onPress={() => navigate('MemberProfile', { memberId: mate.memberId })}
                subtitle={`${mate.roleName} · ${positionName(mate)}`}
                title={mate.memberName}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
