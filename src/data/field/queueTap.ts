import type { Core } from '../Core';

import { checkIn, checkOut, confirmWelfare } from '@cordon/contract/field/calls';
import uuid from 'react-native-uuid';

import { requestOf } from '../request';
import { freshFix } from './fixes';

const CALLS = { check_in: checkIn, check_out: checkOut, welfare: confirmWelfare };

export type TapKind = keyof typeof CALLS;

export async function queueTap(core: Core, jobId: string, kind: TapKind): Promise<void> {
  const at = core.clock.now();
  const fix = kind === 'welfare' ? undefined : await freshFix(core);
  const body = { at, geo: fix && { lat: fix.lat, lng: fix.lng } };
  const request = requestOf(CALLS[kind], { body, params: { id: jobId } });
  await core.outbox.add({
    at,
    id: uuid.v4(),
    kind,
    lane: `attendance:${jobId}`,
    request,
    subjectId: jobId,
  });
}
