import { afterAll, afterEach, beforeAll, expect, inject } from 'vitest';

import { launchChromium } from '../../dev/launchChromium';
import { drivePhone } from '../../dev/screens/drivePhone';
import { loadApp, newPage } from '../../dev/screens/serveBuiltApp';
import { sharedCordon } from './startCordon';

/** A server and Chromium for a file of journeys. A test fails if any of its pages threw. */
export function journey(options = {}) {
  const cordon = sharedCordon({ ticking: true, ...options });
  const thrown = [];
  let browser;
  beforeAll(async () => void (browser = await launchChromium()));
  afterAll(() => browser.close());
  afterEach(async ({ task }) => {
    const pages = browser.contexts().flatMap((context) => context.pages());
    for (const [index, page] of task.result?.state === 'fail' ? pages.entries() : []) {
      await page.screenshot({
        path: `screens/failed/${task.name.replaceAll(/\W+/g, '-').slice(0, 60)}-${index}.png`,
      });
    }
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(thrown.splice(0)).toEqual([]);
  });

  /** `settings` are Playwright's, such as `timezoneId`, `geolocation` and `permissions`. */
  async function openPage(settings = {}) {
    const page = await newPage(browser, settings);
    page.context().on('weberror', (event) => thrown.push(event.error().stack));
    return page;
  }

  /** The app on a phone of its own, signed in as `person` if there is one. */
  async function openPhone(person?, settings = {}) {
    const page = await openPage({ viewport: { height: 844, width: 390 }, ...settings });
    await loadApp(page, inject('appUrl'), cordon.url);
    const phone = drivePhone(page, cordon.mail);
    if (person) {
      await phone.signIn(person.email);
    }
    return phone;
  }

  return { cordon, openPage, openPhone };
}
