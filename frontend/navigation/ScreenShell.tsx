import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { CrashBoundary } from '@/components/ui/CrashBoundary';
import { forgetIdleAnswers } from '@/libs/api/queryClient';
import { ScreenStateContext } from '@/libs/hooks/useScreenState';

/** Around every screen: tells its frame and queries where it stands, and keeps its crash to itself. */
export function ScreenShell({ root, children }: { root?: boolean; children: ReactNode }) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const state = useMemo(() => {
    const goBack = () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tabs'));
    return { focused, goBack: root ? undefined : goBack };
  }, [focused, root, navigation]);

  return (
    <ScreenStateContext value={state}>
      <CrashBoundary onRetry={forgetIdleAnswers}>{children}</CrashBoundary>
    </ScreenStateContext>
  );
}
