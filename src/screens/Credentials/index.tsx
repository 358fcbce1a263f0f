import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import { expiringCredentials } from '@cordon/contract/credentials/expiry';
import { MINUTE } from '@cordon/contract/time';
import IdCard from 'lucide-react-native/icons/id-card';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { isReplaced } from '@/components/organisms';
import { QueryPage } from '@/components/templates';
import { useMe } from '@/hooks/signIn';
import { useNow } from '@/hooks/useNow';

import { OwnCredential } from './OwnCredential';

export function CredentialsScreen({ navigation }: ScreenProps<'Credentials'>): ReactElement {
  const now = useNow(MINUTE);
  return (
    <QueryPage
      footer={() => (
        <Button
          icon={Plus}
          label="Add a credential"
          onPress={() => navigation.navigate('CredentialEditor')}
        />
      )}
      query={useMe()}
      title="Credentials"
    >
      {({ credentials }) =>
        credentials.length === 0 ? (
          <EmptyState
            hint="Add each license that you hold. They decide which jobs you can take."
            icon={IdCard}
            title="No credentials yet"
          />
        ) : (
          credentials.map((credential) => (
            <OwnCredential
              credential={credential}
              expiring={expiringCredentials(credentials, now).includes(credential)}
              key={credential.id}
              replaced={isReplaced(credential, credentials)}
            />
          ))
        )
      }
    </QueryPage>
  );
}
