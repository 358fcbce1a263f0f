import type { AuditEvent } from '@cordon/contract/audit/event';
import type { ReactElement } from 'react';

import { formatInZone } from '@cordon/contract/wording';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';
import { Column, IconDisc, Row, Text, Touchable } from '@/components/atoms';

import { eventLook } from './eventLook';

// Cordon's own answer to what the actor did, which it would mislead to put their name to.
const CONSEQUENCES = /^(assignment\.activated|job\.active|role\.)/;

interface Props {
  event: AuditEvent;
  next?: AuditEvent;
  onPress(): void;
  previous?: AuditEvent;
  timeZone: string;
}

/** A day's rows join into one card. A clock change starts a new one, under the zone's new name. */
export function EventRow({ event, next, onPress, previous, timeZone }: Props): ReactElement {
  const { colors } = useTheme();
  const { at, summary } = event;
  const [dayBefore, day, dayAfter] = [previous, event, next].map(
    (each) => each && formatInZone(each.at, timeZone, 'ccc, LLL d, yyyy · ZZZZ'),
  );
  const caption = captionOf(event);
  return (
    <>
      {day !== dayBefore && (
        <Text role="heading" style={styles.day} variant="overline">
          {day}
        </Text>
      )}
      <View
        style={[
          styles.card,
          { backgroundColor: colors.card, borderColor: colors.line },
          day !== dayBefore && styles.first,
          day !== dayAfter && styles.last,
        ]}
      >
        <Touchable accessibilityHint="Shows who was on post then" onPress={onPress}>
          <Row align="flex-start" style={styles.row} wrap>
            <Row>
              <Text style={styles.time} variant="caption">
                {formatInZone(at, timeZone, 'HH:mm')}
              </Text>
              <IconDisc {...eventLook(event)} size={32} />
            </Row>
            <Column gap="none" style={styles.words}>
              <Text variant="strong">{summary}</Text>
              {caption ? <Text variant="caption">{caption}</Text> : null}
            </Column>
          </Row>
        </Touchable>
      </View>
    </>
  );
}

function captionOf({ actorId, actorName, detail, summary, type }: AuditEvent): string {
  if (!actorId || CONSEQUENCES.test(type) || (summary + detail).includes(actorName)) {
    return detail;
  }
  return detail ? `${detail} · by ${actorName}` : `By ${actorName}`;
}

const styles = StyleSheet.create({
  card: { borderLeftWidth: 1, borderRightWidth: 1, paddingHorizontal: space.lg },
  day: { paddingBottom: space.sm },
  first: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderTopWidth: 1,
    paddingTop: space.sm,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    borderBottomWidth: 1,
    marginBottom: space.lg,
    paddingBottom: space.sm,
  },
  row: { paddingVertical: space.sm },
  time: { fontVariant: ['tabular-nums'], minWidth: 42 },
  // With large text the words drop under the time.
  words: { alignSelf: 'center', flexBasis: '60%', flexGrow: 1, paddingLeft: space.xs },
});
