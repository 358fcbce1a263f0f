import type { BackgroundService } from '../Device';

import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { NativeModules, Platform } from 'react-native';

import { themes } from '@/assets/theme';

import { permissions } from './permissions';

type Reason = Parameters<BackgroundService['keepRunning']>[0];

const { WakeLock } = NativeModules as { WakeLock: { acquire(): void; release(): void } };

export const androidNotificationLook = {
  color: themes.dark.colors.accent,
  pressAction: { id: 'default' },
  smallIcon: 'ic_notification',
};

export function createBackgroundService(): BackgroundService {
  if (Platform.OS === 'ios') {
    // iOS has no such service. Following location keeps the app running, and failing that,
    // BackgroundGrace.swift holds it for as long as the system allows.
    return { keepRunning: async () => undefined, stop: async () => undefined };
  }

  // Android runs JavaScript's timers in the background only while a task like this is unfinished.
  notifee.registerForegroundService(() => new Promise(() => undefined));
  // notifee requires a handler, though a tap only has to open the app.
  notifee.onBackgroundEvent(async () => undefined);

  // In turn, so that a stop cannot overtake the start before it and leave the service running.
  let previous = Promise.resolve();
  const inTurn = (step: () => Promise<void>): Promise<void> =>
    (previous = previous.then(step, step));
  return { keepRunning: (reason) => inTurn(() => start(reason)), stop: () => inTurn(stop) };
}

async function start({ body, title, usesLocation }: Reason): Promise<void> {
  const channelId = await notifee.createChannel({
    badge: false,
    id: 'on-duty',
    importance: AndroidImportance.LOW,
    name: 'On duty',
  });
  // Android ends an app that starts a location service without the permission, and one that runs
  // a data sync service for over six hours, which is less than a shift.
  const type =
    usesLocation && (await permissions.check('location')) === 'granted'
      ? AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION
      : AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE;
  await notifee.displayNotification({
    android: {
      ...androidNotificationLook,
      asForegroundService: true,
      autoCancel: false,
      channelId,
      foregroundServiceTypes: [type],
      ongoing: true,
    },
    body,
    id: 'on-duty',
    title,
  });
  WakeLock.acquire();
}

async function stop(): Promise<void> {
  WakeLock.release();
  await notifee.stopForegroundService();
}
