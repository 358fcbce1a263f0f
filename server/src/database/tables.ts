import type { Kysely } from 'kysely';
import type { AccountTables } from '../accounts/tables';
import type { AuditTables } from '../audit/tables';
import type { CredentialTables } from '../credentials/tables';
import type { JobTables } from '../jobs/tables';
import type { NotificationTables } from '../notifications/tables';
import type { OrganizationTables } from '../organizations/tables';
import type { StaffingTables } from '../staffing/tables';

export interface Tables
  extends
    AccountTables,
    AuditTables,
    CredentialTables,
    JobTables,
    NotificationTables,
    OrganizationTables,
    StaffingTables {}

export type Database = Kysely<Tables>;
