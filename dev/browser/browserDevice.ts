import type { Device, Download } from '@/device/Device';

import { createStore, del, get, set } from 'idb-keyval';

import { version } from '../../package.json';
import { browserLocation } from './browserLocation';
import { browserPermissions } from './browserPermissions';
import { browserPhotos } from './browserPhotos';
import { DateInput } from './DateInput';
import { leafletMaps } from './leafletMaps';

/** `?phone=` names the storage, so that frames side by side are separate phones. `?at=lat,lng` places one. */
export function browserDevice(serverUrl: string, query: URLSearchParams): Device {
  const disk = createStore(`cordon-${query.get('phone') ?? 'phone'}`, 'values');
  const read = async (key: string): Promise<null | string> =>
    (await get<string>(key, disk)) ?? null;
  const location = browserLocation(query.get('at'));
  return {
    appVersion: version,
    // A browser tab keeps running by itself.
    background: { keepRunning: async () => undefined, stop: async () => undefined },
    crashes: { report: (error) => reportError(error) },
    DatePicker: DateInput,
    files: { share: download },
    keychain: {
      clear: () => del('token', disk),
      read: () => read('token'),
      write: (token) => set('token', token, disk),
    },
    locale: {
      country: () => new Intl.Locale(navigator.language).maximize().region ?? 'US',
      timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    location,
    maps: leafletMaps(location.moveTo),
    network: {
      onChange(listener) {
        const listening = new AbortController();
        for (const event of ['online', 'offline']) {
          addEventListener(event, () => listener(navigator.onLine), { signal: listening.signal });
        }
        return () => listening.abort();
      },
    },
    permissions: browserPermissions(query.has('at')),
    photos: browserPhotos,
    serverUrl,
    storage: {
      getItem: read,
      removeItem: (key) => del(key, disk),
      setItem: (key, value) => set(key, value, disk),
    },
  };
}

async function download({ fileName, headers, url }: Download): Promise<void> {
  const response = await fetch(url, { headers });
  if (!response.ok) {
    throw new Error(`The server answered ${response.status}.`);
  }
  const href = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement('a'), { download: fileName, href }).click();
  URL.revokeObjectURL(href);
}
