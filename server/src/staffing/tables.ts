import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { Instant } from '@cordon/contract/time';
import type { Generated } from 'kysely';

export interface StaffingTables {
  assignments: Omit<Assignment, 'id' | 'memberName'> & {
    id: Generated<string>;
    serial: Generated<number>;
    startAt: Instant;
    superseded: Generated<boolean>;
  };
}
