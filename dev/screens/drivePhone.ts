import type { Locator, Page } from 'playwright-core';
import type { MailCatcher } from '../server/mailCatcher';

const MOST_SWIPES = 200;

type Words = RegExp | string;

/** The app in a page, worked by what its user sees. A `name` is a control's whole name, or a pattern. */
export interface Phone {
  button(name: Words): Locator;
  fill(name: string, value: string): Promise<void>;
  gone(words: Words): Promise<void>;
  page: Page;
  /** Opens a date field and picks wall-clock text such as `2027-03-13T22:00`. */
  pickDate(label: string, value: string): Promise<void>;
  /** Scrolls down until the target is there, since a long list draws only what is near the screen. */
  scrollTo(target: Locator): Promise<void>;
  see(words: Words): Promise<void>;
  /** A radio button or a checkbox. */
  select(name: Words): Promise<void>;
  signIn(email: string): Promise<void>;
  tab(name: string): Promise<void>;
  tap(name: Words): Promise<void>;
  text(words: Words): Locator;
}

export function drivePhone(page: Page, mail: Pick<MailCatcher, 'nextCode'>): Phone {
  // Screens under the top one stay in the page, hidden from sight or from assistive technology.
  const onTop = page.locator('xpath=//*[not(ancestor::*[@aria-hidden="true"])]');
  const phone: Phone = {
    button: (name) => page.getByRole('button', { exact: true, name }).last(),
    fill: (name, value) => page.getByRole('textbox', { exact: true, name }).last().fill(value),
    gone: (words) => phone.text(words).first().waitFor({ state: 'detached' }),
    page,
    async pickDate(label, value) {
      await phone.tap(new RegExp(`^${label}(:|$)`));
      await page.getByRole('dialog', { exact: true, name: label }).locator('input').fill(value);
      await phone.tap('Done');
      await phone.button('Done').waitFor({ state: 'hidden' });
    },
    async scrollTo(target) {
      for (let swipe = 0; swipe < MOST_SWIPES && (await target.count()) === 0; swipe += 1) {
        await page
          .getByRole('button')
          .last()
          .evaluate((last) => last.scrollIntoView());
        await page.evaluate('new Promise(requestAnimationFrame)');
      }
      await target.evaluate((element) => element.scrollIntoView());
    },
    see: (words) => phone.text(words).first().waitFor(),
    select: (name) =>
      page
        .getByRole('radio', { exact: true, name })
        .or(page.getByRole('checkbox', { exact: true, name }))
        .last()
        .click(),
    async signIn(email) {
      await phone.fill('Email', email);
      const [code] = await Promise.all([mail.nextCode(email), phone.tap('Send code')]);
      await phone.fill('Sign-in code', code);
      await phone.gone('Check your email');
    },
    tab: (name) => page.getByRole('tab', { name }).last().click(),
    tap: (name) => phone.button(name).click(),
    text: (words) => page.getByText(words).and(onTop).filter({ visible: true }),
  };
  return phone;
}
