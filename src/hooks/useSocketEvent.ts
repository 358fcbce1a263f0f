import type { ServerEvents } from '@cordon/contract/events';
import type { Socket } from 'socket.io-client';

import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from './useRuntime';

export function useSocketEvent<Name extends keyof ServerEvents>(
  name: Name,
  listener: (payload: ServerEvents[Name]) => void,
): void {
  const socket: Socket = useRuntime().socket;
  const hear = useEffectEvent(listener);
  useEffect(() => {
    const onEvent = (payload: ServerEvents[Name]): void => hear(payload);
    socket.on<string>(name, onEvent);
    return () => void socket.off<string>(name, onEvent);
  }, [name, socket]);
}
