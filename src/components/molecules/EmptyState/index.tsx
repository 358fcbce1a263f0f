import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '@/assets/theme';

import { StyleSheet } from 'react-native';

import { space } from '@/assets/theme';
import { Column, IconDisc, Text } from '@/components/atoms';

interface Props {
  /** What to do next, as buttons. */
  children?: ReactNode;
  hint: string;
  icon: LucideIcon;
  title: string;
  tone?: Tone;
}

export function EmptyState({ children, hint, icon, title, tone }: Props): ReactElement {
  return (
    <Column align="center" gap="lg" style={styles.frame}>
      <IconDisc icon={icon} size={64} tone={tone} />
      <Column gap="xs" style={styles.words}>
        <Text centered variant="title">
          {title}
        </Text>
        <Text centered tone="quiet">
          {hint}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: space.lg, paddingVertical: space.xxl + space.lg },
  words: { maxWidth: 360, width: '100%' },
});
