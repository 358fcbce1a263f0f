import type { AddressInfo } from 'node:net';
import type { Mail } from '../../server/src/parts';

import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { signInCodeIn } from './signInCodeIn';

export interface MailCatcher {
  /** Newest first. Without an address, everyone's. */
  inbox(to?: string): Mail[];
  /** Resolves to the sign-in code in the next such mail to that address. */
  nextCode(to: string): Promise<string>;
  stop(): Promise<void>;
  url: string;
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailCatcher(): Promise<MailCatcher> {
  const caught: Mail[] = [];
  const codes = new EventEmitter();
  const smtp = new SMTPServer({
    closeTimeout: 100,
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address: to } of envelope.rcptTo) {
          caught.push({ subject, text, to });
          const code = signInCodeIn({ subject, text });
          if (code) {
            codes.emit(to, code);
          }
        }
        done();
      }, done);
    },
  });
  // A sender that is killed mid-mail is no reason to stop catching.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    inbox: (to) => caught.filter((mail) => !to || mail.to === to.trim().toLowerCase()).reverse(),
    nextCode: (to) => new Promise((resolve) => codes.once(to.trim().toLowerCase(), resolve)),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
  };
}
