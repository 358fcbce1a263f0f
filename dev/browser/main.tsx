import { createRoot } from 'react-dom/client';

import { createApp } from '@/App';

import { browserDevice } from './browserDevice';

declare global {
  /** Set by whoever serves this page, before it runs. */
  var cordonServerUrl: string;
}

const Cordon = createApp(browserDevice(cordonServerUrl, new URLSearchParams(location.search)));
createRoot(document.querySelector('#app') ?? document.body).render(<Cordon />);
