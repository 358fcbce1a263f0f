import { vi } from 'vitest';

/** Waits until `check` stops throwing. The patience covers the server's own time limits. */
export function eventually(check) {
  return vi.waitFor(check, { interval: 50, timeout: 90_000 });
}
