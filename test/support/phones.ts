import { afterAll, afterEach, beforeAll, expect, inject } from 'vitest';

import { launchChromium } from '../../dev/launchChromium';
import { codeMailedTo } from './people';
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
    const context = await browser.newContext({
      locale: 'en-US',
      reducedMotion: 'reduce',
      timezoneId: 'America/Los_Angeles',
      ...settings,
    });
    context.setDefaultTimeout(30_000);
    context.on('weberror', (event) => thrown.push(event.error().stack));
    return context.newPage();
  }

  /** The app on a phone of its own, signed in as `person` if there is one. */
  async function openPhone(person?, settings = {}) {
    const page = await openPage({ viewport: { height: 844, width: 390 }, ...settings });
    await page.addInitScript((url) => (globalThis.cordonServerUrl = url), cordon.url);
    await page.goto(inject('appUrl'));
    const phone = phoneOf(cordon, page);
    if (person) {
      await phone.signIn(person.email);
    }
    return phone;
  }

  return { cordon, openPage, openPhone };
}

function phoneOf(cordon, page) {
  // Screens under the top one stay in the page, hidden from sight or from assistive technology.
  const onTop = page.locator('xpath=//*[not(ancestor::*[@aria-hidden="true"])]');
  const text = (words) => page.getByText(words).and(onTop).filter({ visible: true });
  const button = (name) => page.getByRole('button', { exact: true, name }).last();

  const phone = {
    button,
    fill: (name, value) => page.getByRole('textbox', { exact: true, name }).last().fill(value),
    gone: (words) => expect.poll(() => text(words).count()).toBe(0),
    page,
    /** Opens a date field and picks wall-clock text such as `2027-03-13T22:00`. */
    async pickDate(label, value) {
      await button(new RegExp(`^${label}`)).click();
      await page.getByRole('dialog').locator('input').fill(value);
      await button('Done').click();
      await button('Done').waitFor({ state: 'hidden' });
    },
    see: (words) =>
      expect
        .poll(() => text(words).count(), { message: `see ${words}`, timeout: 30_000 })
        .toBeGreaterThan(0),
    async signIn(email) {
      await phone.fill('Email', email);
      const code = await codeMailedTo(cordon, email, () => phone.tap('Send code'));
      await phone.fill('Sign-in code', code);
      await phone.gone('Check your email');
    },
    tab: (name) => page.getByRole('tab', { name }).last().click(),
    /** `name` is a button's whole name, or a pattern. */
    tap: (name) => button(name).click(),
    text,
  };
  return phone;
}
