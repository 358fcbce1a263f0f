import type { Listing } from '@cordon/contract/jobs/job';
import type { ReactElement } from 'react';

import { licenseNames } from '@cordon/contract/credentials/licenses';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Users from 'lucide-react-native/icons/users';

import { Card, Pill, Row } from '@/components/atoms';
import { Fact, ListRow, Rate } from '@/components/molecules';
import { JobFacts, JobTypePill } from '@/components/organisms';

interface Props {
  job: Listing;
}

export function ListingCard({ job }: Props): ReactElement {
  const { navigate } = useNavigation();
  const { roles } = job;
  const licenses = new Set(roles.flatMap(({ requiredTypes }) => requiredTypes));
  return (
    <Card onPress={() => navigate('JobDetail', { jobId: job.id })}>
      <ListRow
        subtitle={job.organizationName}
        title={job.title}
        trailing={<Rate cents={roles.map(({ rateCents }) => rateCents)} />}
      />
      <JobFacts job={job} />
      <Fact icon={Users} text={roles.map(({ count, name }) => `${count} × ${name}`).join(', ')} />
      <Row wrap>
        {job.type === 'hot' && <JobTypePill type="hot" />}
        {[...licenses].map((type) => (
          <Pill key={type} label={licenseNames[type]} />
        ))}
        {roles.some(({ eligibility }) => eligibility?.ok) && (
          <Pill icon={Check} label="You qualify" tone="good" />
        )}
      </Row>
    </Card>
  );
}
