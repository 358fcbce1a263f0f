import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '@/assets/theme';

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, Icon, Row, Text, Touchable } from '@/components/atoms';

interface Props {
  icon?: LucideIcon;
  /** In place of the icon: an avatar, a disc or a ring. */
  leading?: ReactNode;
  onPress?(): void;
  subtitle?: string;
  title: string;
  tone?: Tone;
  /** A pill or a figure. With large text it drops under the title. */
  trailing?: ReactNode;
}

export function ListRow({
  icon,
  leading,
  onPress,
  subtitle,
  title,
  tone,
  trailing,
}: Props): ReactElement {
  const enlarged = useWindowDimensions().fontScale > 1.3;
  const content = (
    <Row gap="md">
      {icon ? <Icon icon={icon} tone={tone} /> : leading}
      <Row grow wrap>
        <Column gap="none" style={[styles.words, { flexBasis: enlarged ? '100%' : '52%' }]}>
          <Text tone={tone} variant="heading">
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </Column>
        {trailing}
      </Row>
      {onPress && <Icon icon={ChevronRight} tone="quiet" />}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({ words: { flexGrow: 1 } });
