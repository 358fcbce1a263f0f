import type { DeploymentRecord } from '@cordon/contract/history/calls';
import type { Generated } from 'kysely';

export interface HistoryTables {
  deploymentRecords: { id: Generated<string>; orgId: string } & Pick<
    DeploymentRecord,
    'jobId' | 'memberId' | 'minutes' | 'rating' | 'roleName' | 'startAt'
  >;
}
