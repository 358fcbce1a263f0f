import type { Job } from '@cordon/contract/jobs/job';
import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { Instant } from '@cordon/contract/time';
import type { ReactElement } from 'react';

import { CHECK_IN_OPENS, EARLY_CHECK_OUT } from '@cordon/contract/field/limits';
import { elapsed, plus } from '@cordon/contract/time';
import { formatClock, formatDuration, formatWait } from '@cordon/contract/wording';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';

import { Button, Card } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import { ConfirmButton } from '@/components/organisms';
import { useQueueTap } from '@/hooks/field';
import { useNow } from '@/hooks/useNow';
import { useQueued } from '@/hooks/useQueued';
import { useStored } from '@/hooks/useRuntime';
import { formatAge } from '@/wording/figures';

interface Props {
  job: Job;
  onCheckedOut(): void;
  place: Assignment;
}

export function Attendance({ job, onCheckedOut, place }: Props): ReactElement {
  const now = useNow();
  const tap = useQueueTap(job.id);
  const queued = useQueued(['check_in'], job.id);
  const checkedInAt = place.checkedInAt ?? queued.find(({ refusal }) => !refusal)?.at;
  const opensAt = plus(job.startAt, -CHECK_IN_OPENS);
  const clockOf = (instant: Instant): string => formatClock(instant, job.timeZone);
  const awaited =
    now < opensAt
      ? `Check-in opens in ${formatWait(elapsed(now, opensAt))}`
      : `Check in by ${clockOf(place.checkInDueAt ?? job.startAt)}`;
  const early = elapsed(now, place.endAt) > EARLY_CHECK_OUT;

  return (
    <>
      <ListRow
        subtitle={useSharingNote(now)}
        title={
          checkedInAt
            ? `Checked in ${clockOf(checkedInAt)}${place.checkInMethod === 'no_location' ? ' · no location' : ''}`
            : awaited
        }
        trailing={
          checkedInAt ? (
            <ConfirmButton
              busy={tap.isPending}
              label="Check out"
              onConfirm={() => tap.mutate('check_out', { onSuccess: onCheckedOut })}
              question={{
                confirmLabel: 'Check out now',
                harmless: !early,
                text: early
                  ? `Your shift runs until ${clockOf(place.endAt)}. Your pay stops now, and the next backup takes your seat.`
                  : 'This ends your shift and field mode.',
                title: early ? 'Leave early?' : 'Check out?',
              }}
              variant="outline"
            />
          ) : (
            <Button
              busy={tap.isPending}
              disabled={now < opensAt}
              label="Check in"
              onPress={() => tap.mutate('check_in')}
            />
          )
        }
      />
      {place.welfareDueAt !== null && place.welfareDueAt < place.endAt && (
        <Card>
          <ListRow
            icon={HeartPulse}
            subtitle={
              now < place.welfareDueAt
                ? `Next in ${formatDuration(elapsed(now, place.welfareDueAt))}`
                : 'Due now'
            }
            title="Welfare check"
            tone={now < place.welfareDueAt ? undefined : 'warning'}
            trailing={
              <Button
                label="I’m OK"
                onPress={() => tap.mutate('welfare')}
                variant={now < place.welfareDueAt ? 'outline' : 'primary'}
              />
            }
          />
        </Card>
      )}
    </>
  );
}

function useSharingNote(now: Instant): string {
  const locationUse = useStored(({ whereabouts }) => whereabouts.use);
  const sentAt = useStored(({ whereabouts }) => whereabouts.sentAt);
  return {
    off: 'Location is off, and not shared',
    reading: 'Location is shared once the job is live',
    sharing: `Sharing location · ${sentAt ? `sent ${formatAge(sentAt, now)}` : 'none sent yet'}`,
  }[locationUse];
}
