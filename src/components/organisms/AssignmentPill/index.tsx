import type { Assignment, EndReason } from '@cordon/contract/staffing/assignment';
import type { ReactElement } from 'react';

import { elapsed, MINUTE } from '@cordon/contract/time';

import { Pill } from '@/components/atoms';
import { useNow } from '@/hooks/useNow';
import { formatBriefly } from '@/wording/figures';

const ENDINGS: Record<EndReason, string> = {
  checked_out: 'Checked out',
  ineligible: 'Not licensed',
  job_cancelled: 'Cancelled',
  job_completed: 'Finished',
  left_early: 'Left early',
  no_show: 'No-show',
  released: 'Released',
  replaced: 'Replaced',
  shift_ended: 'Shift ended',
  suspended: 'Unavailable',
  terms_changed: 'Offer closed',
  timed_out: 'Offer expired',
  withdrew: 'Withdrew',
};

interface Props {
  assignment: Assignment;
}

export function AssignmentPill({
  assignment: { endReason, offerExpiresAt, status },
}: Props): ReactElement {
  const now = useNow(MINUTE);
  switch (status) {
    case 'accepted':
      return <Pill label="Accepted" tone="good" />;
    case 'activated_backup':
      return <Pill label="Backup activated" tone="link" />;
    case 'offered':
      return <Pill label={`${formatBriefly(elapsed(now, offerExpiresAt))} left`} />;
    case 'on_duty':
      return <Pill label="On duty" tone="good" />;
    default:
      return (
        <Pill
          label={endReason ? ENDINGS[endReason] : 'Declined'}
          tone={status === 'unavailable' ? 'bad' : 'quiet'}
        />
      );
  }
}
