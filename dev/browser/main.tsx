import { createRoot } from 'react-dom/client';

import { createApp } from '@/App';

import { browserDevice } from './browserDevice';
import { listenToPanel } from './listenToPanel';
import { applyPresets } from './presets';

declare global {
  /** Set by whoever serves this page, before it runs. */
  var cordonServerUrl: string;
}

const query = new URLSearchParams(location.search);
const device = browserDevice(cordonServerUrl, query);
await applyPresets(query, device.storage);

const Cordon = createApp(device);
createRoot(document.querySelector('#app') ?? document.body).render(<Cordon />);
listenToPanel();
