import type { Geo } from '@cordon/contract/geo';
import type { Concern, Stage } from '@cordon/contract/jobs/calls';
import type { Job } from '@cordon/contract/jobs/job';
import type { Posting } from '@cordon/contract/jobs/posting';
import type { PagedRead, Read } from '../useRead';
import type { Write, WriteOf } from '../useWrite';

import { MINUTE } from '@cordon/contract/time';
import { useQuery } from '@tanstack/react-query';

import { findListing } from '@/data/findListing';
import { keys } from '@/data/keys';
import { jobQuery } from '@/data/queries';
import * as service from '@/data/services/jobs';

import { usePagedRead, useRead } from '../useRead';
import { useRuntime } from '../useRuntime';
import { useWrite } from '../useWrite';

export function useJob(id: string): Read<Job> {
  const { http, queries } = useRuntime();
  // What the marketplace already holds opens at once, and offline too.
  const listed = (): ReturnType<typeof findListing> => findListing(queries, id);
  return useQuery({
    ...jobQuery(http, id),
    initialData: () => listed()?.job,
    initialDataUpdatedAt: () => listed()?.readAt,
  });
}

export function useDeployments(stage?: Stage): PagedRead<Job> {
  return usePagedRead(
    keys.work('deployments', stage),
    (http, cursor) => service.fetchDeployments(http, { cursor, stage }),
    {
      offline: stage === 'confirmed',
    },
  );
}

export function useConcerns(): Read<{ concerns: Concern[] }> {
  // Someone becomes late by the clock alone, with no event to say so.
  return useRead(keys.work('concerns'), service.fetchConcerns, {
    offline: true,
    refetchInterval: MINUTE,
  });
}

/** `revised` says that a try with other content may have made the job, which then needs editing. */
export function useSaveJob(editId?: string): Write<Job, { revised: boolean } & Posting> {
  return useWrite(
    async (http, { revised, ...posting }) => {
      const id = editId ?? (revised && (await service.postJob(http, posting)).id);
      return id ? service.editJob(http, id, posting) : service.postJob(http, posting);
    },
    {
      inlineErrors: true,
      refresh: editId ? [keys.work(), keys.job(editId)] : [keys.work()],
    },
  );
}

export function useFindTimeZone(): WriteOf<typeof service.findTimeZone> {
  return useWrite(service.findTimeZone);
}

export function useTimeZones(): string[] {
  return (
    useRead(keys.lookup('time-zones'), service.fetchTimeZones, { staleTime: Infinity }).data
      ?.names ?? []
  );
}

/** Where the firm's latest job is, as a likely place for a map to start. */
export function useLastSite(): Geo | undefined {
  return useDeployments().data?.[0]?.geo;
}
