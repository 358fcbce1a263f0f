import type { JobRow } from '../jobs/tables';

/** `publishedAt` may be left out wherever the job cannot be a draft. */
export type JobKey = Partial<Pick<JobRow, 'publishedAt'>> & Pick<JobRow, 'id' | 'orgId'>;

const SESSION = 'session:';

export const rooms = {
  /** Viewers who were given all of an organization's deployments. */
  allJobViewers: (orgId: string): string => `viewers:${orgId}`,
  jobViewers: (jobId: string): string => `job-viewers:${jobId}`,
  member: (memberId: string): string => `member:${memberId}`,
  operators: (orgId: string): string => `operators:${orgId}`,
  seats: (jobId: string): string => `seats:${jobId}`,
  session: (tokenHash: Buffer): string => SESSION + tokenHash.toString('base64url'),
  /** Seat holders and backups, once picked or confirmed. */
  team: (jobId: string): string => `team:${jobId}`,
};

/** The sign-in that a socket in these rooms was admitted under. */
export function tokenHashIn(joined: Set<string>): Buffer {
  const room = [...joined].find((name) => name.startsWith(SESSION)) ?? SESSION;
  return Buffer.from(room.slice(SESSION.length), 'base64url');
}

function organization(job: JobKey): string[] {
  return job.publishedAt === null
    ? [rooms.operators(job.orgId)]
    : [rooms.operators(job.orgId), rooms.allJobViewers(job.orgId), rooms.jobViewers(job.id)];
}

/** Who hears what about a job. */
export const audiences = {
  chat: (job: JobKey): string[] => [rooms.operators(job.orgId), rooms.team(job.id)],
  insiders: (job: JobKey): string[] => [...organization(job), rooms.team(job.id)],
  organization,
  positions: (job: JobKey): string[] => [...organization(job), rooms.seats(job.id)],
};
