import type { Job } from '@cordon/contract/jobs/job';
import type { Instant } from '@cordon/contract/time';
import type { State, Store } from '@/store';
import type { LocationUse } from '@/store/whereabouts';
import type { Core } from '../Core';

import { PING_INTERVAL, PINGS_AFTER_END } from '@cordon/contract/field/limits';
import { holdsSeat } from '@cordon/contract/staffing/assignment';
import { plus } from '@cordon/contract/time';
import { QueryObserver } from '@tanstack/react-query';

import { ownItems } from '@/store/outbox';
import { locationUseChanged } from '@/store/whereabouts';

import { jobQuery, permissionQuery } from '../queries';
import { followLocation, shareLocation } from './shareLocation';

const MUST_ARRIVE = new Set(['alert', 'check_in', 'check_out']);

const REASONS = {
  unsent: {
    body: 'Something is waiting to be sent.',
    title: 'Cordon is reconnecting',
    usesLocation: false,
  },
  off: { body: 'Your location is not shared.', title: 'Field mode is on', usesLocation: false },
  reading: {
    body: 'Your location is shared once the job is live.',
    title: 'Field mode is on',
    usesLocation: true,
  },
  sharing: {
    body: 'Your team can see your location.',
    title: 'Field mode is on',
    usesLocation: true,
  },
};

/** Runs location and the background service from the store alone, with or without a screen. */
export function runFieldMode(core: Core): () => void {
  const { background, crashes } = core.device;
  const { store } = core;
  const stops = [
    during(store, jobInField, (jobId) => decideLocationUse(core, jobId)),
    during(
      store,
      ({ whereabouts }) => whereabouts.use !== 'off',
      () => followLocation(core),
    ),
    during(
      store,
      (state) => state.whereabouts.use === 'sharing' && jobInField(state),
      (jobId) => shareLocation(core, jobId),
    ),
    during(
      store,
      reasonToRun,
      (reason) => void background.keepRunning(REASONS[reason]).catch(crashes.report),
    ),
    during(
      store,
      (state) => Boolean(reasonToRun(state)),
      () => () => void background.stop().catch(crashes.report),
    ),
  ];
  return () => stops.forEach((stop) => stop());
}

function jobInField({ account, fieldMode }: State): null | string {
  return account.current?.member?.status === 'active' ? fieldMode.jobId : null;
}

function reasonToRun(state: State): false | keyof typeof REASONS {
  if (state.fieldMode.jobId) {
    return state.whereabouts.use;
  }
  return ownItems(state).some(({ kind, refusal }) => MUST_ARRIVE.has(kind) && !refusal) && 'unsent';
}

/** Keeps `start` running for the selected value, and restarts it whenever that changes. */
function during<Value>(
  store: Store,
  select: (state: State) => false | null | Value,
  start: (value: Value) => (() => void) | undefined,
): () => void {
  let current: false | null | Value = false;
  let stop: (() => void) | undefined;
  function follow(): void {
    const value = select(store.getState());
    if (value !== current) {
      current = value;
      stop?.();
      stop = value ? start(value) : undefined;
    }
  }
  const unsubscribe = store.subscribe(follow);
  follow();
  return () => {
    unsubscribe();
    stop?.();
  };
}

function decideLocationUse(
  { clock, device, http, queries, store }: Core,
  jobId: string,
): () => void {
  const job = new QueryObserver(queries, jobQuery(http, jobId));
  const permission = new QueryObserver(queries, permissionQuery(device.permissions, 'location'));
  function decide(): void {
    const allowed = permission.getCurrentResult().data === 'granted';
    const use = allowed ? locationUseFor(job.getCurrentResult().data, clock.now()) : 'off';
    if (use !== store.getState().whereabouts.use) {
      store.dispatch(locationUseChanged(use));
    }
  }
  const subscriptions = [job.subscribe(decide), permission.subscribe(decide)];
  const timer = setInterval(decide, PING_INTERVAL);
  decide();
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearInterval(timer);
    store.dispatch(locationUseChanged('off'));
  };
}

function locationUseFor(job: Job | undefined, now: Instant): LocationUse {
  if (
    !job?.ownAssignment ||
    !holdsSeat(job.ownAssignment) ||
    now >= plus(job.endAt, PINGS_AFTER_END)
  ) {
    return 'off';
  }
  return job.status === 'active' ? 'sharing' : 'reading';
}
