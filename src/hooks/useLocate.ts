import type { Geo } from '@cordon/contract/geo';
import type { Write } from './useWrite';

import { ApiError } from '@/data/ApiError';
import { readFix } from '@/data/field/fixes';

import { useRuntime } from './useRuntime';
import { useWrite } from './useWrite';

/** One reading of where the phone is, for when the user asks for it. */
export function useLocate(): Write<Geo> {
  const runtime = useRuntime();
  return useWrite(async () => {
    await runtime.device.permissions.request('location');
    const fix = await readFix(runtime);
    if (!fix) {
      throw new ApiError({
        code: 'no_location',
        message: 'Your location is not available. Check that Cordon may use it.',
      });
    }
    return { lat: fix.lat, lng: fix.lng };
  });
}
