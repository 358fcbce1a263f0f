import type { Job } from '@cordon/contract/jobs/job';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Radar from 'lucide-react-native/icons/radar';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { Button } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { PermissionPrimer } from '@/components/organisms';
import { Loaded, Page } from '@/components/templates';
import { useFieldModeOpen } from '@/hooks/field';
import { useJob } from '@/hooks/jobs';
import { usePermission } from '@/hooks/usePermission';
import { useStored } from '@/hooks/useRuntime';
import { fieldModeEntered } from '@/store/fieldMode';

import { OnPost } from './OnPost';

export function FieldModeScreen({ route }: ScreenProps<'FieldMode'>): ReactElement {
  return (
    <Loaded query={useJob(route.params.jobId)} title="Field mode">
      {(job) => <Entrance job={job} key={job.id} />}
    </Loaded>
  );
}

function Entrance({ job }: { job: Job }): ReactElement {
  const { navigate } = useNavigation();
  const dispatch = useDispatch();
  const location = usePermission('location');
  const [withoutLocation, setWithoutLocation] = useState(false);
  const jobInField = useStored(({ fieldMode }) => fieldMode.jobId);
  // A tapped notification must not quietly move the duress button to another job's team.
  const [arrivedFree] = useState(jobInField === null);
  const entered = jobInField === job.id;
  const place = job.ownAssignment;
  const mayEnter = useFieldModeOpen(job);

  useEffect(() => {
    if (mayEnter && arrivedFree) {
      dispatch(fieldModeEntered(job.id));
    }
  }, [arrivedFree, dispatch, job.id, mayEnter]);

  if (!place || !(entered || mayEnter)) {
    return (
      <Page title={job.title}>
        <EmptyState
          hint="It is for whoever holds a seat on a confirmed job, from when check-in opens until they check out."
          icon={Radar}
          title="Field mode is not open for you"
        >
          <Button
            label="See the job"
            onPress={() => navigate('JobDetail', { jobId: job.id })}
            variant="outline"
          />
        </EmptyState>
      </Page>
    );
  }
  if (jobInField && !entered) {
    return (
      <Page title={job.title}>
        <EmptyState
          hint="Your location and duress alerts go to that job’s team until you switch."
          icon={Radar}
          title="Field mode is on for another job"
        >
          <Button label="Switch to this job" onPress={() => dispatch(fieldModeEntered(job.id))} />
        </EmptyState>
      </Page>
    );
  }
  if (location.state === 'askable' && !withoutLocation) {
    return (
      <Page title={job.title}>
        <PermissionPrimer
          icon={MapPin}
          onSkip={() => setWithoutLocation(true)}
          permission={location}
          reason="While the job is live and you are in field mode, your team and the firm see where you are every 30 seconds, with the phone locked too. It stops when you leave or check out."
          skipLabel="Go on without location"
          title="Let your team find you"
        />
      </Page>
    );
  }
  return <OnPost job={job} location={location} place={place} />;
}
