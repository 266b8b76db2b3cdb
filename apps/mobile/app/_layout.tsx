import '@/global.css';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { AppFrame } from '@/components/navigation/AppFrame';
import { PlainStack } from '@/components/navigation/PlainStack';
import { MemberQueryProvider } from '@/lib/api/MemberQueryProvider';
import { FONT_FILES } from '@/lib/theme/fonts';
import { restoreSignIn, useAccount } from '@/stores/auth';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

void SplashScreen.preventAutoHideAsync();

export default function AppRoot(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const { ready: signInRead, account } = useAccount();
  const ready = signInRead && (fontsLoaded || fontError !== null);

  useEffect(() => void restoreSignIn(), []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  if (!ready) return null;

  return (
    <MemberQueryProvider>
      <AppFrame>
        <PlainStack>
          <Stack.Protected guard={account?.hasProfile === true}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="(workout)" />
            <Stack.Screen name="(social)" />
          </Stack.Protected>
          <Stack.Protected guard={account?.hasProfile === false}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
          <Stack.Protected guard={account === null}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </PlainStack>
      </AppFrame>
    </MemberQueryProvider>
  );
}
