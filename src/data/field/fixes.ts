import type { Fix } from '@/device/location';
import type { OwnFix } from '@/store/whereabouts';
import type { Clock } from '../clock';
import type { Core } from '../Core';

import { accuracyM } from '@cordon/contract/field/position';
import { geo } from '@cordon/contract/fields';
import { elapsed, SECOND } from '@cordon/contract/time';

const FRESH = 15 * SECOND;
const PATIENCE = 4 * SECOND;

const usable = geo.extend({ accuracyM });

/** Undefined for a fix that the server would refuse, since that would take an alert down with it. */
export function toOwnFix(fix: Fix, clock: Clock): OwnFix | undefined {
  const { data } = usable.safeParse(fix);
  // Satellites can stamp a fix ahead of the phone's own clock.
  return data && { ...data, at: clock.fromPhoneTime(Math.min(fix.takenAt, Date.now())) };
}

/** Undefined when location is not allowed or fails. It may never answer. */
export async function readFix({
  clock,
  device: { location, permissions },
}: Core): Promise<OwnFix | undefined> {
  try {
    return (await permissions.check('location')) === 'granted'
      ? toOwnFix(await location.read(), clock)
      : undefined;
  } catch {
    return undefined;
  }
}

/** The last fix if it is fresh, and otherwise a new one if that comes within a few seconds. */
export async function freshFix(core: Core): Promise<OwnFix | undefined> {
  const { fix } = core.store.getState().whereabouts;
  // A clock that was put back leaves the last fix in the future, which does not make it fresh.
  if (fix && Math.abs(elapsed(fix.at, core.clock.now())) < FRESH) {
    return fix;
  }
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(undefined), PATIENCE);
    void readFix(core).then((read) => {
      clearTimeout(timer);
      resolve(read);
    });
  });
}
