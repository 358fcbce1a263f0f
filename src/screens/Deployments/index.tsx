import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import Radar from 'lucide-react-native/icons/radar';
import { useState } from 'react';

import { EmptyState, Segments } from '@/components/molecules';
import { DeploymentCard } from '@/components/organisms';
import { ListPage } from '@/components/templates';
import { useDeployments } from '@/hooks/jobs';

const STAGES = { confirmed: 'Current', hiring: 'Planned', past: 'Past' };

export function DeploymentsScreen(): ReactElement {
  const { navigate } = useNavigation();
  const [stage, setStage] = useState<keyof typeof STAGES>('confirmed');
  return (
    <ListPage
      empty={
        <EmptyState
          hint="Those that your security firm shares with you appear here."
          icon={Radar}
          title="No deployments here"
        />
      }
      header={<Segments labels={STAGES} onChange={setStage} value={stage} />}
      query={useDeployments(stage)}
      renderItem={(job) => (
        <DeploymentCard job={job} onPress={() => navigate('Console', { jobId: job.id })} />
      )}
      title="Deployments"
    />
  );
}
