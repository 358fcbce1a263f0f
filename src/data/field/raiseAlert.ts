import type { OwnFix } from '@/store/whereabouts';
import type { Core } from '../Core';

import { raiseDuress } from '@cordon/contract/duress/calls';
import uuid from 'react-native-uuid';

import { requestOf } from '../request';
import { readFix } from './fixes';

/** Goes at once with whatever fix there is. If there is none, one follows when it comes. */
export function raiseAlert(core: Core, jobId: string): void {
  const { clock, device, outbox, session, store } = core;
  const alert = { at: clock.now(), id: uuid.v4() };
  const authorId = session.memberId();

  function queue(fix?: OwnFix): void {
    const request = requestOf(raiseDuress, { body: { ...fix, ...alert, fixAt: fix?.at, jobId } });
    outbox
      .add({ ...alert, kind: 'alert', lane: alert.id, request, subjectId: jobId })
      .catch(device.crashes.report);
  }

  const { fix } = store.getState().whereabouts;
  queue(fix);
  if (!fix) {
    void readFix(core).then((late) => late && session.memberId() === authorId && queue(late));
  }
}
