import { useEffect, useEffectEvent } from 'react';

import { registerDevice } from '@/data/services/notifications';
import { flashNews } from '@/hooks/flash';
import { useOpenSubject } from '@/hooks/notifications/useOpenSubject';
import { useRuntime } from '@/hooks/useRuntime';
import { useSocketEvent } from '@/hooks/useSocketEvent';

/** Shows a notification that arrives while the app is open, and follows one that is tapped. */
export function Arrivals(): null {
  const { device, http, socket } = useRuntime();
  const open = useEffectEvent(useOpenSubject());

  // An alert has a banner of its own.
  useSocketEvent('notification:new', ({ kind, title }) => kind !== 'alert' && flashNews(title));
  useEffect(
    () => device.push?.onMessage(({ subject }, opened) => opened && open(subject)),
    [device],
  );
  useEffect(() => {
    // On every connection, so that one that failed offline is made up for.
    const register = (): unknown =>
      device.push
        ?.register()
        .then((token) => registerDevice(http, token))
        .catch(() => undefined);
    register();
    socket.on('connect', register);
    return () => void socket.off('connect', register);
  }, [device, http, socket]);
  return null;
}
