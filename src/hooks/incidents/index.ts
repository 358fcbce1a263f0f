import type { Incident, IncidentReport } from '@cordon/contract/incidents/calls';
import type { Photo } from '@/device/photos';
import type { PagedRead, Read } from '../useRead';
import type { Write } from '../useWrite';

import { addIncidentPhoto, fileIncident } from '@cordon/contract/incidents/calls';
import uuid from 'react-native-uuid';

import { keys } from '@/data/keys';
import { requestOf } from '@/data/request';
import * as service from '@/data/services/incidents';

import { usePagedRead, useRead } from '../useRead';
import { useRuntime } from '../useRuntime';
import { useWrite } from '../useWrite';

export function useIncidents(jobId: string): PagedRead<Incident> {
  return usePagedRead(
    keys.job(jobId, 'incidents'),
    (http, cursor) => service.fetchIncidents(http, jobId, cursor),
    { offline: true },
  );
}

export function useIncident(id: string): Read<Incident> {
  return useRead(keys.work('incident', id), (http) => service.fetchIncident(http, id));
}

/** The words go first, and each photo follows by itself. */
export function useFileIncident(
  jobId: string,
): Write<unknown, { photos: Photo[] } & Omit<IncidentReport, 'id' | 'photoCount'>> {
  const { clock, outbox } = useRuntime();
  return useWrite(
    (_http, { photos, ...report }): Promise<unknown> => {
      const id = uuid.v4();
      const item = {
        at: clock.now(),
        kind: 'incident',
        lane: `incident:${id}`,
        subjectId: jobId,
      } as const;
      const body = { ...report, id, photoCount: photos.length };
      return Promise.all([
        outbox.add({
          ...item,
          id,
          request: requestOf(fileIncident, { body, params: { id: jobId } }),
        }),
        ...photos.map((photo) => {
          const own = { id: uuid.v4() };
          return outbox.add({
            ...item,
            ...own,
            request: requestOf(addIncidentPhoto, { body: own, params: { id } }, photo),
          });
        }),
      ]);
    },
    { inlineErrors: true },
  );
}
