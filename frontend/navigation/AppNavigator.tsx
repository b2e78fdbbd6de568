import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState } from 'react';
import { useFreshMe } from '@/libs/hooks/account/useProfile';
import { askForPush, usePushPermission } from '@/libs/hooks/family/usePush';
import { useKeptSheetSync } from '@/libs/hooks/care/useKeptSheets';
import { useMe } from '@/libs/hooks/useMe';
import { useCommonText } from '@/libs/i18n/common';
import { usePendingLink } from '@/libs/stores/link';
import { colors } from '@/styles/theme';
import { lazyScreen } from './lazyScreen';
import { linksFor } from './linking';
import { isOpenTo, routes } from './routes';
import { ScreenShell } from './ScreenShell';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.rose },
};

const screens = Object.entries(routes).map(([name, route]) => ({
  name,
  route,
  component: lazyScreen(route.load),
}));

// On these screens a person is waiting to hear something, so the question about notifications makes sense.
const AWAITS_NEWS = /^(orders\/|bookings|caregiver$|inbox)/;

export function AppNavigator() {
  const { role } = useMe();
  const { appName } = useCommonText();
  const container = useNavigationContainerRef();
  const [ready, setReady] = useState(false);
  const links = useMemo(() => linksFor(role), [role]);
  const link = usePendingLink((pending) => pending.link);
  const push = usePushPermission();
  useFreshMe();
  useKeptSheetSync();

  function askWhenItMatters() {
    const path = routes[container.getCurrentRoute()?.name ?? '']?.path ?? '';
    if (push === 'undetermined' && AWAITS_NEWS.test(path)) void askForPush();
  }

  useEffect(() => {
    if (!ready || !link) return;
    usePendingLink.setState({ link: null });
    const action = links.actionFor(link);
    if (action) container.dispatch(action);
  }, [ready, link, links, container]);

  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      linking={links.options}
      documentTitle={{ formatter: () => appName }}
      onStateChange={askWhenItMatters}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Group screenLayout={({ children }) => <ScreenShell>{children}</ScreenShell>}>
          {screens
            .filter(({ route }) => isOpenTo(role, route))
            .map(({ name, component }) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
