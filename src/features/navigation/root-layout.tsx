import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useConnectivityTracking } from '@/api/connectivity';
import { ToastProvider } from '@/components/toast';
import { SignedOutCleanup } from '@/features/account/signed-out-cleanup';
import { SessionProvider, useSessionState } from '@/features/session/session-provider';
import { i18n } from '@/i18n/i18n';
import { FONT_ASSETS } from '@/theme/typography';
import { useColors, useIsDark } from '@/theme/use-colors';

export function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { background } = useColors();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  useConnectivityTracking();

  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: background }]}>
      <I18nextProvider i18n={i18n}>
        <KeyboardProvider>
          <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
            <StatusBar style="auto" />
            <ToastProvider>
              <SessionProvider>
                <RootStack />
                <SignedOutCleanup />
              </SessionProvider>
            </ToastProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

function RootStack(): ReactElement {
  const { session } = useSessionState();

  useEffect(() => void SplashScreen.hideAsync(), []);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={session !== null}>
        <Stack.Screen name="(account)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={session === null}>
        <Stack.Screen name="sign-in/index" options={{ animation: 'fade' }} />
        <Stack.Screen name="sign-in/code" />
      </Stack.Protected>
    </Stack>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
