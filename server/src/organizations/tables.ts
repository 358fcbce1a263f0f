import type { Generated } from 'kysely';

export interface OrganizationTables {
  organizations: { id: Generated<string>; name: string; ownerId: string };
  viewerJobs: { jobId: string; memberId: string };
}
