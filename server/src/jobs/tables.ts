import type { Job, Role } from '@cordon/contract/jobs/job';
import type { Instant } from '@cordon/contract/time';
import type { Generated, Selectable } from 'kysely';

type ByCaller = 'address' | 'distanceKm' | 'geo' | 'ownAssignment' | 'roles';

export interface JobTables {
  details: { id: Generated<string>; orgId: string; requestId: null | string; title: string };
  jobs: Omit<Job, 'id' | 'organizationName' | ByCaller> & {
    address: string;
    createdAt: Instant;
    finishedAt: Instant | null;
    gridLat: number;
    gridLng: number;
    id: Generated<string>;
    lat: number;
    lng: number;
    /** Null for a draft, and for a draft that was cancelled. */
    publishedAt: Instant | null;
    requestId: null | string;
    /** When the team is next to be warned that the job is still not confirmed. */
    unconfirmedWarningAt: Instant | null;
  };
  roles: Omit<
    Role,
    | 'application'
    | 'assignments'
    | 'backupsLeft'
    | 'team'
    | 'eligibility'
    | 'gap'
    | 'id'
    | 'seatsLeft'
  > & {
    /** Lowered at funding when backups get standby pay, to as many as were paid for. */
    backupLimit: Generated<number>;
    id: Generated<string>;
    /** Seats whose holder was lost and that are still empty. The role is a gap while it has any. */
    lostSeats: Generated<number[]>;
    position: number;
  };
}

export type JobRow = Selectable<JobTables['jobs']>;
export type RoleRow = Selectable<JobTables['roles']>;
