import type { ExportFormat, TrailFilter } from '@cordon/contract/audit/calls';
import type { OnPost } from '@cordon/contract/audit/coverage';
import type { AuditEvent } from '@cordon/contract/audit/event';
import type { Findings } from '@cordon/contract/audit/findings';
import type { Instant } from '@cordon/contract/time';
import type { PagedRead, Read } from '../useRead';
import type { ServerFile } from '../useShareFile';

import { mediaTypes } from '@cordon/contract/audit/calls';

import { keys } from '@/data/keys';
import * as service from '@/data/services/audit';

import { usePagedRead, useRead } from '../useRead';

export function useAuditEvents(jobId: string, topic?: TrailFilter): PagedRead<AuditEvent> {
  return usePagedRead(keys.job(jobId, 'audit', topic), (http, cursor) =>
    service.fetchEvents(http, jobId, { cursor, topic }),
  );
}

export function useFindings(jobId: string): Read<Findings> {
  return useRead(keys.job(jobId, 'findings'), (http) => service.fetchFindings(http, jobId));
}

export function useOnPost(jobId: string, at?: Instant): Read<OnPost> {
  return useRead(keys.job(jobId, 'onPost', at), (http) => service.fetchOnPost(http, jobId, at), {
    keepPrevious: true,
  });
}

export function exportFile(jobId: string, title: string, format: ExportFormat): ServerFile {
  const name =
    title
      .normalize('NFKD')
      .replaceAll(/[^\w\s]/g, '')
      .match(/\w+/g) ?? [];
  return {
    fileName: `${[...name, format === 'pdf' ? 'report' : 'audit'].join('-').toLowerCase()}.${format}`,
    mimeType: mediaTypes[format],
    request: service.exportRequest(jobId, format),
  };
}
