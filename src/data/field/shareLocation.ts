import type { Core } from '../Core';

import { PING_INTERVAL } from '@cordon/contract/field/limits';

import { fixTaken, pingSent } from '@/store/whereabouts';

import { isRefusal } from '../ApiError';
import { keys } from '../keys';
import { sendPing } from '../services/field';
import { freshFix, toOwnFix } from './fixes';

/** Keeps the store's fix current until the returned function is called. */
export function followLocation({ clock, device, store }: Core): () => void {
  return device.location.follow((heard) => {
    const fix = toOwnFix(heard, clock);
    if (fix) {
      store.dispatch(fixTaken(fix));
    }
  });
}

/** Pings by the clock and not by movement, so that a guard who stands still is still heard. */
export function shareLocation(core: Core, jobId: string): () => void {
  const { clock, http, queries, store } = core;
  let stopped = false;

  async function ping(): Promise<void> {
    const fix = (await freshFix(core)) ?? store.getState().whereabouts.fix;
    if (stopped || !fix) {
      return;
    }
    store.dispatch(fixTaken(fix));
    try {
      await sendPing(http, { ...fix, jobId });
      store.dispatch(pingSent(clock.now()));
    } catch (error) {
      // A lost ping is not sent again: the next one is newer. A refused one means the seat is gone.
      if (isRefusal(error, 'not_on_duty')) {
        await queries.invalidateQueries({ queryKey: keys.job(jobId) });
      }
    }
  }

  const timer = setInterval(ping, PING_INTERVAL);
  void ping();
  return () => {
    stopped = true;
    clearInterval(timer);
  };
}
