import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '@/components/ui/TabBar';
import { useCommonText } from '@/libs/i18n/common';
import ShopHomeScreen from '@/screens/shop/ShopHomeScreen';
import { lazyScreen } from './lazyScreen';
import { ScreenShell } from './ScreenShell';

export type TabRoutes = Record<'Shop' | 'Community' | 'Care' | 'My', undefined>;

const Tab = createBottomTabNavigator<TabRoutes>();

// Shop home is the first thing drawn, so it does not wait for a download of its own.
const tabs = [
  { name: 'Shop', text: 'shop', icon: 'bag-handle', screen: ShopHomeScreen },
  {
    name: 'Community',
    text: 'community',
    icon: 'people',
    screen: lazyScreen(() => import('@/screens/community/FeedScreen')),
  },
  {
    name: 'Care',
    text: 'care',
    icon: 'heart',
    screen: lazyScreen(() => import('@/screens/care/CareSearchScreen')),
  },
  { name: 'My', text: 'my', icon: 'person', screen: lazyScreen(() => import('@/screens/account/MyScreen')) },
] as const;

export function Tabs() {
  const t = useCommonText();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenShell root>{children}</ScreenShell>}
      tabBar={({ state, navigation }) => (
        <TabBar
          current={state.index}
          tabs={tabs.map(({ name, text, icon }) => ({
            label: t.tabs[text],
            icon,
            onPress: () => navigation.navigate(name),
          }))}
        />
      )}
    >
      {tabs.map(({ name, screen }) => (
        <Tab.Screen key={name} name={name} component={screen} />
      ))}
    </Tab.Navigator>
  );
}
