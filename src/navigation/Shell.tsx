import type { ComponentType, ReactElement } from 'react';

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { KeyboardAvoidingView, StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { themes } from '@/assets/theme';
import { ThemeContext, useTheme } from '@/assets/theme/useTheme';
import { Pinned } from '@/components/atoms';
import { AlertBanners, Flash, OfflineBanner } from '@/components/organisms';
import { useMe } from '@/hooks/signIn';
import { MemberContext } from '@/hooks/useMember';
import { useStored } from '@/hooks/useRuntime';

import { Arrivals } from './Arrivals';
import { containCrash } from './containCrash';
import { screensFor } from './screensFor';

const Stack = createNativeStackNavigator();

/** What surrounds every screen: the theme, the safe area and room for the keyboard. */
export function Shell(): ReactElement {
  const appearance = useStored(({ preferences }) => preferences.appearance);
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = themes[appearance === 'system' ? system : appearance];
  return (
    <ThemeContext value={theme}>
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: theme.colors.page }]}>
        <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
        <SafeAreaProvider>
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
              <Screens />
            </SafeAreaView>
          </KeyboardAvoidingView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}

function Screens(): ReactElement {
  const { colors, dark } = useTheme();
  const account = useStored((state) => state.account.current);
  const member = account?.member ?? null;
  useMe();
  return (
    <MemberContext value={member}>
      <NavigationContainer
        documentTitle={{ enabled: false }}
        // Another person or standing starts afresh, with no screen or sheet left from the last.
        key={[account?.email, member?.role, member?.status].join('/')}
        theme={{ ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page }, dark }}
      >
        <Pinned>
          <OfflineBanner />
          {member && <AlertBanners />}
        </Pinned>
        {member && <Arrivals />}
        <View style={styles.fill}>
          <BottomSheetModalProvider>
            <Stack.Navigator screenLayout={containCrash} screenOptions={{ headerShown: false }}>
              {Object.entries(screensFor(account)).map(([name, screen]) => (
                <Stack.Screen component={screen as ComponentType} key={name} name={name} />
              ))}
            </Stack.Navigator>
          </BottomSheetModalProvider>
          <Flash />
        </View>
      </NavigationContainer>
    </MemberContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
