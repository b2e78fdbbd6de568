import { useEffect, useState, type ComponentType } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Screen } from '@/components/ui/Screen';
import { CardSkeletons } from '@/components/ui/Skeleton';
import type { ScreenLoader } from './route';

/** Loads a screen when it is first shown. Unlike `React.lazy`, it can try again after a failed download. */
export function lazyScreen(load: ScreenLoader): ComponentType<object> {
  let cached: { default: ComponentType<object> } | undefined;
  const loadOnce = async () => (cached ??= (await load()) as NonNullable<typeof cached>);

  return function LazyScreen(props) {
    const [loaded, setLoaded] = useState(cached);
    const { showBoundary } = useErrorBoundary();
    useEffect(() => void loadOnce().then(setLoaded, showBoundary), [showBoundary]);

    if (loaded) return <loaded.default {...props} />;
    return (
      <Screen>
        <CardSkeletons />
      </Screen>
    );
  };
}
