import type { Job } from '@cordon/contract/jobs/job';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { LIVE_STATUSES } from '@cordon/contract/jobs/job';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Radar from 'lucide-react-native/icons/radar';
import ReceiptIcon from 'lucide-react-native/icons/receipt';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Star from 'lucide-react-native/icons/star';
import Users from 'lucide-react-native/icons/users';

import { Card } from '@/components/atoms';
import { ListRow, Section } from '@/components/molecules';
import { BriefingLink, TeamChatLink } from '@/components/organisms';

interface Props {
  job: Job;
}

export function Manage({ job: { confirmedAt, detailId, id: jobId, status } }: Props): ReactElement {
  const { navigate } = useNavigation();
  const live = LIVE_STATUSES.includes(status);
  const draft = status === 'draft';
  const active = status === 'active';
  const actions: [shown: unknown, icon: LucideIcon, title: string, open: () => void][] = [
    [live, Users, 'Build the team', () => navigate('TeamBuilder', { jobId })],
    [confirmedAt, Radar, 'Deployment console', () => navigate('Console', { jobId }, { pop: true })],
    [
      detailId,
      CalendarRange,
      'Roster of all shifts',
      () => detailId && navigate('Roster', { detailId }),
    ],
    [active, ClockPlus, 'Extend', () => navigate('ExtendJob', { jobId })],
    [active, CircleCheckBig, 'Complete and pay', () => navigate('CompleteJob', { jobId })],
    [status === 'completed', Star, 'Rate the team', () => navigate('History', { jobId })],
    [confirmedAt, ReceiptIcon, 'Receipt', () => navigate('Receipt', { jobId })],
    [!draft, ScrollText, 'Audit trail', () => navigate('AuditTrail', { jobId })],
    [
      live || draft,
      Pencil,
      draft ? 'Edit or publish' : 'Edit',
      () => navigate('PostJob', { editId: jobId }),
    ],
    [true, Copy, 'Duplicate', () => navigate('PostJob', { copyId: jobId })],
  ];
  return (
    <Section title="Manage">
      <Card gap="xs">
        {actions.map(([shown, icon, title, open]) =>
          shown ? <ListRow icon={icon} key={title} onPress={open} title={title} /> : null,
        )}
        {live && <BriefingLink jobId={jobId} />}
        {live && <TeamChatLink jobId={jobId} />}
        {(draft || live) && !active && (
          <ListRow
            icon={Ban}
            onPress={() => navigate('CancelJob', { jobId })}
            title="Cancel the job"
            tone="bad"
          />
        )}
      </Card>
    </Section>
  );
}
