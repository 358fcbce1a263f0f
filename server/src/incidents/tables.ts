import type { IncidentEntry } from '@cordon/contract/incidents/calls';
import type { Generated } from 'kysely';

export interface IncidentTables {
  incidentPhotos: { id: string; incidentId: string; photoId: string; serial: Generated<number> };
  incidents: Omit<IncidentEntry, 'photoUrls'> & {
    amendsId: null | string;
    photoCount: number;
    serial: Generated<number>;
  };
}
