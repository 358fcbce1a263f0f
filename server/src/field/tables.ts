import type { Position } from '@cordon/contract/field/position';

export interface FieldTables {
  pings: { believable: boolean; jobId: string } & Position;
}
