import type { ReactElement } from 'react';

import { createRoot } from 'react-dom/client';

import { REVIEWER } from '../../sample/cast';
import { Accounts } from './Accounts';
import { post } from './calls';
import { ClockControls } from './ClockControls';
import { Inbox } from './Inbox';
import { Phones } from './Phones';

import './panel.css';

function Panel(): ReactElement {
  async function reset(): Promise<void> {
    if (confirm('Delete everything in the development database, and make the sample data again?')) {
      document.body.inert = true;
      await post('/reset', {});
      location.reload();
    }
  }

  return (
    <>
      <Phones />
      <aside>
        <header>
          <h1>Cordon dev panel</h1>
          <button onClick={reset}>Reset</button>
        </header>
        <Accounts />
        <Inbox />
        <ClockControls />
        <section>
          <h2>Review console</h2>
          <p>
            <a href="/review" rel="noreferrer" target="_blank">
              Open it
            </a>{' '}
            and sign in as <code>{REVIEWER.email}</code>
          </p>
        </section>
      </aside>
    </>
  );
}

createRoot(document.querySelector('main') ?? document.body).render(<Panel />);
