import type { Page } from 'playwright-core';
import type { Phone } from './drivePhone';
import type { Step } from './tours';

import { randomUUID } from 'node:crypto';

import { launchChromium } from '../launchChromium';
import { emailOf } from '../sample/cast';
import { createDatabase, dropDatabase } from '../server/databases';
import { startSandbox } from '../server/startSandbox';
import { drivePhone } from './drivePhone';
import { loadApp, newPage } from './serveBuiltApp';
import { TOURS } from './tours';

export interface Handset {
  height: number;
  /** 2 is the system's text size at 200%. */
  textScale: number;
  theme: 'dark' | 'light';
  width: number;
}

/** Visits every screen on fresh sample data, in a database of its own. */
export async function walkScreens(
  appUrl: string,
  { textScale, theme, ...viewport }: Handset,
  visit: (name: string, page: Page) => Promise<unknown>,
): Promise<void> {
  const database = `cordon_screens_${randomUUID().slice(0, 8)}`;
  const sandbox = await startSandbox({
    databaseUrl: await createDatabase(database),
    host: '127.0.0.1',
    port: 0,
  });
  const browser = await launchChromium();
  try {
    for (const [person, tour] of Object.entries(TOURS)) {
      const page = await newPage(browser, { viewport });
      page.on('pageerror', (error) => void page.close({ reason: error.stack }));
      await loadApp(
        page,
        `${appUrl}?at=34.0509,-118.2590&theme=${theme}&text=${textScale}`,
        sandbox.url,
      );
      const phone = drivePhone(page, sandbox.mail);
      await phone.signIn(emailOf(person));
      for (const [stop, steps] of Object.entries(tour)) {
        for (const step of steps) {
          await take(phone, step);
        }
        await settle(page);
        await visit(`${person.split(' ')[0]?.toLowerCase()}-${stop}`, page);
      }
      await page.context().close();
    }
  } finally {
    await browser.close();
    await sandbox.stop();
    await dropDatabase(database);
  }
}

async function take(phone: Phone, step: Step): Promise<unknown> {
  if (typeof step === 'function') {
    return step(phone);
  }
  if (step.startsWith('#')) {
    return phone.tab(step.slice(1));
  }
  const button = phone.button(new RegExp(`^${step}`));
  if ((await button.count()) === 0) {
    await settle(phone.page);
    await phone.scrollTo(button);
  }
  return button.click();
}

async function settle(page: Page): Promise<void> {
  for (let frame = 0; frame < 8; frame += 1) {
    await page.evaluate('new Promise(requestAnimationFrame)');
    await page.getByRole('progressbar').first().waitFor({ state: 'detached' });
  }
}
