import type { Subject } from '@cordon/contract/notifications/notification';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { MINUTE } from '@cordon/contract/time';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CheckCheck from 'lucide-react-native/icons/check-check';
import IdCard from 'lucide-react-native/icons/id-card';
import Inbox from 'lucide-react-native/icons/inbox';
import Radar from 'lucide-react-native/icons/radar';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';

import { Card, Column, IconButton, IconDisc, Row, Text } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { ListPage } from '@/components/templates';
import { useBellCount, useMarkRead, useNotifications } from '@/hooks/notifications';
import { useOpenSubject } from '@/hooks/notifications/useOpenSubject';
import { useNow } from '@/hooks/useNow';
import { formatAge } from '@/wording/figures';

const ICONS: Partial<Record<Subject['type'], LucideIcon>> = {
  account: UserCheck,
  credentials: IdCard,
  deployment: Radar,
  job: Briefcase,
  offers: Inbox,
  payments: Banknote,
  team: Users,
};

export function NotificationsScreen(): ReactElement {
  const now = useNow(MINUTE);
  const markRead = useMarkRead();
  const openSubject = useOpenSubject();
  return (
    <ListPage
      action={
        <IconButton
          disabled={useBellCount() === 0}
          icon={CheckCheck}
          label="Mark all as read"
          onPress={() => markRead.mutate({})}
        />
      }
      empty={
        <EmptyState
          hint="Offers, team changes and review decisions arrive here."
          icon={Bell}
          title="No notifications yet"
        />
      }
      query={useNotifications()}
      renderItem={({ body, createdAt, id, readAt, subject, title }) => (
        <Card
          onPress={() => {
            markRead.mutate({ id });
            openSubject(subject);
          }}
        >
          <Row align="flex-start" gap="md">
            <IconDisc icon={ICONS[subject.type] ?? Bell} tone={readAt ? 'quiet' : 'link'} />
            <Column gap="xs" grow>
              <Text variant="strong">{title}</Text>
              <Text variant="caption">{body}</Text>
              <Text tone={readAt ? 'quiet' : 'link'} variant="label">
                {readAt ? '' : 'New · '}
                {formatAge(createdAt, now)}
              </Text>
            </Column>
          </Row>
        </Card>
      )}
      title="Notifications"
    />
  );
}
