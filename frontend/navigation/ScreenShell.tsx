import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { CrashBoundary } from '@/components/ui/CrashBoundary';
import { forgetIdleAnswers } from '@/libs/api/queryClient';
import { ScreenStateContext } from '@/libs/hooks/useScreenState';
import { usePreloadAfter } from './preload';

/** Around every screen: tells its frame and queries where it stands, and keeps its crash to itself. */
export function ScreenShell({ root, children }: { root?: boolean; children: ReactNode }) {
  const navigation = useNavigation();
  // The screen that is left redraws only after the new one shows.
  const focused = useDeferredValue(useIsFocused());
  const state = useMemo(() => {
    const goBack = () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tabs'));
    return { focused, goBack: root ? undefined : goBack };
  }, [focused, root, navigation]);
  usePreloadAfter(useRoute().name);

  return (
    <ScreenStateContext value={state}>
      <CrashBoundary onRetry={forgetIdleAnswers}>{children}</CrashBoundary>
    </ScreenStateContext>
  );
}
