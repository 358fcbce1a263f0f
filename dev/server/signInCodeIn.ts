import type { Mail } from '../../server/src/parts';

export function signInCodeIn({ subject, text }: Omit<Mail, 'to'>): string | undefined {
  return subject.includes('code') ? /\d{6}/.exec(text)?.[0] : undefined;
}
