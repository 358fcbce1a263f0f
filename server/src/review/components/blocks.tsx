import type { MemberStatus } from '@cordon/contract/accounts/member';
import type { CredentialStatus } from '@cordon/contract/credentials/credential';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { link } from '../links';
import { Icon } from './Icon';
import { STATUS_NAMES } from './names';

type Tone = 'bad' | 'good' | 'warning';
type Status = CredentialStatus | MemberStatus;

const STATUS_TONES: Record<Status, Tone> = {
  active: 'good',
  expired: 'bad',
  pending_review: 'warning',
  rejected: 'bad',
  submitted: 'warning',
  suspended: 'bad',
  verified: 'good',
};

export function StatusPill({ status }: { status: Status }): ReactElement {
  return <span className={`pill ${STATUS_TONES[status]}`}>{STATUS_NAMES[status]}</span>;
}

export function Card({ children, title }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <section className="card stack">
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Banner({ children, tone }: PropsWithChildren<{ tone: Tone }>): ReactElement {
  return (
    <div
      className={`banner ${tone}`}
      role={{ bad: 'alert', good: 'status', warning: 'note' }[tone]}
    >
      <Icon name={tone} />
      <div>{children}</div>
    </div>
  );
}

/** Labels and their values. One without a value is left out. */
export function Facts({ of }: { of: Record<string, ReactNode> }): ReactElement {
  const known = Object.entries(of).filter(([, value]) => value);
  return (
    <dl>
      {known.map(([label, value]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}

export function MemberLink({ to }: { to: { id: string; name: string } }): ReactElement {
  return <a href={link(`/members/${to.id}`)}>{to.name}</a>;
}
