import type { Job, Listing } from '@cordon/contract/jobs/job';
import type { Page } from '@cordon/contract/paging';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { MAX_BACKUPS } from '@cordon/contract/staffing/assignment';

import { keys } from './keys';

/** A job as the cached marketplace has it, with nothing yet known of its team. */
export function findListing(
  queries: QueryClient,
  id: string,
): { job: Job; readAt?: number } | undefined {
  for (const [key, list] of queries.getQueriesData<InfiniteData<Page<Listing>>>({
    queryKey: keys.work('listings'),
  })) {
    const listing = list?.pages.flatMap(({ items }) => items).find((job) => job.id === id);
    if (listing) {
      const roles = listing.roles.map((role) => ({
        ...role,
        backupsLeft: MAX_BACKUPS,
        seatsLeft: role.count,
      }));
      return { job: { ...listing, roles }, readAt: queries.getQueryState(key)?.dataUpdatedAt };
    }
  }
}
