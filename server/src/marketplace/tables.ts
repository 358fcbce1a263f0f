import type { Application } from '@cordon/contract/marketplace/applications';
import type { DirectoryEntry } from '@cordon/contract/marketplace/profile';
import type { Generated } from 'kysely';

export interface MarketplaceTables {
  applications: { id: Generated<string> } & Omit<Application, 'id'>;
  directory: Omit<DirectoryEntry, 'distanceKm' | 'licenses' | 'trusted'> & {
    lapses: Record<string, number>;
  };
}
