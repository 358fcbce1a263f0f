import type { Job, JobType, Listing } from '@cordon/contract/jobs/job';
import type {
  DirectorySearch,
  JobFilters,
  JobSearch,
  MatchTerms,
  Offer,
} from '@cordon/contract/marketplace/calls';
import type { DirectoryEntry, Profile } from '@cordon/contract/marketplace/profile';
import type { Page } from '@cordon/contract/paging';
import type { Http } from '../http';

import * as calls from '@cordon/contract/marketplace/calls';
import { MAX_PAGE_SIZE } from '@cordon/contract/paging';

export function fetchListings(http: Http, query: Partial<JobSearch>): Promise<Page<Listing>> {
  return http.call(calls.listJobs, { query });
}

export function countListings(http: Http, query: JobFilters): Promise<Record<JobType, number>> {
  return http.call(calls.countJobs, { query });
}

export function fetchOffers(http: Http, cursor?: string): Promise<Page<Offer>> {
  return http.call(calls.listOffers, { query: { cursor, limit: MAX_PAGE_SIZE } });
}

export function fetchPlaces(http: Http, cursor?: string): Promise<Page<Job>> {
  return http.call(calls.listPlaces, { query: { cursor } });
}

export function searchDirectory(
  http: Http,
  query: Partial<DirectorySearch>,
): Promise<Page<DirectoryEntry>> {
  return http.call(calls.searchDirectory, { query });
}

export function fetchCandidates(
  http: Http,
  id: string,
  query: Partial<DirectorySearch>,
): Promise<Page<DirectoryEntry>> {
  return http.call(calls.listCandidates, { params: { id }, query });
}

export function countMatches(http: Http, body: MatchTerms): Promise<{ counts: number[] }> {
  return http.call(calls.countMatches, { body });
}

export function fetchProfile(http: Http, id: string): Promise<Profile> {
  return http.call(calls.getProfile, { params: { id } });
}
