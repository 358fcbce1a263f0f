import type { Alert } from '@cordon/contract/duress/alert';
import type { ReactElement } from 'react';

import { STALE_FIX } from '@cordon/contract/field/limits';
import { elapsed, SECOND } from '@cordon/contract/time';
import { formatWait } from '@cordon/contract/wording';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';
import { Avatar, Ripple, Text } from '@/components/atoms';
import { usePosition } from '@/hooks/field';
import { useNow } from '@/hooks/useNow';
import { useDevice, useStored } from '@/hooks/useRuntime';
import { fixOf } from '@/wording/alerts';

const SIZE = 44;

interface Props {
  alert: Alert | undefined;
  jobId: string;
  memberId: string;
  name: string;
}

export function MemberMarker({ alert, jobId, memberId, name }: Props): null | ReactElement {
  const { Marker } = useDevice().maps;
  const { colors } = useTheme();
  const now = useNow(5 * SECOND);
  const ping = usePosition(jobId, memberId);
  const alertFix = alert && fixOf(alert);
  const fix = alertFix && (!ping || alertFix.at > ping.at) ? alertFix : ping;
  if (!fix) {
    return null;
  }
  const stale = elapsed(fix.at, now) > STALE_FIX;
  const signal = stale ? 'warning' : 'good';
  const note = alert ? 'Alert' : stale && formatWait(elapsed(fix.at, now));
  return (
    <Marker
      geo={fix}
      label={[name, alert && 'alert', stale && 'no signal'].filter(Boolean).join(', ')}
      raised={Boolean(alert)}
    >
      <View style={styles.marker}>
        {alert && <Ripple size={SIZE * 1.3} />}
        <Avatar name={name} ring={alert ? 'duress' : signal} size={SIZE} />
        {note && (
          <Text
            maxScale={1}
            numberOfLines={1}
            style={[styles.note, { backgroundColor: alert ? colors.duress : colors.card }]}
            tone={alert ? 'onFill' : signal}
            variant="label"
          >
            {note}
          </Text>
        )}
      </View>
    </Marker>
  );
}

export function OwnMarker(): null | ReactElement {
  const { Marker } = useDevice().maps;
  const { colors } = useTheme();
  const fix = useStored(({ whereabouts }) => whereabouts.fix);
  return fix ? (
    <Marker geo={fix} label="You" own raised>
      <View style={[styles.own, { backgroundColor: colors.button, borderColor: colors.onFill }]}>
        <Text maxScale={1} tone="onFill" variant="label">
          You
        </Text>
      </View>
    </Marker>
  ) : null;
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center', height: 2 * SIZE, justifyContent: 'center', width: 2 * SIZE },
  note: {
    borderRadius: radius.field,
    bottom: space.xs,
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    position: 'absolute',
  },
  own: {
    alignItems: 'center',
    borderRadius: radius.round,
    borderWidth: 2.5,
    height: SIZE,
    justifyContent: 'center',
    width: SIZE,
  },
});
