import type { Alert } from '@cordon/contract/duress/alert';
import type { Geo } from '@cordon/contract/geo';
import type { Job } from '@cordon/contract/jobs/job';
import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { Instant } from '@cordon/contract/time';
import type { ReactElement } from 'react';

import { CHECK_IN_OPENS, STALE_FIX } from '@cordon/contract/field/limits';
import { assignmentsOf } from '@cordon/contract/jobs/assignmentsOf';
import { holdsSeat } from '@cordon/contract/staffing/assignment';
import { elapsed } from '@cordon/contract/time';
import { formatClock, formatDistance } from '@cordon/contract/wording';

import { Avatar, Pill, Touchable } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import { AssignmentPill, ConfirmButton } from '@/components/organisms';
import { useMarkPresent, usePosition } from '@/hooks/field';
import { useMember } from '@/hooks/useMember';
import { useNow } from '@/hooks/useNow';
import { standingOf } from '@/wording/captions';
import { formatAge } from '@/wording/figures';

interface Props {
  alert: Alert | undefined;
  job: Job;
  onFocus(point: Geo): void;
  place: Assignment;
}

export function DutyRow({ alert, job, onFocus, place }: Props): ReactElement {
  const now = useNow();
  const { role } = useMember();
  const present = useMarkPresent(job.id);
  const ping = usePosition(job.id, place.memberId);
  const position = holdsSeat(place) ? ping : undefined;
  const { checkedInAt, memberName } = place;
  const awaited = job.confirmedAt !== null && holdsSeat(place) && checkedInAt === null;
  const lastHeardAt = position?.at ?? (place.checkInMethod === 'located' ? checkedInAt : null);
  const silent = holdsSeat(place) && lastHeardAt !== null && elapsed(lastHeardAt, now) > STALE_FIX;
  const warning =
    (awaited && now >= job.startAt && place.kind === 'primary' && 'Late') ||
    (silent && 'No signal');
  const state = warning ? (
    <Pill label={warning} tone="warning" />
  ) : (
    <AssignmentPill assignment={place} />
  );

  return (
    <>
      <Touchable
        accessibilityHint="Shows them on the map"
        disabled={!position}
        onPress={() => position && onFocus(position)}
      >
        <ListRow
          leading={<Avatar name={memberName} />}
          subtitle={[
            attendanceOf(place, job, now),
            position && `seen ${formatAge(position.at, now)}`,
          ]
            .filter(Boolean)
            .join(' · ')}
          title={memberName}
          trailing={
            alert ? (
              <Pill label={alert.kind === 'duress' ? 'Duress' : 'Missed check'} tone="duress" />
            ) : (
              state
            )
          }
        />
      </Touchable>
      {role === 'operator' && awaited && elapsed(now, job.startAt) <= CHECK_IN_OPENS && (
        <ConfirmButton
          busy={present.isPending}
          label={`Mark ${memberName} present`}
          onConfirm={() => present.mutate(place.id)}
          question={{
            confirmLabel: 'Mark present',
            harmless: true,
            text: 'Their pay starts, and the trail records that you vouched for it.',
            title: `Is ${memberName} on site?`,
          }}
          variant="dashed"
        />
      )}
    </>
  );
}

function attendanceOf(place: Assignment, job: Job, now: Instant): string {
  const { checkedInAt, checkInDistanceM, checkInDueAt, checkInMethod, endedAt, leftPostAt } = place;
  const clockOf = (instant: Instant): string => formatClock(instant, job.timeZone);
  if (endedAt) {
    const successor = assignmentsOf(job).find(
      (other) => other.roleId === place.roleId && other.seat === place.seat && holdsSeat(other),
    );
    return successor
      ? `Replaced by ${successor.memberName}`
      : `Until ${clockOf(place.checkedOutAt ?? endedAt)}`;
  }
  if (leftPostAt) {
    return `Off post since ${clockOf(leftPostAt)}`;
  }
  if (checkedInAt && checkInMethod) {
    const how = {
      located: `${formatDistance(checkInDistanceM ?? 0)} from site`,
      marked_present: 'marked present',
      no_location: 'no location',
    };
    return `In ${clockOf(checkedInAt)}, ${how[checkInMethod]}`;
  }
  const standing = standingOf(place, now >= job.startAt);
  return checkInDueAt ? `${standing} · due ${clockOf(checkInDueAt)}` : standing;
}
