import type { PropsWithChildren, ReactElement } from 'react';

import { link } from '../links';
import { STYLESHEET_VERSION } from '../styles';
import { COOKIES, useVisit } from '../visit';
import { Banner } from './blocks';
import { Form } from './forms';
import { Emblem } from './Icon';

export function Frame({ children, title }: PropsWithChildren<{ title: string }>): ReactElement {
  const { refusal, request, reviewer } = useVisit();
  const flash = request.cookies[COOKIES.flash];
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta content="width=device-width, initial-scale=1" name="viewport" />
        <title>{`${title} · Cordon review`}</title>
        <link href={link('/assets/emblem.svg')} rel="icon" />
        <link href={link(`/assets/console.css?v=${STYLESHEET_VERSION}`)} rel="stylesheet" />
      </head>
      <body className={reviewer ? undefined : 'outside'}>
        <header>
          <span className="brand">
            <Emblem size={reviewer ? 28 : 44} />
            Cordon <span className="pill">Review</span>
          </span>
          {reviewer && <Menu name={reviewer.name} />}
        </header>
        <main className="stack">
          {flash && <Banner tone="good">{flash}</Banner>}
          {refusal && !refusal.fields && <Banner tone="bad">{refusal.message}</Banner>}
          {children}
        </main>
      </body>
    </html>
  );
}

function Menu({ name }: { name: string }): ReactElement {
  const inMembers = useVisit().request.url.startsWith(link('/members'));
  return (
    <>
      <nav aria-label="Sections" className="tabs">
        <a accessKey="q" aria-current={!inMembers} href={link('')}>
          Queue
        </a>
        <a accessKey="m" aria-current={inMembers} href={link('/members')}>
          Members
        </a>
      </nav>
      <Form action={link('/sign-out')}>
        <small>{name}</small>
        <button className="plain">Sign out</button>
      </Form>
    </>
  );
}

/** Names the page's access keys. */
export function Keys({ of }: { of: Record<string, false | string> }): ReactElement {
  const offered = Object.entries({ ...of, Q: 'Queue', M: 'Members' }).filter(([, does]) => does);
  return (
    <p className="keys">
      {offered.map(([key, does]) => (
        <span key={key}>
          <kbd>{key}</kbd> {does}
        </span>
      ))}
      <span>with Alt (Alt + Shift in Firefox, Control + Option on a Mac)</span>
    </p>
  );
}
