import type { Alert } from '@cordon/contract/duress/alert';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { Tone } from '@/assets/theme';

import { elapsed } from '@cordon/contract/time';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Send from 'lucide-react-native/icons/send';
import { StyleSheet } from 'react-native';

import { space } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';
import { Button, Column, Row } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import { useMarkFalseAlarm } from '@/hooks/alerts';
import { useQueued } from '@/hooks/useQueued';
import { receiptsOf } from '@/wording/alerts';

import { EmergencyCall } from '../EmergencyCall';
import { QueuedItem } from '../QueuedItem';

interface Props {
  /** The member's own that the server holds unresolved. */
  alerts: Alert[];
}

/** Which is true of the member's alert: not sent yet, delivered, or acknowledged and by whom. */
export function OwnAlert({ alerts }: Props): null | ReactElement {
  const { colors } = useTheme();
  const falseAlarm = useMarkFalseAlarm();
  const unsent = useQueued(['alert']).filter(({ id }) => alerts.every((alert) => alert.id !== id));
  const waiting = unsent.some(({ refusal }) => !refusal);
  // What became of an earlier alert says nothing of the one just raised.
  const [alert = alerts[0]] = alerts
    .filter(({ kind }) => kind === 'duress')
    .sort((a, b) => elapsed(a.at, b.at));
  if (!alert && unsent.length === 0) {
    return null;
  }
  return (
    <Column
      aria-live="assertive"
      gap="sm"
      style={[styles.strip, { backgroundColor: colors.card, borderColor: colors.duress }]}
    >
      {waiting && (
        <ListRow
          icon={CloudOff}
          subtitle="Saved on this phone. Trying again every 10 seconds."
          title="Alert not sent yet"
          tone="warning"
        />
      )}
      {!waiting && alert && <ListRow {...stateOf(alert)} />}
      {unsent.map((item) => item.refusal && <QueuedItem item={item} key={item.id} />)}
      <Row align="flex-start" wrap>
        <Column style={styles.call}>
          <EmergencyCall />
        </Column>
        {!waiting && alert && !alert.falseAlarmAt && (
          <Button
            busy={falseAlarm.isPending}
            grow
            label="False alarm"
            onPress={() => falseAlarm.mutate(alert.id)}
            variant="outline"
          />
        )}
      </Row>
    </Column>
  );
}

function stateOf(alert: Alert): { icon: LucideIcon; subtitle: string; title: string; tone?: Tone } {
  const subtitle = alert.falseAlarmAt
    ? 'Marked as a false alarm. An operator will close it.'
    : receiptsOf(alert);
  return alert.ackByName
    ? { icon: CheckCheck, subtitle, title: `Acknowledged by ${alert.ackByName}`, tone: 'good' }
    : {
        icon: Send,
        subtitle,
        title: alert.kind === 'duress' ? 'Alert delivered' : 'You missed a welfare check',
      };
}

const styles = StyleSheet.create({
  call: { flexGrow: 1, maxWidth: '100%', minWidth: '45%' },
  strip: { borderBottomWidth: 3, paddingHorizontal: space.lg, paddingVertical: space.md },
});
