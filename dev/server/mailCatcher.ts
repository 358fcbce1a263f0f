import type { AddressInfo } from 'node:net';
import type { Mail } from '../../server/src/parts';

import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface MailCatcher {
  /** Newest first. Without an address, everyone's. */
  inbox(to?: string): Mail[];
  stop(): Promise<void>;
  url: string;
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailCatcher(): Promise<MailCatcher> {
  const caught: Mail[] = [];
  const smtp = new SMTPServer({
    closeTimeout: 100,
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        caught.push(...envelope.rcptTo.map(({ address }) => ({ subject, text, to: address })));
        done();
      }, done);
    },
  });
  // A sender that is killed mid-mail is no reason to stop catching.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    inbox: (to) => caught.filter((mail) => !to || mail.to === to.trim().toLowerCase()).reverse(),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
  };
}
