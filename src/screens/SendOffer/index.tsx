import type { Job, Role } from '@cordon/contract/jobs/job';
import type { Profile } from '@cordon/contract/marketplace/profile';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import { judgeEligibility } from '@cordon/contract/staffing/eligibility';
import { counted } from '@cordon/contract/wording';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useState } from 'react';

import { Button, Card, Divider } from '@/components/atoms';
import { EmptyState, Fact, ListRow, Rate, Segments } from '@/components/molecules';
import { JobFacts, PickButtons } from '@/components/organisms';
import { ListPage, Loaded } from '@/components/templates';
import { useDeployments } from '@/hooks/jobs';
import { useProfile } from '@/hooks/marketplace';

export function SendOfferScreen({ navigation, route }: ScreenProps<'SendOffer'>): ReactElement {
  const [stage, setStage] = useState<'confirmed' | 'hiring'>('hiring');
  const jobs = useDeployments(stage);
  return (
    <Loaded query={useProfile(route.params.memberId)} title="Send offer">
      {(profile) => (
        <ListPage
          empty={
            <EmptyState
              hint="An offer is for a role in one of your published jobs."
              icon={Briefcase}
              title="No jobs here"
            >
              <Button label="Post a job" onPress={() => navigation.navigate('PostJob')} />
            </EmptyState>
          }
          header={
            <Segments
              labels={{ hiring: 'Hiring', confirmed: 'Confirmed' }}
              onChange={setStage}
              value={stage}
            />
          }
          query={jobs}
          renderItem={(job) => (
            <Card>
              <ListRow title={job.title} />
              <JobFacts job={job} />
              {job.roles.map((role) => (
                <RoleChoice job={job} key={role.id} profile={profile} role={role} />
              ))}
            </Card>
          )}
          title={`Offer for ${profile.name}`}
        />
      )}
    </Loaded>
  );
}

function RoleChoice({
  job,
  profile,
  role,
}: {
  job: Job;
  profile: Profile;
  role: Role;
}): ReactElement {
  const { message } = judgeEligibility(profile.credentials, role.requiredTypes, job);
  return (
    <>
      <Divider />
      <ListRow
        subtitle={`${counted(role.seatsLeft, 'seat')} open`}
        title={role.name}
        trailing={<Rate cents={[role.rateCents]} />}
      />
      {message ? (
        <Fact icon={CircleX} text={message} tone="bad" />
      ) : (
        <PickButtons job={job} kinds={['backup', 'primary']} memberId={profile.id} role={role} />
      )}
    </>
  );
}
