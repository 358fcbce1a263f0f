import type { PushMessage } from '@cordon/contract/notifications/notification';
import type { Mail } from '../parts';

import { defineTask } from '../background/task';

export const sendMail = defineTask('send-mail', ({ mailer }, mail: Mail) => mailer.send(mail));

export const sendPush = defineTask(
  'send-push',
  async ({ push }, { deviceToken, message }: { deviceToken: string; message: PushMessage }) =>
    push?.send(deviceToken, message),
);
