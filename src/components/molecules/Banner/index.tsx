import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { radius, space } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';
import { Column, Icon, Row, Text } from '@/components/atoms';

const ICONS = { bad: CircleAlert, good: ShieldCheck, link: Info, warning: TriangleAlert };

interface Props {
  /** Buttons, under the text. */
  children?: ReactNode;
  icon?: LucideIcon;
  text?: string;
  title: string;
  tone: keyof typeof ICONS;
}

export function Banner({ children, icon, text, title, tone }: Props): ReactElement {
  const { tint } = useTheme();
  return (
    <Column role={tone === 'bad' ? 'alert' : 'status'} style={[styles.banner, tint(tone)]}>
      <Row gap="md">
        <Icon icon={icon ?? ICONS[tone]} tone={tone} />
        <Column gap="none" grow>
          <Text tone={tone} variant="strong">
            {title}
          </Text>
          {text ? <Text variant="caption">{text}</Text> : null}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: radius.card,
    borderWidth: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
