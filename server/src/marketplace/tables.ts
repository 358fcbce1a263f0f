import type { Application } from '@cordon/contract/marketplace/applications';
import type { DirectoryEntry } from '@cordon/contract/marketplace/profile';
import type { Generated } from 'kysely';
import type { ListingSource } from '../jobs/presentListing';

export interface MarketplaceTables {
  applications: { id: Generated<string> } & Omit<Application, 'id'>;
  directory: Omit<DirectoryEntry, 'distanceKm' | 'licenses' | 'trusted'> & {
    lapses: Record<string, number>;
  };
  listings: { card: ListingSource };
}
