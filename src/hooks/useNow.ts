import type { Instant } from '@cordon/contract/time';

import { SECOND, toInstant } from '@cordon/contract/time';
import { useEffect, useState } from 'react';

import { useStored } from './useRuntime';

/** The server's time, ticking. Call it in the smallest component that shows a time. */
export function useNow(interval = SECOND): Instant {
  const offset = useStored(({ preferences }) => preferences.clockOffset);
  const [phoneTime, setPhoneTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setPhoneTime(Date.now()), interval);
    return () => clearInterval(timer);
  }, [interval]);
  return toInstant(phoneTime + offset);
}
