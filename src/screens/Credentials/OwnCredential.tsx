import type { Credential } from '@cordon/contract/credentials/credential';
import type { ReactElement } from 'react';

import { credentialName } from '@cordon/contract/credentials/expiry';
import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Row, Text } from '@/components/atoms';
import { Fact } from '@/components/molecules';
import { CredentialRow, ServerPhoto, Sheet } from '@/components/organisms';

interface Props {
  credential: Credential;
  expiring: boolean;
  replaced: boolean;
}

export function OwnCredential({ credential, expiring, replaced }: Props): ReactElement {
  const { navigate } = useNavigation();
  const [showingPhoto, setShowingPhoto] = useState(false);
  const { authority, docUrl, id, rejectionReason, status } = credential;
  const needsAnother = !replaced && (expiring || status === 'expired' || status === 'rejected');
  return (
    <Card gap="md">
      <CredentialRow credential={credential} expiring={expiring} />
      <Fact icon={Landmark} text={authority} />
      {rejectionReason ? <Fact icon={CircleAlert} text={rejectionReason} tone="bad" /> : null}
      <Row wrap>
        <Button grow label="View photo" onPress={() => setShowingPhoto(true)} variant="outline" />
        {needsAnother && (
          <Button
            grow
            label={status === 'rejected' ? 'Send again' : 'Renew'}
            onPress={() => navigate('CredentialEditor', { fromId: id })}
          />
        )}
      </Row>
      {showingPhoto && (
        <Sheet onClose={() => setShowingPhoto(false)} title={credentialName(credential)}>
          <ServerPhoto
            contentFit="contain"
            label="Document photo"
            path={docUrl}
            style={styles.photo}
          />
          <Text variant="caption">Only you and the reviewers can see this photo.</Text>
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { height: 320 } });
