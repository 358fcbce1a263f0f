import type { Device } from '@/device/Device';
import type { Runtime } from '@/runtime';
import type { State } from '@/store';

import { createContext, use } from 'react';
import { useSelector } from 'react-redux';

export const RuntimeContext = createContext<null | Runtime>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) {
    throw new Error('This must be rendered inside App.');
  }
  return runtime;
}

export function useDevice(): Device {
  return useRuntime().device;
}

export const useStored = useSelector.withTypes<State>();

export function useOffline(): boolean {
  return useStored(({ connection }) => connection.offline);
}
