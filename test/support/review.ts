import { randomUUID } from 'node:crypto';
import { HOUR, plus } from '@cordon/contract/time';

import { createReviewer } from '../../server/src/review/reviewers';
import { activeJob, connectPayments } from './jobs';
import { codeMailedTo } from './people';
import { licensePhoto } from './photos';

export function newReviewer(cordon, name = 'Priya Raman') {
  const email = `reviewer.${randomUUID().slice(0, 8)}@example.test`;
  return createReviewer(cordon.db, { email, name });
}

/** Signs a new reviewer in on this Chromium page, with a code sent over SMTP. */
export async function openConsole(cordon, page) {
  const { email } = await newReviewer(cordon);
  const press = (name) => page.getByRole('button', { exact: true, name }).click();
  const told = (words) => page.getByRole('status').getByText(words).waitFor();

  await page.goto(cordon.url);
  await page.getByLabel('Email').fill(email);
  const code = await codeMailedTo(cordon, email, () => press('Send code'));
  await page.getByLabel('Sign-in code').fill(code);
  await press('Sign in');
  await page.getByRole('heading', { name: 'Queue' }).waitFor();

  /** Opens the named member's oldest item in that tray of the queue. */
  async function open(tray, name) {
    await page.goto(`${cordon.url}/review?${new URLSearchParams({ search: name, tray })}`);
    await page.getByRole('link', { name }).first().click();
  }

  return {
    async approve(name) {
      await open('members', name);
      await press('Approve');
      await told(`${name} is approved`);
    },
    open,
    page,
    press,
    told,
    async verify(name) {
      await open('credentials', name);
      await press('Verify');
      await told(`${name}’s credential is verified`);
    },
  };
}

/** The console over plain HTTP, with a cookie jar. It follows no redirect. */
export function consoleClient(cordon) {
  const jar = new Map();

  async function send(path, { form = undefined, headers = {} } = {}) {
    const response = await fetch(`${cordon.url}/review${path}`, {
      body: form && new URLSearchParams(form),
      headers: { cookie: [...jar.values()].join('; '), ...headers },
      method: form ? 'POST' : 'GET',
      redirect: 'manual',
    });
    for (const cookie of response.headers.getSetCookie()) {
      jar.set(cookie.split('=')[0], cookie.split(';')[0]);
    }
    const { headers: given, status } = response;
    return { headers: given, html: await response.text(), status, to: given.get('location') };
  }

  /** Loads a page. Its `submit` sends a form as the page stood then. */
  async function open(path) {
    const page = await send(path);
    const hidden = page.html.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g);
    const carried = Object.fromEntries([...hidden].map((match) => match.slice(1)));
    const submit = (typed, headers?) => send(path, { form: { ...carried, ...typed }, headers });
    return { ...page, carried, submit };
  }

  const submit = async (path, typed) => (await open(path)).submit(typed);
  const codeFor = (email) => codeMailedTo(cordon, email, () => submit('/sign-in', { email }));
  return { codeFor, jar, open, send, submit };
}

export async function signedInReviewer(cordon, name?) {
  const { email } = await newReviewer(cordon, name);
  const client = consoleClient(cordon);
  await client.submit('/code', { code: await client.codeFor(email) });
  return { ...client, email };
}

/** The author's message, or without `text` their photo, reported by an operator. Gives its id. */
export async function reportedMessage(cordon, { author, reporter, text = '' }) {
  const chat = await reporter.post('/chats', { memberId: author.id });
  const id = randomUUID();
  const photo = new FormData();
  photo.append('id', id);
  photo.append('photo', new Blob([await licensePhoto()]));
  await (text
    ? author.post(`/chats/${chat.id}/messages`, { id, text })
    : author.post(`/chats/${chat.id}/photos`, photo));
  await reporter.post(`/messages/${id}/report`, { reason: 'Offers to send someone unverified.' });
  const reports = cordon.db.selectFrom('messageReports').select('id');
  return (await reports.where('messageId', '=', id).executeTakeFirstOrThrow()).id;
}

/** A finished job whose firm took two hours, or $60, off the guard's pay. */
export async function loweredHours(cordon) {
  const { job, owner, primary } = await activeJob(cordon);
  await connectPayments(cordon, primary);
  await cordon.moveTo(job.endAt);
  await owner.put(`/assignments/${primary.place.id}/times`, {
    from: job.startAt,
    reason: 'The venue says the door was empty after three.',
    to: plus(job.endAt, -2 * HOUR),
  });
  await owner.post(`/jobs/${job.id}/complete`);
  const { items } = await primary.get('/payments');
  const { id } = items.find(({ kind }) => kind === 'difference');
  const reason = 'Their manager moved me to the loading dock.';
  return {
    id,
    object: () => primary.patch(`/payments/${id}`, { action: 'object', reason }),
    owner,
  };
}
