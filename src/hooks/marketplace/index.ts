import type { Job, JobType, Listing } from '@cordon/contract/jobs/job';
import type {
  DirectorySearch,
  JobFilters,
  MatchTerms,
  Offer,
} from '@cordon/contract/marketplace/calls';
import type { DirectoryEntry, Profile } from '@cordon/contract/marketplace/profile';
import type { PagedRead, Read } from '../useRead';

import { keys } from '@/data/keys';
import * as service from '@/data/services/marketplace';

import { useMember } from '../useMember';
import { usePagedRead, useRead } from '../useRead';

/** The offers that share a card: one by itself, or all those of one detail. */
export interface OfferGroup {
  id: string;
  offers: [Offer, ...Offer[]];
}

export function useListings(type: JobType, filters: JobFilters): PagedRead<Listing> {
  return usePagedRead(
    keys.work('listings', type, filters),
    (http, cursor) => service.fetchListings(http, { ...filters, cursor, type }),
    { offline: true },
  );
}

export function useListingCounts(filters: JobFilters): Read<Record<JobType, number>> {
  return useRead(
    keys.work('listing-counts', filters),
    (http) => service.countListings(http, filters),
    { keepPrevious: true, offline: true },
  );
}

export function useOffers(): PagedRead<Offer> {
  return usePagedRead(keys.work('offers'), service.fetchOffers, {
    enabled: useMember().role === 'contractor',
  });
}

export function groupOffers(offers: Offer[]): OfferGroup[] {
  const groups = new Map<string, OfferGroup>();
  for (const offer of offers) {
    const id = offer.job.detailId ?? offer.id;
    const group = groups.get(id);
    groups.set(id, { id, offers: group ? [...group.offers, offer] : [offer] });
  }
  return [...groups.values()];
}

export function usePlaces(): PagedRead<Job> {
  return usePagedRead(keys.work('places'), service.fetchPlaces, { offline: true });
}

/** With a `roleId`, only those who are eligible and free for that role. */
export function useDirectory(
  search: Partial<DirectorySearch>,
  roleId?: string,
): PagedRead<DirectoryEntry> {
  return usePagedRead(keys.lookup('people', search, roleId), (http, cursor) =>
    roleId
      ? service.fetchCandidates(http, roleId, { ...search, cursor })
      : service.searchDirectory(http, { ...search, cursor }),
  );
}

export function useMatchCounts(terms: MatchTerms): Read<{ counts: number[] }> {
  return useRead(keys.lookup('matches', terms), (http) => service.countMatches(http, terms), {
    keepPrevious: true,
  });
}

export function useProfile(id: string): Read<Profile> {
  return useRead(keys.lookup('people', id), (http) => service.fetchProfile(http, id));
}
