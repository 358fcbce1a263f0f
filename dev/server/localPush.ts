import type { Live } from '../../server/src/live/openLive';
import type { PushSender } from '../../server/src/parts';

/** The server's half of the dev phone's push gateway: a socket namespace with a room a device. */
export function localPush(): { attach(live: Live): void } & PushSender {
  let devices: ReturnType<Live['io']['of']> | undefined;
  return {
    attach({ io }) {
      devices = io
        .of('/local-push')
        .on('connection', (socket) => socket.join(String(socket.handshake.auth.deviceToken)));
    },
    send: async (deviceToken, message) => void devices?.to(deviceToken).emit('push', message),
  };
}
