import { expect, test } from 'vitest';

import { contractor } from '../../../test/support/people';
import { sharedCordon } from '../../../test/support/startCordon';
import { runChange, SERVER } from '../database/change';
import { notify } from './notify';

const cordon = sharedCordon();
const notice = {
  body: 'Zoë’s shift',
  kind: 'offer',
  subject: { type: 'offers' },
  title: '新しい仕事',
};

async function tell({ id }, options = {}) {
  await runChange(cordon.context, SERVER, (change) =>
    notify(change, [id], { ...notice, ...options }),
  );
  await cordon.drain();
}

const pushedTo = (token) =>
  cordon.pushes.filter(({ deviceToken }) => deviceToken === token).map(({ message }) => message);

test('a notice is stored, sent on the socket and pushed, and mailed if it cannot wait', async () => {
  const member = await contractor(cordon);
  const ear = await member.listen();
  await member.put('/push/device', { deviceToken: 'own-phone' });

  await tell(member, { title: 'Can wait' });
  await tell(member, { email: true, urgent: true });

  const { items } = await member.get('/notifications');
  expect(items).toMatchObject([notice, { title: 'Can wait' }]);
  await expect.poll(() => ear.heard('notification:new')).toEqual(items.toReversed());
  expect(pushedTo('own-phone')).toMatchObject([{ priority: 'normal' }, { priority: 'high' }]);
  expect(cordon.mail.inbox(member.email)).toMatchObject([
    { subject: notice.title, text: expect.stringContaining(notice.body) },
  ]);
});

test('a change that fails tells nobody', async () => {
  const member = await contractor(cordon);

  const failing = runChange(cordon.context, SERVER, async (change) => {
    await notify(change, [member.id], { ...notice, email: true });
    throw new Error('Rolled back');
  });

  await expect(failing).rejects.toThrow('Rolled back');
  await cordon.drain();
  expect((await member.get('/notifications')).items).toEqual([]);
  expect(cordon.mail.inbox(member.email)).toEqual([]);
});

test('the list pages, and only its member marks it read', async () => {
  const [member, other] = [await contractor(cordon), await contractor(cordon)];
  const unread = async () => (await member.get('/notifications/unread')).count;
  for (const title of ['One', 'Two', 'Three']) {
    await tell(member, { title });
  }

  const first = await member.get('/notifications?limit=2');
  const rest = await member.get(`/notifications?limit=2&cursor=${first.nextCursor}`);
  expect(rest).toMatchObject({ items: [{ title: 'One' }], nextCursor: null });

  const [{ id }] = first.items;
  await other.post('/notifications/read', { id });
  await other.post('/notifications/read');
  expect(await unread()).toBe(3);
  await member.post('/notifications/read', { id });
  expect(await unread()).toBe(2);
  await member.post('/notifications/read');
  expect(await unread()).toBe(0);
});

test('a phone gets pushes only for whoever is signed in on it now', async () => {
  const [earlier, later] = [await contractor(cordon), await contractor(cordon)];
  await earlier.put('/push/device', { deviceToken: 'shared-phone' });
  await later.put('/push/device', { deviceToken: 'shared-phone' });

  await tell(earlier, { title: 'For the last holder' });
  await tell(later, { title: 'For the new holder' });
  await later.post('/auth/sign-out');
  await tell(later, { title: 'After signing out' });

  expect(pushedTo('shared-phone')).toMatchObject([{ title: 'For the new holder' }]);
});
