import type { Role } from '@dodam/domain/schemas/account/users';
import {
  getActionFromState,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { basePath } from '@/libs/device/links';
import { isOpenTo, routes } from './routes';

// A development link holds the path after `/--`; a release link, after the scheme.
const ORIGIN = /^.*\/--(?=\/)|^dodam:\/*/;

export function linksFor(role: Role) {
  const open = Object.entries(routes).filter(([, route]) => isOpenTo(role, route));
  const config: LinkingOptions<AppRoutes>['config'] = {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Shop: '', Community: 'community', Care: 'care', My: 'my' } },
      ...Object.fromEntries(open.map(([name, { path }]) => [name, path])),
    },
  };

  function stateOf(path: string) {
    try {
      return getStateFromPath(path, config);
    } catch {
      return undefined; // A broken percent escape is a link to nowhere.
    }
  }

  /** For a browser's address bar. On phones every link comes through `openLink`. */
  const options: LinkingOptions<AppRoutes> = {
    prefixes: [],
    config,
    getInitialURL: () => null,
    subscribe: () => undefined,
    getStateFromPath: (path) => stateOf(path.slice(basePath.length)),
    getPathFromState: (state) => basePath + getPathFromState(state, config),
  };

  /** What opens a link, or nothing when this person has no such screen. */
  function actionFor(link: string) {
    const state = stateOf(link.replace(ORIGIN, ''));
    const target = state?.routes.at(-1);
    if (!target) return undefined;
    // Only the target: with the tabs under it, the action would drop the screens that are open.
    return getActionFromState({ routes: [target] }, { screens: config?.screens ?? {} });
  }

  return { options, actionFor };
}
