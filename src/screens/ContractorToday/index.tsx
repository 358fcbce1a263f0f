import type { Job } from '@cordon/contract/jobs/job';
import type { ReactElement } from 'react';

import { elapsed, MINUTE } from '@cordon/contract/time';
import { counted, formatDuration } from '@cordon/contract/wording';
import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flame from 'lucide-react-native/icons/flame';
import Inbox from 'lucide-react-native/icons/inbox';
import Search from 'lucide-react-native/icons/search';

import { Avatar, Card, IconDisc, Pill } from '@/components/atoms';
import { LinkCard, ListRow } from '@/components/molecules';
import {
  CredentialsCard,
  EarningsStats,
  FieldModeNotice,
  NotificationBell,
  NotificationPrompt,
  PlaceCard,
  QueuedItems,
} from '@/components/organisms';
import { QueryPage } from '@/components/templates';
import { useBriefing } from '@/hooks/briefings';
import { useJob } from '@/hooks/jobs';
import { groupOffers, useOffers, usePlaces } from '@/hooks/marketplace';
import { useMember } from '@/hooks/useMember';
import { useNow } from '@/hooks/useNow';

export function ContractorTodayScreen(): ReactElement {
  const { navigate } = useNavigation();
  const { completedDeployments, name, region } = useMember();
  return (
    <QueryPage action={<NotificationBell />} query={usePlaces()} title="Today">
      {(places) => (
        <>
          <Card>
            <ListRow
              leading={<Avatar name={name} size={48} />}
              subtitle={`${region}\n${counted(completedDeployments, 'deployment')}`}
              title={name}
              trailing={<Pill icon={BadgeCheck} label="Verified" tone="good" />}
            />
          </Card>
          <NextPlace places={places} />
          <QueuedItems />
          <NotificationPrompt />
          <WaitingOffers />
          <CredentialsCard />
          <LinkCard
            leading={<IconDisc icon={CalendarDays} />}
            onPress={() => navigate('MyWork')}
            subtitle={`${counted(places.length, 'upcoming place')}, and your applications`}
            title="My work"
          />
          <EarningsStats onPress={() => navigate('Payments')} />
        </>
      )}
    </QueryPage>
  );
}

function NextPlace({ places }: { places: Job[] }): ReactElement {
  const { navigate } = useNavigation();
  const now = useNow(MINUTE);
  // A shift that is over but not yet completed must not hide the one that comes next.
  const job = places.find(({ endAt }) => endAt > now) ?? places[0];
  return job?.ownAssignment ? (
    <>
      <FieldModeNotice exceptFor={job.id} />
      <PlaceCard job={job} place={job.ownAssignment} />
      {job.address !== null && <ReadyOffline jobId={job.id} />}
    </>
  ) : (
    <>
      <FieldModeNotice />
      <LinkCard
        leading={<IconDisc icon={Search} />}
        onPress={() => navigate('Tabs', { screen: 'Jobs' })}
        subtitle="Browse the jobs that you qualify for"
        title="Nothing booked yet"
      />
    </>
  );
}

/** Saves what field mode needs, in case there is no signal on site. */
function ReadyOffline({ jobId }: { jobId: string }): null {
  useJob(jobId);
  useBriefing(jobId);
  return null;
}

function WaitingOffers(): null | ReactElement {
  const { navigate } = useNavigation();
  const now = useNow();
  const offers = useOffers().data ?? [];
  const hot = offers.some(({ job }) => job.type === 'hot');
  return offers[0] ? (
    <LinkCard
      leading={<IconDisc icon={hot ? Flame : Inbox} tone={hot ? 'bad' : 'link'} />}
      onPress={() => navigate('Tabs', { screen: 'Offers' })}
      subtitle={`The first closes in ${formatDuration(elapsed(now, offers[0].offerExpiresAt))}`}
      title={`${counted(groupOffers(offers).length, 'offer')} waiting`}
    />
  ) : null;
}
