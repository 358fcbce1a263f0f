import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { Tone } from '@/assets/theme';

import { StyleSheet } from 'react-native';

import { radius, space } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';

import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';

interface Props {
  icon?: LucideIcon;
  label: string;
  /** For a pill that can be tapped. */
  roomy?: boolean;
  tone?: Tone;
}

export function Pill({ icon, label, roomy, tone = 'quiet' }: Props): ReactElement {
  const { colors, tint } = useTheme();
  // The duress red is too dark to read as text on navy, so that pill is filled.
  const [ink, surface] =
    tone === 'duress'
      ? (['onFill', { backgroundColor: colors.duress, borderColor: colors.duress }] as const)
      : [tone, tint(tone)];
  return (
    <Row gap="xs" style={[styles.pill, roomy && styles.roomy, surface]}>
      {icon && <Icon icon={icon} size={13} tone={ink} />}
      <Text tone={ink} variant="label">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: radius.card,
    borderWidth: 1,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
  },
  roomy: { borderRadius: radius.round, paddingHorizontal: space.md, paddingVertical: space.sm },
});
