import type { ReactNode } from 'react';
import type { Duplicate } from '../cases/duplicatesOf';

import { credentialName } from '@cordon/contract/credentials/expiry';
import { counted } from '@cordon/contract/wording';

import { link } from '../links';
import { Banner } from './blocks';

export function Duplicates({ of }: { of: Duplicate[] }): ReactNode {
  return (
    of.length > 0 && (
      <Banner tone="warning">
        <strong>Another member has submitted this too</strong>
        <ul>
          {of.map((other) => (
            <li key={other.id}>
              Same {other.shared.join(' and ')} as{' '}
              <a href={link(`/credentials/${other.id}`)}>{other.memberName}</a> (
              {credentialName(other)}, {other.status})
            </li>
          ))}
        </ul>
      </Banner>
    )
  );
}

export function PlacesAtStake({ cause, count }: { cause: string; count: number }): ReactNode {
  return (
    count > 0 && (
      <Banner tone="warning">
        They hold a place on {counted(count, 'job')}. {cause} takes them off at once, and undoing it
        does not put them back.
      </Banner>
    )
  );
}
