import type { Mailer } from '../parts';

import { SECOND } from '@cordon/contract/time';
import { createTransport } from 'nodemailer';

// The defaults run to minutes, for which a silent mail server would hold up the whole queue.
const TIMEOUT = 15 * SECOND;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT,
    url,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
