import axe from 'axe-core';
import { expect, test } from 'vitest';

import { contractor, operator } from '../support/people';
import { journey } from '../support/phones';
import { submitLicense } from '../support/photos';
import { loweredHours, openConsole, reportedMessage } from '../support/review';

const { cordon, openPage } = journey({ ticking: false });
const [ALT, CONTROL] = [1, 2];

// Playwright sends no character with a modifier held, and an access key answers only to that.
async function pressAccessKey(page, text) {
  await page.waitForLoadState();
  const devtools = await page.context().newCDPSession(page);
  const modifiers = process.platform === 'darwin' ? ALT + CONTROL : ALT;
  await devtools.send('Input.dispatchKeyEvent', {
    modifiers,
    text,
    type: 'keyDown',
    unmodifiedText: text,
  });
}

const applicant = (name) =>
  contractor(cordon, { home: null, licenses: [], name, status: 'pending_review' });

test('a reviewer clears the queue without touching the mouse', async () => {
  const [dana, theo] = [await applicant('Dana Okafor'), await applicant('Theo Brandt')];
  await submitLicense(dana);
  await cordon.advance(1);
  await submitLicense(theo);
  const { page, told } = await openConsole(cordon, await openPage());

  async function byKey(key, typed = '') {
    await pressAccessKey(page, key);
    await page.locator('main :focus').waitFor();
    await page.keyboard.type(`${typed}\n`);
  }

  await pressAccessKey(page, 'n');
  await page.getByText('Same number and photo as Theo Brandt').waitFor();
  await expect.poll(() => page.getByRole('img').evaluate((photo) => photo.naturalWidth)).toBe(1000);
  await byKey('v', '06162029');
  await told('Dana Okafor’s credential is verified');
  await byKey('v');
  await told('Dana Okafor is approved');
  await byKey('r', 'This card is someone else’s.');
  await page.getByText('Nothing is waiting').waitFor();

  expect(await dana.get('/me')).toMatchObject({
    credentials: [{ expiresAt: '2029-06-16', status: 'verified' }],
    member: { status: 'active' },
  });
  expect(await theo.get('/me')).toMatchObject({
    credentials: [{ rejectionReason: 'This card is someone else’s.', status: 'rejected' }],
    missing: ['credential'],
  });
});

test.each([
  ['dark', 1280],
  ['light', 320],
])('every page passes axe and fits, in %s at %i pixels', async (colorScheme, width) => {
  const page = await openPage({ colorScheme, viewport: { height: 800, width } });
  const name = `Wolfeschlegelsteinhausenbergerdorff-${colorScheme}`;
  const author = await applicant(name);
  const credential = await submitLicense(author);
  const desk = await openConsole(cordon, page);
  await desk.verify(name);
  await desk.approve(name);
  const report = await reportedMessage(cordon, { author, reporter: await operator(cordon) });
  const hours = await loweredHours(cordon);
  await hours.object();
  const cases = [
    `/credentials/${credential.id}`,
    `/members/${author.id}`,
    `/reports/${report}`,
    `/objections/${hours.id}`,
  ];

  for (const path of ['', '/members', '/sign-in', '/nowhere', ...cases]) {
    await page.goto(`${cordon.url}/review${path}`);
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate('axe.run({ preload: false })');
    expect(
      violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      path,
    ).toEqual([]);
    expect(await page.evaluate('document.documentElement.scrollWidth'), path).toBe(width);
  }
});
