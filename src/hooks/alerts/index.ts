import type { Alert } from '@cordon/contract/duress/alert';
import type { AlertResponse } from '@cordon/contract/duress/calls';
import type { Write } from '../useWrite';

import { SECOND } from '@cordon/contract/time';
import { useEffect } from 'react';

import { keys } from '@/data/keys';
import * as service from '@/data/services/alerts';
import { applyAlert } from '@/sockets/applyEvents';

import { useMember } from '../useMember';
import { useRead } from '../useRead';
import { useOffline, useRuntime } from '../useRuntime';
import { useWrite } from '../useWrite';

const POLL_INTERVAL = 10 * SECOND;

/** The unresolved alerts that concern this member, the most pressing first. */
export function useAlerts(): Alert[] {
  // With no socket, as when suspended, asking is the only way to hear.
  const unheard = [useOffline(), useMember().status === 'suspended'].includes(true);
  const { data } = useRead(keys.live('alerts'), service.fetchAlerts, {
    offline: true,
    refetchInterval: unheard ? POLL_INTERVAL : undefined,
  });
  return (data?.alerts ?? [])
    .filter(({ status }) => status !== 'resolved')
    .sort((a, b) => urgencyOf(b) - urgencyOf(a));
}

function urgencyOf({ falseAlarmAt, kind, status }: Alert): number {
  return (status === 'open' ? 4 : 0) + (falseAlarmAt ? 0 : 2) + (kind === 'duress' ? 1 : 0);
}

export function useRespondToAlert(): Write<void, { id: string } & AlertResponse> {
  const { queries } = useRuntime();
  return useWrite(async (http, response) =>
    applyAlert(queries, await service.respondToAlert(http, response)),
  );
}

export function useMarkFalseAlarm(): Write<void, string> {
  const { queries } = useRuntime();
  return useWrite(async (http, id) => applyAlert(queries, await service.markFalseAlarm(http, id)));
}

/** Tells the others that these alerts have reached this phone. */
export function useConfirmReceipts(alerts: Alert[]): void {
  const { http } = useRuntime();
  const { id: ownId, role } = useMember();
  const offline = useOffline();
  const unconfirmed = alerts
    .filter(({ receivedBy }) => role !== 'viewer' && !receivedBy[ownId])
    .map(({ id }) => id)
    .join();
  useEffect(() => {
    if (unconfirmed && !offline) {
      void Promise.allSettled(unconfirmed.split(',').map((id) => service.confirmReceipt(http, id)));
    }
  }, [http, offline, unconfirmed]);
}
