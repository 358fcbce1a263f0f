import type { Ping } from '@cordon/contract/field/calls';
import type { Context } from '../context';
import type { SignedPing, StoredPing } from './storePings';

import { sendPing } from '@cordon/contract/field/calls';
import { PING_INTERVAL } from '@cordon/contract/field/limits';
import { DAY, elapsed } from '@cordon/contract/time';
import DataLoader from 'dataloader';

import { admit } from '../accounts/admit';
import { findSession, hashSecret } from '../accounts/sessions';
import { giveWay } from '../http/giveWay';
import { audiences } from '../live/rooms';
import { invalidField, Refusal } from '../Refusal';
import { watchPost } from './leftPost';
import { storePings } from './storePings';

const MAX_BATCH = 1000;
const COMMITS_AT_ONCE = 2;
const OLDEST_FIX = DAY;

type Batcher = DataLoader<SignedPing, StoredPing | undefined>;

const batchers = new WeakMap<Context, Batcher>();

export async function takePing(context: Context, token: string, ping: Ping): Promise<void> {
  const now = context.clock.now();
  const age = elapsed(ping.at, now);
  if (age < -PING_INTERVAL || age > OLDEST_FIX) {
    throw invalidField('at', 'This fix is dated in the future, or is more than a day old.');
  }
  if (ping.lat === 0 && ping.lng === 0) {
    throw invalidField('lat', 'Latitude and longitude are both 0, which is a failed fix.');
  }

  const stored = await batcherOf(context).load({
    token: hashSecret(token).toString('hex'),
    ...ping,
  });
  await giveWay();
  if (!stored) {
    admit(await findSession(context.pool, token, now), sendPing.access);
    throw new Refusal('not_on_duty');
  }
  const { believable, memberId, orgId, post } = stored;
  if (believable) {
    context.live.emit(audiences.positions({ id: ping.jobId, orgId }), 'ping', {
      memberId,
      ...ping,
    });
    if (post) {
      await watchPost(context, memberId, ping, post);
    }
  }
}

/** Pings that arrive while statements commit share the next, so a quiet server adds no wait. */
function batcherOf(context: Context): Batcher {
  let batcher = batchers.get(context);
  if (!batcher) {
    let recent: Promise<unknown>[] = [];
    batcher = new DataLoader(
      (pings) => {
        const stored = storePings(context, [...pings]);
        recent = [...recent, Promise.allSettled([stored])].slice(-COMMITS_AT_ONCE);
        return stored;
      },
      {
        batchScheduleFn: (send) =>
          void Promise.resolve(recent.at(-COMMITS_AT_ONCE)).then(() => setImmediate(send)),
        cache: false,
        maxBatchSize: MAX_BATCH,
      },
    );
    batchers.set(context, batcher);
  }
  return batcher;
}
