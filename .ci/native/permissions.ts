import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { AndroidConfig } from 'expo/config-plugins';

import { read } from '../checking';

/** For what the code uses: the Android permission, the Podfile's handler and the Info.plist text. */
const NEEDS: Record<string, { android?: string; handler?: string; usageText?: string }> = {
  'PERMISSIONS.IOS.CAMERA': { handler: 'Camera', usageText: 'Camera' },
  'PERMISSIONS.IOS.LOCATION_WHEN_IN_USE': {
    handler: 'LocationWhenInUse',
    usageText: 'LocationWhenInUse',
  },
  "configure('always')": { usageText: 'LocationAlwaysAndWhenInUse' },
  'launchImageLibrary(': { usageText: 'PhotoLibrary' },
  'requestNotifications(': { android: 'POST_NOTIFICATIONS', handler: 'Notifications' },
  'asForegroundService: true': { android: 'FOREGROUND_SERVICE' },
  'Vibration.vibrate(': { android: 'VIBRATE' },
  'WakeLock.acquire(': { android: 'WAKE_LOCK' },
};

const code = readdirSync('src', { encoding: 'utf8', recursive: true })
  .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
  .map((file) => read(`src/${file}`))
  .join('\n');
const needs = Object.entries(NEEDS).flatMap(([use, need]) => (code.includes(use) ? [need] : []));

function namesInCode(pattern: RegExp): string[] {
  const names = code.match(pattern);
  assert.ok(names, `The code no longer matches ${pattern}, so this check sees nothing.`);
  return names;
}

function readManifest(): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    'android/app/src/main/AndroidManifest.xml',
  );
}

const serviceTypes = namesInCode(/(?<=FOREGROUND_SERVICE_TYPE_)\w+/g);

test('Android declares every permission that the code uses', async () => {
  const { manifest } = await readManifest();
  const declared = manifest['uses-permission']
    ?.filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  const used = [
    ...namesInCode(/(?<=PERMISSIONS\.ANDROID\.)\w+/g),
    ...serviceTypes.map((type) => `FOREGROUND_SERVICE_${type}`),
    ...needs.flatMap(({ android }) => android ?? []),
  ];
  assert.deepEqual(
    used.filter((name) => !declared?.includes(`android.permission.${name}`)),
    [],
  );
});

test('the foreground service has exactly the types that the code starts it with', async () => {
  const { service } = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());
  const declared = service?.find(
    ({ $ }) => $['android:name'] === 'app.notifee.core.ForegroundService',
  );
  assert.deepEqual(
    new Set(declared?.$['android:foregroundServiceType']?.toUpperCase().split('|')),
    new Set(serviceTypes.map((type) => type.replaceAll('_', ''))),
  );
});

test('iOS has a handler and a usage text for every permission that the code uses', () => {
  const info = read('ios/Cordon/Info.plist');
  for (const permission of namesInCode(/PERMISSIONS\.IOS\.\w+/g)) {
    assert.ok(permission in NEEDS, `Add what ${permission} needs to this check.`);
  }
  for (const handler of needs.flatMap((need) => need.handler ?? [])) {
    assert.match(read('ios/Podfile'), new RegExp(`^setup_permissions\\([^)]*'${handler}'`, 'm'));
  }
  for (const usageText of needs.flatMap((need) => need.usageText ?? [])) {
    assert.match(info, new RegExp(`<key>NS${usageText}UsageDescription</key>\\s*<string>\\w`));
  }
  assert.match(
    info,
    /<key>UIBackgroundModes<\/key>\s*<array>(\s*<string>[\w-]+<\/string>)*?\s*<string>location</,
  );
});
