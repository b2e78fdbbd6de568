import { useCallback, useEffect, useState, type ComponentType } from 'react';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useOnline } from '@/libs/stores/connection';
import type { ScreenLoader } from './route';

/** Loads a screen when it is first shown. Unlike `React.lazy`, it tries again when asked, and on reconnecting. */
export function lazyScreen(load: ScreenLoader): ComponentType<object> {
  let cached: { default: ComponentType<object> } | undefined;
  const loadOnce = async () => (cached ??= (await load()) as NonNullable<typeof cached>);

  return function LazyScreen(props) {
    const [loaded, setLoaded] = useState(cached);
    const [error, setError] = useState<unknown>();
    const online = useOnline();
    const refetch = useCallback(() => loadOnce().then(setLoaded, setError), []);
    useEffect(() => void refetch(), [refetch, online]);

    if (loaded) return <loaded.default {...props} />;
    return (
      <Screen>
        <QueryView query={{ data: undefined, error, refetch }}>{() => null}</QueryView>
      </Screen>
    );
  };
}
