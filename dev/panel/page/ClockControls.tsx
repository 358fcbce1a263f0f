import type { Instant } from '@cordon/contract/time';
import type { ReactElement } from 'react';

import { DAY, HOUR, MINUTE, plus } from '@cordon/contract/time';
import { formatDuration, formatMoment } from '@cordon/contract/wording';

import { ZONE } from '../../sample/cast';
import { post, usePolled } from './calls';
import { SIDES, tellPhones } from './Phones';

export function ClockControls(): ReactElement {
  const now = usePolled<{ now: Instant }>('/clock')?.now;

  async function advance(from: Instant, step: number): Promise<void> {
    await post('/clock', { to: plus(from, step) });
    tellPhones(SIDES, 'wake');
  }

  return (
    <section>
      <h2>Server clock</h2>
      {now && (
        <header>
          <strong>{formatMoment(now, ZONE)}</strong>
          {[15 * MINUTE, HOUR, DAY].map((step) => (
            <button key={step} onClick={() => advance(now, step)}>
              +{formatDuration(step)}
            </button>
          ))}
        </header>
      )}
    </section>
  );
}
