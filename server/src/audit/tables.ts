import type { AuditEvent } from '@cordon/contract/audit/event';
import type { Generated } from 'kysely';

export interface AuditTables {
  auditEvents: Omit<AuditEvent, 'jobId' | 'seq'> & { seq: Generated<number>; trailId: string };
  auditHeads: Pick<AuditEvent, 'at' | 'hash' | 'seq'> & { trailId: string };
}
