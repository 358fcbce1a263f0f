import type { DirectoryEntry } from '@cordon/contract/marketplace/profile';
import type { ReactElement, ReactNode } from 'react';

import { licenseNames } from '@cordon/contract/credentials/licenses';
import { counted, formatNumber } from '@cordon/contract/wording';
import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import Star from 'lucide-react-native/icons/star';

import { Avatar, Card, Pill, Row } from '@/components/atoms';
import { ListRow, Rate } from '@/components/molecules';

interface Props {
  /** Buttons. With any, only the top row opens the profile. */
  children?: ReactNode;
  person: DirectoryEntry;
}

export function PersonCard({ children, person }: Props): ReactElement {
  const { navigate } = useNavigation();
  const openProfile = (): void => navigate('MemberProfile', { memberId: person.id });
  const where =
    person.distanceKm === null ? person.region : `Within ${formatNumber(person.distanceKm)} km`;
  return (
    <Card gap="md" onPress={children ? undefined : openProfile}>
      <ListRow
        leading={<Avatar name={person.name} size={44} />}
        onPress={children ? openProfile : undefined}
        subtitle={`${where} · ${counted(person.completedDeployments, 'job')}`}
        title={person.name}
        trailing={<Rate cents={[person.hourlyRate]} />}
      />
      <Row wrap>
        {person.trusted && <Pill icon={Heart} label="Trusted" tone="link" />}
        {person.rating !== null && (
          <Pill icon={Star} label={person.rating.toFixed(1)} tone="warning" />
        )}
        {person.licenses.map((type) => (
          <Pill key={type} label={licenseNames[type]} />
        ))}
      </Row>
      {children}
    </Card>
  );
}
