import type { Kysely } from 'kysely';
import type { AccountTables } from '../accounts/tables';
import type { AuditTables } from '../audit/tables';
import type { BriefingTables } from '../briefings/tables';
import type { ChatTables } from '../chat/tables';
import type { CredentialTables } from '../credentials/tables';
import type { DuressTables } from '../duress/tables';
import type { FieldTables } from '../field/tables';
import type { HistoryTables } from '../history/tables';
import type { IncidentTables } from '../incidents/tables';
import type { JobTables } from '../jobs/tables';
import type { MarketplaceTables } from '../marketplace/tables';
import type { NotificationTables } from '../notifications/tables';
import type { OrganizationTables } from '../organizations/tables';
import type { PaymentTables } from '../payments/tables';
import type { ReviewTables } from '../review/tables';
import type { StaffingTables } from '../staffing/tables';

export interface Tables
  extends
    AccountTables,
    AuditTables,
    BriefingTables,
    ChatTables,
    CredentialTables,
    DuressTables,
    FieldTables,
    HistoryTables,
    IncidentTables,
    JobTables,
    MarketplaceTables,
    NotificationTables,
    OrganizationTables,
    PaymentTables,
    ReviewTables,
    StaffingTables {}

export type Database = Kysely<Tables>;
