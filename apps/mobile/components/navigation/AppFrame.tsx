import { PortalHost } from '@rn-primitives/portal';
import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineStrip } from '@/components/offline/OfflineStrip';
import { ConfirmDialog } from '@/components/ui/confirm';
import { useColors } from '@/lib/theme';

/** Keeps every screen clear of the status bar and the keyboard, and of a readable width. */
export function AppFrame({ children }: PropsWithChildren): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const { page } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: page }}>
      <StatusBar style="auto" />
      <ThemeProvider value={theme}>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View
            className="w-full max-w-[720px] flex-1 self-center"
            style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
          >
            <OfflineStrip />
            {children}
          </View>
        </KeyboardAvoidingView>
      </ThemeProvider>
      <ConfirmDialog />
      <PortalHost />
    </GestureHandlerRootView>
  );
}
