import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { ReactElement } from 'react';

import { holdsPlace } from '@cordon/contract/staffing/assignment';
import { useNavigation } from '@react-navigation/native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MessageSquare from 'lucide-react-native/icons/message-square';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';

import { Avatar, Touchable } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import { AssignmentPill, NoteSheet, Sheet } from '@/components/organisms';
import { useMessageMember } from '@/hooks/chat';
import { flashFailure } from '@/hooks/flash';
import { useOrderBackups, useRelease } from '@/hooks/staffing';
import { standingOf } from '@/wording/captions';

interface Props {
  assignment: Assignment;
  /** The role's accepted backups, in order. */
  backups: Assignment[];
}

export function TeamRow({ assignment, backups }: Props): ReactElement {
  const { id, jobId, memberId, memberName, roleId, status } = assignment;
  const { navigate } = useNavigation();
  const message = useMessageMember();
  const release = useRelease(jobId);
  const order = useOrderBackups(jobId);
  const [sheet, setSheet] = useState<'actions' | 'release'>();
  const close = (): void => setSheet(undefined);
  const position = backups.indexOf(assignment);

  const closingFirst = (action: () => void) => (): void => {
    close();
    action();
  };

  function moveUp(): void {
    const assignmentIds = backups.map((backup) => backup.id).filter((other) => other !== id);
    assignmentIds.splice(position - 1, 0, id);
    order.mutate({ assignmentIds, id: roleId });
  }

  return (
    <>
      <Touchable onPress={() => setSheet('actions')}>
        <ListRow
          leading={<Avatar name={memberName} />}
          subtitle={standingOf(assignment)}
          title={memberName}
          trailing={<AssignmentPill assignment={assignment} />}
        />
      </Touchable>
      {sheet === 'actions' && (
        <Sheet onClose={close} title={memberName}>
          <ListRow
            icon={User}
            onPress={closingFirst(() => navigate('MemberProfile', { memberId }))}
            title="Profile"
          />
          <ListRow
            icon={MessageSquare}
            onPress={closingFirst(() => message.mutate(memberId))}
            title="Message"
          />
          {position > 0 && (
            <ListRow
              icon={ArrowUp}
              onPress={closingFirst(moveUp)}
              title="Move up the backup list"
            />
          )}
          {holdsPlace(assignment) && (
            <ListRow
              icon={UserMinus}
              onPress={() => setSheet('release')}
              title="Release"
              tone="bad"
            />
          )}
          {status === 'offered' && (
            <ListRow
              icon={UserMinus}
              onPress={closingFirst(() =>
                release.mutate({ id, reason: 'Offer taken back' }, { onError: flashFailure }),
              )}
              title="Take the offer back"
              tone="bad"
            />
          )}
        </Sheet>
      )}
      {sheet === 'release' && (
        <NoteSheet
          confirmLabel="Release"
          explanation="They are told at once, with your reason. On a confirmed job, the next backup takes their seat."
          label="Reason"
          onClose={close}
          onSend={(reason) => release.mutateAsync({ id, reason })}
          title={`Release ${memberName}?`}
        />
      )}
    </>
  );
}
