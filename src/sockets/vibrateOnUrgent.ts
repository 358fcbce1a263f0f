import type { Session } from '@/data/session';
import type { LiveSocket } from './connection';

import { Vibration } from 'react-native';

const INSISTENT = [0, 600, 200, 600, 200, 600];
const FELT_KINDS = ['backup_activated', 'extension', 'gap', 'left_post', 'welfare_check'];

/** A phone in a pocket shows nothing, and this needs no push service. */
export function vibrateOnUrgent(socket: LiveSocket, session: Session): void {
  socket.on('duress:new', ({ kind, memberId }) => {
    if (kind === 'missed_check' || memberId !== session.memberId()) {
      Vibration.vibrate(INSISTENT);
    }
  });
  socket.on('notification:new', ({ kind }) => FELT_KINDS.includes(kind) && Vibration.vibrate());
}
