import axe from 'axe-core';
import { expect, inject, test } from 'vitest';

import { walkScreens } from '../../dev/screens/walkScreens';

const HANDSETS = [
  { height: 844, textScale: 1, theme: 'dark', width: 390 },
  { height: 640, textScale: 2, theme: 'light', width: 320 },
];

test.each(HANDSETS)(
  'every screen is usable at $width points, $theme, with text × $textScale',
  { timeout: 600_000 },
  async (handset) => {
    const problems = [];
    await walkScreens(inject('appUrl'), handset, async (name, page) => {
      if (!(await page.evaluate('"axe" in window'))) {
        await page.evaluate(axe.source);
      }
      const found = await page.evaluate(findProblems);
      problems.push(...found.map((problem) => `${name}: ${problem}`));
    });
    expect(problems).toEqual([]);
  },
);

// Runs in the page.
async function findProblems() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility() && !element.closest('[aria-hidden=true], .leaflet-pane'),
    );
  const box = (element) => element.getBoundingClientRect();
  const named = (kind) => (element) => `${kind}: ${element.ariaLabel ?? element.textContent}`;
  const texts = shown('[dir=auto]');
  const raw =
    /\b[a-z]+_[a-z]+\b|[\da-f]{8}-[\da-f]{4}|\d{4}-\d\d-\d\d|undefined|\bnull\b|NaN|Invalid/;
  const { violations } = await window.axe.run(
    { exclude: ['.leaflet-pane'] },
    { resultTypes: ['violations'] },
  );

  return [
    ...violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(
        ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 90)} ${nodes[0].any[0]?.message ?? ''}`,
      ),
    ...shown('[role=button], [role=tab], [role=radio], [role=checkbox], input, textarea')
      .filter((control) => Math.min(box(control).width, box(control).height) < 43.5)
      .map(named('small target')),
    ...texts
      .filter((text) => box(text).left < -1 || box(text).right > innerWidth + 1)
      .map(named('cut off')),
    ...texts.filter(({ textContent }) => raw.test(textContent)).map(named('raw value')),
  ];
}
