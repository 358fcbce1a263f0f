import { afterAll, beforeAll, inject } from 'vitest';

import { openCordon } from './openCordon';

export function startCordon(options?) {
  return openCordon({ ...options, template: inject('templateDatabase') });
}

/** One server for all the tests of a file. */
export function sharedCordon(options?) {
  const cordon = {} as Awaited<ReturnType<typeof startCordon>>;
  beforeAll(async () => void Object.assign(cordon, await startCordon(options)));
  afterAll(() => cordon.stop());
  return cordon;
}
