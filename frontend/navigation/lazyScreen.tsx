import { useCallback, useEffect, useState, type ComponentType } from 'react';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useOnline } from '@/libs/stores/connection';
import type { ScreenLoader } from './route';

type Loaded = { default: ComponentType<object> };
const screens = new Map<ScreenLoader, Loaded>();

export async function loadScreen(load: ScreenLoader): Promise<Loaded> {
  const screen = screens.get(load) ?? ((await load()) as Loaded);
  screens.set(load, screen);
  return screen;
}

/** Loads a screen when it is first shown. Unlike `React.lazy`, it tries again when asked, and on reconnecting. */
export function lazyScreen(load: ScreenLoader): ComponentType<object> {
  return function LazyScreen(props) {
    const [loaded, setLoaded] = useState(screens.get(load));
    const [error, setError] = useState<unknown>();
    const online = useOnline();
    const refetch = useCallback(() => loadScreen(load).then(setLoaded, setError), []);
    useEffect(() => void refetch(), [refetch, online]);

    if (loaded) return <loaded.default {...props} />;
    return (
      <Screen>
        <QueryView query={{ data: undefined, error, refetch }}>{() => null}</QueryView>
      </Screen>
    );
  };
}
