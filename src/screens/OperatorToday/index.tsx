import type { Concern } from '@cordon/contract/jobs/calls';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { Tone } from '@/assets/theme';

import { useNavigation } from '@react-navigation/native';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import IdCard from 'lucide-react-native/icons/id-card';
import Plus from 'lucide-react-native/icons/plus';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserMinus from 'lucide-react-native/icons/user-minus';

import { Button, Card, IconDisc, Text } from '@/components/atoms';
import { Banner, ListRow, Section } from '@/components/molecules';
import {
  DeploymentCard,
  EarningsStats,
  NotificationBell,
  NotificationPrompt,
  QueuedItems,
} from '@/components/organisms';
import { QueryPage } from '@/components/templates';
import { useConcerns, useDeployments } from '@/hooks/jobs';
import { useSocketEvent } from '@/hooks/useSocketEvent';

const NEXT_SHOWN = 3;

type Look = [
  icon: LucideIcon,
  tone: Tone,
  opens: 'CompleteJob' | 'Console' | 'FundJob' | 'TeamBuilder',
  title: string,
];

function lookOf({ about, kind }: Concern): Look {
  const looks: Record<Concern['kind'], Look> = {
    alert: [Siren, 'bad', 'Console', `Alert from ${about}`],
    complete: [CircleCheckBig, 'good', 'CompleteJob', 'Ready to complete'],
    confirm: [CreditCard, 'good', 'FundJob', 'Ready to confirm'],
    gap: [TriangleAlert, 'bad', 'TeamBuilder', `Gap in ${about}`],
    late: [ClockAlert, 'warning', 'Console', `${about} has not checked in`],
    license: [IdCard, 'warning', 'Console', `${about}’s license expires soon`],
    no_backup: [UserMinus, 'warning', 'TeamBuilder', `${about} has no backup`],
  };
  return looks[kind];
}

export function OperatorTodayScreen(): ReactElement {
  const { navigate } = useNavigation();
  const query = useConcerns();
  const confirmed = useDeployments('confirmed').data ?? [];
  useSocketEvent('duress:new', () => void query.refetch());

  return (
    <QueryPage action={<NotificationBell />} query={query} title="Today">
      {({ concerns }) => (
        <>
          {concerns.length === 0 ? (
            <Banner
              text="No alerts, gaps or late check-ins."
              title="Nothing needs you now"
              tone="good"
            />
          ) : (
            <Card>
              <Text variant="overline">Needs you now</Text>
              {concerns.map((concern, index) => {
                const [icon, tone, opens, title] = lookOf(concern);
                return (
                  <ListRow
                    key={index}
                    leading={<IconDisc icon={icon} tone={tone} />}
                    onPress={() => navigate(opens, { jobId: concern.jobId })}
                    subtitle={concern.jobTitle}
                    title={title}
                  />
                );
              })}
            </Card>
          )}
          <QueuedItems />
          <NotificationPrompt />
          <Button icon={Plus} label="Post a job" onPress={() => navigate('PostJob')} />
          {confirmed.length > 0 && (
            <Section title="Live and next">
              {confirmed.slice(0, NEXT_SHOWN).map((job) => (
                <DeploymentCard
                  job={job}
                  key={job.id}
                  onPress={() => navigate('Console', { jobId: job.id })}
                />
              ))}
            </Section>
          )}
          <EarningsStats onPress={() => navigate('Payments')} />
        </>
      )}
    </QueryPage>
  );
}
