import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRoutes } from './routes/account';
import type { AdminRoutes } from './routes/admin';
import type { CareRoutes } from './routes/care';
import type { CaregiverRoutes } from './routes/caregiver';
import type { CommunityRoutes } from './routes/community';
import type { FamilyRoutes } from './routes/family';
import type { ShopRoutes } from './routes/shop';
import type { TabRoutes } from './Tabs';

type Merged<T> = { [Name in keyof T]: T[Name] };

// Global, so that screens are typed without importing the navigation that imports them.
declare global {
  type AppRoutes = Merged<
    { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
      ShopRoutes &
      CareRoutes &
      CaregiverRoutes &
      CommunityRoutes &
      FamilyRoutes &
      AdminRoutes
  >;

  /** The props of a screen. A tab's root takes `ScreenProps<'Tabs'>` and uses only `navigation`. */
  type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;

  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how the library is typed
    interface RootParamList extends AppRoutes {}
  }
}
