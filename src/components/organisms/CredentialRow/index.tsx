import type { CredentialStatus } from '@cordon/contract/credentials/credential';
import type { Profile } from '@cordon/contract/marketplace/profile';
import type { ReactElement } from 'react';
import type { Tone } from '@/assets/theme';

import { credentialName } from '@cordon/contract/credentials/expiry';
import { formatCalendarDate } from '@cordon/contract/wording';

import { Pill } from '@/components/atoms';
import { ListRow } from '@/components/molecules';

const LOOKS: Record<'expiring' | CredentialStatus, { label: string; tone: Tone }> = {
  expired: { label: 'Expired', tone: 'bad' },
  expiring: { label: 'Expiring', tone: 'warning' },
  rejected: { label: 'Rejected', tone: 'bad' },
  submitted: { label: 'In review', tone: 'link' },
  verified: { label: 'Verified', tone: 'good' },
};

interface Props {
  credential: Profile['credentials'][number];
  expiring?: boolean;
}

export function CredentialRow({ credential, expiring }: Props): ReactElement {
  const { expiresAt, jurisdiction, number, status } = credential;
  return (
    <ListRow
      subtitle={[jurisdiction, number, `until ${formatCalendarDate(expiresAt)}`]
        .filter(Boolean)
        .join(' · ')}
      title={credentialName(credential)}
      trailing={<Pill {...LOOKS[expiring ? 'expiring' : status]} />}
    />
  );
}
