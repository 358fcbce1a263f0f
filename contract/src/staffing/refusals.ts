import type { RefusalTable } from '../refusalTable';

export const staffingRefusals = {
  already_offered: [409, 'This person already has your offer for this job.'],
  already_placed: [409, 'A member can hold only one place in a job.'],
  backups_full: [409, 'This role already has three backups.'],
  coverage_gap: [409, 'Every seat must be taken, and every role needs an accepted backup.'],
  no_place: [409, 'This place is no longer held.'],
  not_eligible: [409, 'The licenses do not meet this role’s requirements.'],
  offer_closed: [409, 'This offer has already been answered.'],
  offer_expired: [409, 'This offer has expired.'],
  overlap: [409, 'You already hold a place on another job at this time.'],
  seat_taken: [409, 'Someone else took the last seat. You can still accept as a backup.'],
} as const satisfies RefusalTable;
