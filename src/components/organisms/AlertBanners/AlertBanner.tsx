import type { Alert } from '@cordon/contract/duress/alert';
import type { ReactElement } from 'react';

import { alertNames } from '@cordon/contract/duress/alert';
import { counted } from '@cordon/contract/wording';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Siren from 'lucide-react-native/icons/siren';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { space } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';
import { Button, Column, Icon, Row, Text, Touchable } from '@/components/atoms';
import { useRespondToAlert } from '@/hooks/alerts';
import { useOpenSubject } from '@/hooks/notifications/useOpenSubject';
import { useMember } from '@/hooks/useMember';
import { useNow } from '@/hooks/useNow';
import { receiptsOf, whereaboutsOf } from '@/wording/alerts';
import { formatAge } from '@/wording/figures';

interface Props {
  alert: Alert;
  /** How many others wait behind this one. */
  more: number;
}

export function AlertBanner({ alert, more }: Props): ReactElement {
  const { colors } = useTheme();
  const { role } = useMember();
  const now = useNow();
  const openSubject = useOpenSubject();
  const respond = useRespondToAlert();
  const title = `${alertNames[alert.kind]}: ${alert.memberName}`;
  const lines = alert.ackByName
    ? [`Acknowledged by ${alert.ackByName}`]
    : [
        `${formatAge(alert.at, now)} · ${alert.jobTitle}`,
        whereaboutsOf(alert, now),
        receiptsOf(alert),
      ];
  const notes = [
    alert.falseAlarmAt && 'Marked as a false alarm',
    more > 0 && counted(more, 'more alert'),
  ];

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Column gap="sm" style={[styles.banner, { backgroundColor: colors.duress }]}>
      <Touchable
        aria-label={[title, ...lines].join('. ')}
        onPress={() => openSubject({ id: alert.jobId, type: 'deployment' })}
      >
        <Row gap="md">
          <Icon icon={Siren} size={26} tone="onFill" />
          <Column gap="none" grow>
            <Text numberOfLines={2} role="alert" tone="onFill" variant="heading">
              {title}
            </Text>
            <Text tone="onFill">{[...lines, ...notes].filter(Boolean).join('\n')}</Text>
          </Column>
          <Icon icon={ChevronRight} tone="onFill" />
        </Row>
      </Touchable>
      {role === 'operator' && alert.status === 'open' && (
        <Button
          busy={respond.isPending}
          label="Acknowledge"
          onPress={() => respond.mutate({ action: 'acknowledge', id: alert.id })}
          variant="onDuress"
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
