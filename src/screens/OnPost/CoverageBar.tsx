import type { OnPost, Presence, Stretch } from '@cordon/contract/audit/coverage';
import type { Instant } from '@cordon/contract/time';
import type { ReactElement } from 'react';
import type { Tone } from '@/assets/theme';

import { coverageTotals } from '@cordon/contract/audit/coverage';
import { elapsed } from '@cordon/contract/time';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';
import { Column, Text } from '@/components/atoms';

export const presenceTones: Record<Presence, Tone> = {
  awaited: 'warning',
  away: 'warning',
  empty: 'bad',
  finished: 'quiet',
  on_post: 'good',
};

interface Props {
  moment: OnPost;
  stretches: Stretch[];
}

/** The whole shift, with a mark at the chosen moment. */
export function CoverageBar({ moment: { at, endAt, startAt }, stretches }: Props): ReactElement {
  const { colors } = useTheme();
  const share = (from: Instant, to: Instant): `${number}%` =>
    `${(100 * elapsed(from, to)) / elapsed(startAt, endAt)}%`;
  return (
    <Column gap="xs">
      <View aria-hidden style={styles.frame}>
        <View style={[styles.bar, { backgroundColor: colors.line }]}>
          {stretches.map(({ from, presence, to }) => (
            <View
              key={from}
              style={{ backgroundColor: colors[presenceTones[presence]], width: share(from, to) }}
            />
          ))}
        </View>
        {startAt <= at && at <= endAt && (
          <View style={[styles.mark, { backgroundColor: colors.text, left: share(startAt, at) }]} />
        )}
      </View>
      <Text variant="caption">{coverageTotals(stretches)}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.round, flexDirection: 'row', height: 8, overflow: 'hidden' },
  frame: { paddingVertical: 5 },
  mark: {
    borderRadius: radius.round,
    bottom: 0,
    marginLeft: -1.5,
    position: 'absolute',
    top: 0,
    width: 3,
  },
});
