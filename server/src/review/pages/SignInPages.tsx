import type { ReactElement } from 'react';

import { Field, Form } from '../components/forms';
import { Frame } from '../components/Frame';
import { link } from '../links';

export function SignInPage(): ReactElement {
  return (
    <Frame title="Sign in">
      <div className="card stack">
        <h1>Sign in</h1>
        <p className="quiet">For Cordon’s reviewers. Members sign in through the app.</p>
        <Form action={link('/sign-in')}>
          <Field autoComplete="email" autoFocus label="Email" name="email" type="email" />
          <button>Send code</button>
        </Form>
      </div>
    </Frame>
  );
}

export function CodePage({ email }: { email: string | undefined }): ReactElement {
  if (!email) {
    return <SignInPage />;
  }
  return (
    <Frame title="Check your email">
      <div className="card stack">
        <h1>Check your email</h1>
        <p className="quiet">
          Enter the six digits for {email}, or <a href={link('/sign-in')}>use another address</a>.
        </p>
        <Form hidden={{ email }}>
          <Field
            autoComplete="one-time-code"
            autoFocus
            inputMode="numeric"
            label="Sign-in code"
            name="code"
          />
          <button>Sign in</button>
        </Form>
        <Form action={link('/sign-in')} hidden={{ email }}>
          <button className="plain">Send another code</button>
        </Form>
      </div>
    </Frame>
  );
}
