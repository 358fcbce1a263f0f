import type { Credential } from '@cordon/contract/credentials/credential';
import type { ReactElement } from 'react';

import {
  credentialName,
  expiringCredentials,
  expiryPhrase,
  renews,
} from '@cordon/contract/credentials/expiry';
import { MINUTE } from '@cordon/contract/time';
import { useNavigation } from '@react-navigation/native';

import { Ring, Text } from '@/components/atoms';
import { LinkCard } from '@/components/molecules';
import { useMe } from '@/hooks/signIn';
import { useNow } from '@/hooks/useNow';

export function CredentialsCard(): null | ReactElement {
  const { navigate } = useNavigation();
  const now = useNow(MINUTE);
  const all = useMe().data?.credentials;
  if (!all) {
    return null;
  }
  const current = all.filter((credential) => !isReplaced(credential, all));
  const expiring = expiringCredentials(all, now);
  const sound = current.filter(
    (credential) => credential.status === 'verified' && !expiring.includes(credential),
  );
  return (
    <LinkCard
      leading={
        <Ring
          fraction={sound.length / Math.max(1, current.length)}
          tone={sound.length === current.length ? 'good' : 'warning'}
        >
          <Text maxScale={1} variant="strong">
            {sound.length}/{current.length}
          </Text>
        </Ring>
      }
      onPress={() => navigate('Credentials')}
      subtitle={
        expiring[0]
          ? `${credentialName(expiring[0])} ${expiryPhrase(expiring[0].lapsesAt, now)}`
          : summaryOf(current)
      }
      title="Credentials"
    />
  );
}

/** Whether a later one has taken over, so that this one needs no attention. */
export function isReplaced(credential: Credential, all: Credential[]): boolean {
  const { status } = credential;
  const others = all.filter(
    (other) => other !== credential && ['submitted', 'verified'].includes(other.status),
  );
  return status === 'rejected' || status === 'expired'
    ? others.some((other) => credentialName(other) === credentialName(credential))
    : others.some((other) => other.status === 'verified' && renews(other, credential));
}

function summaryOf(current: Credential[]): string {
  const phrases = {
    rejected: 'was rejected',
    expired: 'has expired',
    submitted: 'is being reviewed',
  };
  for (const [status, phrase] of Object.entries(phrases)) {
    const credential = current.find((held) => held.status === status);
    if (credential) {
      return `${credentialName(credential)} ${phrase}`;
    }
  }
  return current.length > 0 ? 'All verified and in date' : 'Add your first license';
}
