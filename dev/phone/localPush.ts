import type { PushMessage } from '@cordon/contract/notifications/notification';
import type { AndroidChannel, Event } from '@notifee/react-native';
import type { Socket } from 'socket.io-client';
import type { PushGateway } from '@/device/PushGateway';

import notifee, { AndroidImportance, EventType } from '@notifee/react-native';
import uuid from 'react-native-uuid';
import { io } from 'socket.io-client';

import { androidNotificationLook } from '@/device/native/backgroundService';

const CHANNELS: Record<PushMessage['priority'], AndroidChannel> = {
  high: { id: 'urgent', importance: AndroidImportance.HIGH, name: 'Urgent', sound: 'default' },
  normal: {
    id: 'updates',
    importance: AndroidImportance.DEFAULT,
    name: 'Updates',
    sound: 'default',
  },
};

/** Push over a socket to the dev server. Unlike a vendor's, it cannot wake a closed app. */
export function localPush(serverUrl: string): PushGateway {
  const deviceToken = uuid.v4();
  const listeners = new Set<Parameters<PushGateway['onMessage']>[0]>();
  const socket: Socket<{ push(message: PushMessage): void }> = io(`${serverUrl}/local-push`, {
    auth: { deviceToken },
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
  });

  async function reportTap({ detail, type }: Event): Promise<void> {
    const message = detail.notification?.data?.message;
    if (type === EventType.PRESS && typeof message === 'string') {
      listeners.forEach((listener) => listener(JSON.parse(message) as PushMessage, true));
    }
  }

  notifee.onForegroundEvent(reportTap);
  notifee.onBackgroundEvent(reportTap);
  socket.on('push', (message) => {
    void show(message);
    listeners.forEach((listener) => listener(message, false));
  });

  return {
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async register() {
      socket.connect();
      return deviceToken;
    },
    send: show,
  };
}

async function show(message: PushMessage): Promise<void> {
  const channelId = await notifee.createChannel(CHANNELS[message.priority]);
  await notifee.displayNotification({
    android: { ...androidNotificationLook, channelId },
    body: message.body,
    data: { message: JSON.stringify(message) },
    ios: { sound: 'default' },
    title: message.title,
  });
}
