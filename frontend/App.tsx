import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from '@/components/ui/DialogHost';
import { iconFont } from '@/components/ui/Icon';
import { KeyboardProvider } from '@/components/ui/Keyboard';
import { OverlayHost } from '@/components/ui/Overlay';
import { ToastHost } from '@/components/ui/ToastHost';
import { queryClient } from '@/libs/api/queryClient';
import { MeContext } from '@/libs/hooks/useMe';
import { useStartup } from '@/libs/hooks/useStartup';
import { useSession } from '@/libs/stores/session';
import { Root } from '@/navigation/Root';
import { fontFiles } from '@/styles/fonts';

void preventAutoHideAsync();

export function App() {
  const [fontsLoaded, fontError] = useFonts({ ...iconFont, ...fontFiles });
  const started = useStartup();
  const user = useSession((session) => session.user);
  // A browser swaps the typeface in when it arrives, so only phones wait for it.
  const ready = started && (fontsLoaded || fontError !== null || Platform.OS === 'web');

  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <MeContext key={user?.id} value={user}>
            <StatusBar style="dark" />
            <OverlayHost>
              <Root user={user} />
              <DialogHost />
            </OverlayHost>
            <ToastHost />
          </MeContext>
        </QueryClientProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
