import { HOUR, MINUTE, SECOND } from '../time';

export const CHECK_IN_OPENS = 60 * MINUTE;
export const EARLY_CHECK_OUT = 15 * MINUTE;
export const PING_INTERVAL = 30 * SECOND;
export const PINGS_AFTER_END = 2 * HOUR;
export const STALE_FIX = 90 * SECOND;
export const WELFARE_GRACE = 5 * MINUTE;
