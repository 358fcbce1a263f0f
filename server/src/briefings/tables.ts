import type { BriefingEdit } from '@cordon/contract/briefings/calls';
import type { Instant } from '@cordon/contract/time';

export interface BriefingTables {
  briefings: { jobId: string; readBy: string[]; updatedAt: Instant } & BriefingEdit;
}
