import fc from 'fast-check';
import { expect } from 'vitest';

import { outcomeOf } from './steps';

/**
 * Takes seeded random `moves` through fresh worlds, checking after each. A move gets the world and
 * `oneOf`, which picks from a list. It may be refused, but never with a server error.
 */
export function randomWalk({ begin, check, end = undefined, moves, numRuns, seed, steps }) {
  const dice = fc.array(fc.noBias(fc.nat(999)), { maxLength: 6, minLength: 6 });
  const step = fc.record({ dice, name: fc.noBias(fc.constantFrom(...Object.keys(moves))) });
  const walks = fc.array(step, { maxLength: steps, minLength: steps });

  const property = fc.asyncProperty(dice, walks, async (opening, walk) => {
    const world = await begin(chooser(opening));
    await check(world);
    for (const { dice, name } of walk) {
      const outcome = await outcomeOf((async () => moves[name](world, chooser(dice)))());
      expect(outcome, name).not.toBe('internal');
      await check(world);
    }
    await end?.(world);
  });
  return fc.assert(property, { endOnFailure: true, numRuns, seed });
}

function chooser([...dice]) {
  return (options) => {
    if (options.length === 0) {
      throw Object.assign(new Error('Nothing to choose from.'), { code: 'skipped' });
    }
    return options[dice.pop() % options.length];
  };
}
