import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { Instant } from '@cordon/contract/time';
import type { JobRow, RoleRow } from '../jobs/tables';
import type { Notice } from '../notifications/notify';

import { NOT_CONFIRMED } from '@cordon/contract/jobs/names';
import { formatRate } from '@cordon/contract/money';
import { formatMoment, formatShift } from '@cordon/contract/wording';

export function offerNotice(
  job: JobRow,
  role: RoleRow,
  kind: Assignment['kind'],
  expiresAt: Instant,
): Notice {
  const position = kind === 'backup' ? `Backup for ${role.name}` : role.name;
  return {
    body: `${position} at ${formatRate(role.rateCents)}/h in ${job.city}, ${formatShift(job)}. Answer by ${formatMoment(expiresAt, job.timeZone)}.`,
    email: true,
    kind: 'offer',
    subject: { id: job.id, type: 'offers' },
    title: `${job.detailId ? 'Shifts offered' : 'New offer'}: ${job.title}`,
  };
}

export function answerNotice(job: JobRow, role: RoleRow, summary: string): Notice {
  return {
    body: `${role.name} on ${job.title}.`,
    kind: 'offer_answered',
    subject: { id: job.id, type: 'team' },
    title: summary,
  };
}

export function activatedNotice(job: JobRow, role: RoleRow, { checkInDueAt }: Assignment): Notice {
  const next = checkInDueAt
    ? `Check in by ${formatMoment(checkInDueAt, job.timeZone)}`
    : NOT_CONFIRMED;
  return {
    body: `You now hold a ${role.name} seat, ${formatShift(job)}. ${next}.`,
    email: true,
    kind: 'backup_activated',
    subject: { id: job.id, type: 'job' },
    title: `You are activated: ${job.title}`,
    urgent: true,
  };
}

export function substitutionNotice(
  job: JobRow,
  role: RoleRow,
  backup: Assignment,
  cause: string,
): Notice {
  return {
    body: `${cause}. ${backup.memberName} now holds the ${role.name} seat, with licenses checked.`,
    email: true,
    kind: 'backup_activated',
    subject: { id: job.id, type: 'team' },
    title: `Backup activated: ${job.title}`,
  };
}

export function gapNotice(job: JobRow, role: RoleRow, cause: string): Notice {
  return {
    body: `${cause}, and ${role.name} has no eligible backup. Pick someone, or use Find cover.`,
    email: true,
    kind: 'gap',
    subject: { id: job.id, type: 'team' },
    title: `Coverage gap: ${job.title}`,
    urgent: true,
  };
}

export function backupLostNotice(job: JobRow, role: RoleRow, cause: string): Notice {
  return {
    body: `${cause}, so ${role.name} has one backup fewer.`,
    email: true,
    kind: 'backup_lost',
    subject: { id: job.id, type: 'team' },
    title: `Backup lost: ${job.title}`,
  };
}

export function placeLostNotice(job: JobRow, reason: 'ineligible' | 'no_show'): Notice {
  return {
    body:
      reason === 'no_show'
        ? 'Your check-in did not arrive in time. If you are on site, check in now: the seat is yours again if it is still empty.'
        : 'Your licenses no longer meet this role’s requirements.',
    email: true,
    kind: 'place_lost',
    subject: { id: job.id, type: 'job' },
    title: `You lost your place: ${job.title}`,
    urgent: true,
  };
}
