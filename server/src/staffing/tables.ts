import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { Instant } from '@cordon/contract/time';
import type { Generated } from 'kysely';

export interface StaffingTables {
  assignments: Omit<Assignment, 'id' | 'memberName'> & {
    endAt: Instant;
    id: Generated<string>;
    serial: Generated<number>;
    startAt: Instant;
  };
}
