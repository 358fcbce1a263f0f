import type { Instant } from '@cordon/contract/time';
import type { ReactElement } from 'react';

import { DAY, HOUR, MINUTE, plus } from '@cordon/contract/time';
import { formatDuration, formatMoment } from '@cordon/contract/wording';

import { ZONE } from '../../sample/cast';
import { post, usePolled } from './calls';
import { SIDES, tellPhones } from './Phones';

export function ClockControls(): ReactElement {
  const now = usePolled<{ now: Instant }>('/clock')?.now;

  async function advance(step: number): Promise<void> {
    // The time on show can be a second old, and would swallow a second press.
    const clock: { now: Instant } = await (await fetch('/clock')).json();
    await post('/clock', { to: plus(clock.now, step) });
    tellPhones(SIDES, 'wake');
  }

  return (
    <section>
      <h2>Server clock</h2>
      {now && (
        <header>
          <strong>{formatMoment(now, ZONE)}</strong>
          {[15 * MINUTE, HOUR, DAY].map((step) => (
            <button key={step} onClick={() => advance(step)}>
              +{formatDuration(step)}
            </button>
          ))}
        </header>
      )}
    </section>
  );
}
