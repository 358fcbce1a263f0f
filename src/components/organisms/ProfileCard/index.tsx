import type { Member } from '@cordon/contract/accounts/member';
import type { ReactElement } from 'react';

import { formatRate } from '@cordon/contract/money';
import { formatNumber } from '@cordon/contract/wording';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { StyleSheet } from 'react-native';

import { Avatar, Card, Column, Divider, Pill, Row, Text } from '@/components/atoms';
import { ROLE_NAMES } from '@/wording/names';

interface Props {
  organizationName: null | string | undefined;
  person: Pick<
    Member,
    'completedDeployments' | 'hourlyRate' | 'name' | 'rating' | 'region' | 'role' | 'skills'
  >;
  verified: boolean;
}

export function ProfileCard({ organizationName, person, verified }: Props): ReactElement {
  const figures = {
    'Hourly rate': formatRate(person.hourlyRate),
    Deployments: formatNumber(person.completedDeployments),
    Rating: person.rating?.toFixed(1) ?? 'New',
  };
  return (
    <Card gap="md">
      <Column align="center" gap="sm">
        <Avatar name={person.name} size={80} />
        <Text centered variant="figure">
          {person.name}
        </Text>
        <Text centered variant="caption">
          {[ROLE_NAMES[person.role], organizationName, person.region].filter(Boolean).join(' · ')}
        </Text>
        {verified ? (
          <Pill icon={BadgeCheck} label="Verified" tone="good" />
        ) : (
          <Pill label="Not available" />
        )}
      </Column>
      {person.role === 'contractor' && (
        <>
          <Divider />
          <Row style={styles.spaced} wrap>
            {Object.entries(figures).map(([label, figure]) => (
              <Column align="center" gap="none" key={label}>
                <Text variant="title">{figure}</Text>
                <Text variant="caption">{label}</Text>
              </Column>
            ))}
          </Row>
        </>
      )}
      {person.skills.length > 0 && (
        <Row style={styles.centered} wrap>
          {person.skills.map((skill) => (
            <Pill key={skill} label={skill} tone="link" />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
  spaced: { justifyContent: 'space-around' },
});
