import type { Invitation } from '@cordon/contract/organizations/calls';
import type { Instant } from '@cordon/contract/time';
import type { Generated } from 'kysely';

export interface OrganizationTables {
  invitations: Omit<Invitation, 'id' | 'organizationName'> & {
    id: Generated<string>;
    jobIds: null | string[];
    usedAt: Instant | null;
  };
  organizations: { id: Generated<string>; name: string; ownerId: string };
  trustedContractors: { memberId: string; orgId: string };
  viewerJobs: { jobId: string; memberId: string };
}
