import type { Job } from '@cordon/contract/jobs/job';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import { holdsSeat } from '@cordon/contract/staffing/assignment';
import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Radar from 'lucide-react-native/icons/radar';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { Button } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { PermissionPrimer } from '@/components/organisms';
import { Loaded, Page } from '@/components/templates';
import { useJob } from '@/hooks/jobs';
import { usePermission } from '@/hooks/usePermission';
import { useStored } from '@/hooks/useRuntime';
import { fieldModeEntered } from '@/store/fieldMode';

import { OnPost } from './OnPost';

export function FieldModeScreen({ route }: ScreenProps<'FieldMode'>): ReactElement {
  return (
    <Loaded query={useJob(route.params.jobId)} title="Field mode">
      {(job) => <Entrance job={job} />}
    </Loaded>
  );
}

function Entrance({ job }: { job: Job }): ReactElement {
  const { navigate } = useNavigation();
  const dispatch = useDispatch();
  const location = usePermission('location');
  const [withoutLocation, setWithoutLocation] = useState(false);
  const entered = useStored(({ fieldMode }) => fieldMode.jobId === job.id);
  const place = job.ownAssignment;
  const mayEnter = job.confirmedAt !== null && place !== undefined && holdsSeat(place);

  useEffect(() => {
    if (mayEnter) {
      dispatch(fieldModeEntered(job.id));
    }
  }, [dispatch, job.id, mayEnter]);

  if (!place || !(entered || mayEnter)) {
    return (
      <Page title={job.title}>
        <EmptyState
          hint="It opens for whoever holds a seat on a confirmed job."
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
  return <OnPost job={job} located={location.state === 'granted'} place={place} />;
}
