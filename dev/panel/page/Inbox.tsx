import type { ReactElement } from 'react';
import type { Mail } from '../../../server/src/parts';

import { REVIEWER } from '../../sample/cast';
import { signInCodeIn } from '../../server/signInCodeIn';
import { usePolled } from './calls';
import { SIDES, tellPhones } from './Phones';

const SHOWN = 40;

export function Inbox(): ReactElement {
  const mails = usePolled<{ items: Mail[] }>('/mail')?.items ?? [];
  return (
    <section>
      <h2>Caught mail</h2>
      {mails.length === 0 && <p>Nothing yet. Whatever the server sends over SMTP lands here.</p>}
      <ul className="inbox">
        {mails.slice(0, SHOWN).map(({ subject, text, to }, index) => {
          const code = signInCodeIn({ subject, text });
          return (
            <li key={mails.length - index}>
              <details>
                <summary>
                  <strong>{subject}</strong>
                  <code>{to}</code>
                </summary>
                <p>{text}</p>
              </details>
              {code && to === REVIEWER.email && <strong>{code}</strong>}
              {code && to !== REVIEWER.email && (
                <button
                  className="primary"
                  onClick={() =>
                    tellPhones(SIDES, { field: 'Sign-in code', text: code, whenShowing: to })
                  }
                >
                  Type {code}
                </button>
              )}
            </li>
          );
        })}
      </ul>
    </section>
  );
}
