import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';

import { createApp } from '@/App';

import { browserDevice } from './browserDevice';
import { listenToPanel } from './listenToPanel';
import { applyPresets } from './presets';

declare global {
  /** Set by whoever serves this page, before it runs. */
  var cordonServerUrl: string;
}

// Takes the screens that are not in front out of the keyboard's path, as on a phone.
enableScreens();

const query = new URLSearchParams(location.search);
const device = browserDevice(cordonServerUrl, query);
await applyPresets(query, device.storage);

const Cordon = createApp(device);
createRoot(document.querySelector('#app') ?? document.body).render(<Cordon />);
listenToPanel();
