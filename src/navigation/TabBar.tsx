import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { TabName } from './routes';

import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Radar from 'lucide-react-native/icons/radar';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { fonts, radius, space } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';
import { Count, Icon, nameWithCount, Text, Touchable } from '@/components/atoms';

const ICONS: Record<TabName, LucideIcon> = {
  Chat: MessageSquare,
  Deployments: Radar,
  Directory: Users,
  Jobs: Briefcase,
  Offers: Inbox,
  Profile: User,
  Today: House,
};

export function TabBar({
  descriptors,
  insets,
  navigation,
  state,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const share = 100 / state.routes.length;
  const offset = share * state.index;
  const slide = useAnimatedStyle(
    () => ({ left: withTiming<`${number}%`>(`${offset}%`, { duration: 220 }) }),
    [offset],
  );

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.page, borderColor: colors.line, paddingBottom: insets.bottom },
      ]}
    >
      <Animated.View style={[styles.slider, { width: `${share}%` }, slide]}>
        <View style={[styles.mark, { backgroundColor: colors.accent }]} />
      </Animated.View>
      {state.routes.map(({ key, name }, index) => {
        const tone = index === state.index ? 'link' : 'quiet';
        const count = Number(descriptors[key]?.options.tabBarBadge ?? 0);
        return (
          <Touchable
            aria-label={nameWithCount(name, count)}
            aria-selected={index === state.index}
            key={key}
            onPress={() => navigation.navigate(name)}
            role="tab"
            style={styles.tab}
          >
            <Text maxScale={1} numberOfLines={1} style={styles.name} tone={tone} variant="label">
              {name}
            </Text>
            <View>
              <Icon icon={ICONS[name as TabName]} size={24} tone={tone} />
              <Count value={count} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, flexDirection: 'row' },
  mark: { borderRadius: radius.round, height: 3, maxWidth: 64, width: '60%' },
  name: { fontFamily: fonts.medium },
  slider: { alignItems: 'center', position: 'absolute', top: 0 },
  tab: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'column-reverse',
    gap: space.xs,
    paddingBottom: space.sm,
    paddingTop: space.md,
  },
});
