import type { Mailer } from '../parts';

import { SECOND } from '@cordon/contract/time';
import { createTransport } from 'nodemailer';

// The defaults run to minutes, for which a silent mail server would hold up the whole queue.
const TIMEOUT = 15 * SECOND;
// A burst of mail shares its connections, and none then lingers to keep a stopped server alive.
const KEPT_IDLE = SECOND;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    idleTimeout: KEPT_IDLE,
    // The task queue does the retrying.
    maxRequeues: 0,
    pool: true,
    socketTimeout: TIMEOUT,
    url,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
