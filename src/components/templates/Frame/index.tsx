import type { ReactElement, ReactNode } from 'react';

import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { READING_WIDTH, space } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';
import { Column, Divider, Pinned } from '@/components/atoms';
import { TitleBar } from '@/components/molecules';
import { FloatingAlarm } from '@/components/organisms/FloatingAlarm';

export interface FrameProps {
  /** The title bar's one slot. */
  action?: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** The screen shows the duress button itself. */
  hasOwnAlarm?: boolean;
  title: string;
}

/** A screen's title bar and footer, around content that does its own scrolling. */
export function Frame({
  action,
  children,
  footer,
  hasOwnAlarm,
  title,
}: { children: ReactNode } & FrameProps): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const navigation = useNavigation();
  const { key } = useRoute();
  const navigator = navigation.getState();
  const isTab = navigator?.type === 'tab';
  const isPushed = !isTab && navigator?.routes[0]?.key !== key;
  return (
    <View
      style={[styles.fill, { backgroundColor: colors.page, paddingBottom: isTab ? 0 : bottom }]}
    >
      <Pinned>
        <TitleBar action={action} onBack={isPushed ? navigation.goBack : undefined} title={title} />
      </Pinned>
      <View style={styles.fill}>
        {children}
        {!hasOwnAlarm && <FloatingAlarm />}
      </View>
      {footer ? (
        <>
          <Divider />
          <Column gap="sm" style={[pageColumn, styles.footer]}>
            <Pinned>{footer}</Pinned>
          </Column>
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    maxWidth: READING_WIDTH,
    paddingHorizontal: space.lg,
    width: '100%',
  },
  // The last line can scroll clear of the floating alarm button.
  ends: { paddingBottom: 96, paddingTop: space.md },
  fill: { flex: 1 },
  footer: { paddingVertical: space.md },
});

export const { column: pageColumn, ends: pageEnds } = styles;
