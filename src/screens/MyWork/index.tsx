import type { OwnApplication } from '@cordon/contract/marketplace/applications';
import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';

import { Button, Card } from '@/components/atoms';
import { EmptyState, ListRow, Segments } from '@/components/molecules';
import { ApplicationPill, JobFacts, PlaceCard } from '@/components/organisms';
import { ListPage } from '@/components/templates';
import { useOwnApplications, useWithdrawApplication } from '@/hooks/applications';
import { usePlaces } from '@/hooks/marketplace';

const VIEWS = { places: 'Places', applications: 'Applications' };
const TITLE = 'My work';

export function MyWorkScreen(): ReactElement {
  const [view, setView] = useState<keyof typeof VIEWS>('places');
  const places = usePlaces();
  const applications = useOwnApplications();
  const header = <Segments labels={VIEWS} onChange={setView} value={view} />;
  return view === 'places' ? (
    <ListPage
      empty={
        <EmptyState
          hint="Seats and backup positions that you accept are listed here."
          icon={CalendarDays}
          title="Nothing booked"
        />
      }
      header={header}
      query={places}
      renderItem={(job) => (
        <>{job.ownAssignment && <PlaceCard job={job} place={job.ownAssignment} />}</>
      )}
      title={TITLE}
    />
  ) : (
    <ListPage
      empty={
        <EmptyState
          hint="Apply for a role from the Jobs tab."
          icon={FileText}
          title="No open applications"
        />
      }
      header={header}
      query={applications}
      renderItem={(application) => <ApplicationCard application={application} />}
      title={TITLE}
    />
  );
}

function ApplicationCard({
  application: { id, job, roleId, status },
}: {
  application: OwnApplication;
}): ReactElement {
  const { navigate } = useNavigation();
  const withdraw = useWithdrawApplication(job.id);
  return (
    <Card>
      <ListRow
        onPress={() => navigate('JobDetail', { jobId: job.id })}
        subtitle={job.roles.find((role) => role.id === roleId)?.name}
        title={job.title}
        trailing={<ApplicationPill status={status} />}
      />
      <JobFacts job={job} />
      {status !== 'rejected' && (
        <Button
          busy={withdraw.isPending}
          label="Withdraw application"
          onPress={() => withdraw.mutate(id)}
          variant="outline"
        />
      )}
    </Card>
  );
}
