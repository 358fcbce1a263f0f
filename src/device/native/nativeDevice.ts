import type { Device } from '../Device';

import { getBuildNumber, getVersion } from 'react-native-device-info';
import { getCountry, getTimeZone } from 'react-native-localize';

import { createBackgroundService } from './backgroundService';
import { startCrashReports } from './crashReports';
import { DateWheels } from './DateWheels';
import { files } from './files';
import { keychain } from './keychain';
import { createLocation } from './location';
import { maps } from './maps';
import { createNetwork } from './network';
import { permissions } from './permissions';
import { photos } from './photos';
import { storage } from './storage';

export function nativeDevice(serverUrl: string): Device {
  // First, so that a failure in setting up any other part is reported.
  const crashes = startCrashReports();
  return {
    appVersion: `${getVersion()} (${getBuildNumber()})`,
    background: createBackgroundService(),
    crashes,
    DatePicker: DateWheels,
    files,
    keychain,
    locale: { country: getCountry, timeZone: getTimeZone },
    location: createLocation(),
    maps,
    network: createNetwork(serverUrl),
    permissions,
    photos,
    serverUrl,
    storage,
  };
}
