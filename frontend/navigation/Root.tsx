import type { User } from '@dodam/domain/schemas/account/users';
import { CrashBoundary } from '@/components/ui/CrashBoundary';
import { AppNavigator } from './AppNavigator';
import { lazyScreen } from './lazyScreen';

const SignIn = lazyScreen(() => import('@/screens/account/SignInScreen'));
const ProfileSetup = lazyScreen(() => import('@/screens/account/ProfileSetupScreen'));

/** Sign-in and setup stand outside the navigator, so a link simply waits until they are done. */
export function Root({ user }: { user: User | null }) {
  return (
    <CrashBoundary>
      {!user ? <SignIn /> : !user.neighborhoodId ? <ProfileSetup /> : <AppNavigator />}
    </CrashBoundary>
  );
}
