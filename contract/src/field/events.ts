import type { Instant } from '../time';

export interface FieldEvents {
  ping: {
    accuracyM: number;
    at: Instant;
    jobId: string;
    lat: number;
    lng: number;
    memberId: string;
  };
}
