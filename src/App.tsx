import type { ComponentType, ReactElement } from 'react';
import type { Device } from './device/Device';
import type { Runtime } from './runtime';

import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { RuntimeContext } from './hooks/useRuntime';
import { Shell } from './navigation/Shell';
import { startRuntime } from './runtime';
import { LaunchScreen } from './screens/Launch';

/** Starts the app on a device. Its runtime outlives the root view, which Android may destroy. */
export function createApp(device: Device): ComponentType {
  const starting = startRuntime(device);
  return function Cordon(): ReactElement {
    const [runtime, setRuntime] = useState<Runtime>();
    useEffect(() => void starting.then(setRuntime), []);
    return runtime ? <App runtime={runtime} /> : <LaunchScreen />;
  };
}

export function App({ runtime }: { runtime: Runtime }): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <QueryClientProvider client={runtime.queries}>
          <Shell />
        </QueryClientProvider>
      </Provider>
    </RuntimeContext>
  );
}
