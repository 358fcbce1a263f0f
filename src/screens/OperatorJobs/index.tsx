import type { Stage } from '@cordon/contract/jobs/calls';
import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { IconButton } from '@/components/atoms';
import { EmptyState, Segments } from '@/components/molecules';
import { DeploymentCard } from '@/components/organisms';
import { ListPage } from '@/components/templates';
import { useDeployments } from '@/hooks/jobs';

const STAGES: Record<Stage, string> = {
  hiring: 'Hiring',
  confirmed: 'Confirmed',
  draft: 'Drafts',
  past: 'Past',
};

const HINTS: Record<Stage, string> = {
  confirmed: 'A job moves here once its team is confirmed and funded.',
  draft: 'A draft is seen only by your firm’s operators.',
  hiring: 'Post a job, and the best matches get an offer at once.',
  past: 'Completed and cancelled jobs are kept here.',
};

export function OperatorJobsScreen(): ReactElement {
  const { navigate } = useNavigation();
  const [stage, setStage] = useState<Stage>('hiring');
  return (
    <ListPage
      action={<IconButton icon={Plus} label="Post a job" onPress={() => navigate('PostJob')} />}
      empty={<EmptyState hint={HINTS[stage]} icon={Briefcase} title="No jobs here" />}
      header={<Segments labels={STAGES} onChange={setStage} value={stage} />}
      query={useDeployments(stage)}
      renderItem={(job) => (
        <DeploymentCard job={job} onPress={() => navigate('JobDetail', { jobId: job.id })} />
      )}
      title="Jobs"
    />
  );
}
