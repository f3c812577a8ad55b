import {
  CommonActions,
  createNavigationContainerRef,
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationAction,
  type NavigationContainerRefWithCurrent,
  type ParamListBase,
  StackActions,
} from '@react-navigation/native';
import { createContext } from 'react';
import { Linking } from 'react-native';
import { useProvided } from '../data/use-runtime';
import type { AppFeature, NoParams, ScreenDefinition, ScreenName, Screens } from './feature';
import { tabs, tabStartingAt } from './tabs';

export const APP_PATH = '/app';

interface Place {
  name: string;
  params?: object;
}

const home: Place = { name: 'Home' };

export type Go = <Name extends ScreenName>(
  name: Name,
  ...params: NoParams extends Screens[Name] ? [Screens[Name]?] : [Screens[Name]]
) => void;

/** Moves between screens. A screen has one address, whichever tab it is opened in. */
export interface Router {
  screens: Record<string, ScreenDefinition>;
  container: NavigationContainerRefWithCurrent<ParamListBase>;
  linking: LinkingOptions<ParamListBase>;
  go: Go;
  /** Opens an address under /app, such as "/news/42". */
  openPath: (path: string) => void;
  pathOf: (place: Place) => string;
  currentPath: () => string;
}

function actionToOpen({ name, params }: Place): NavigationAction {
  const tab = tabStartingAt(name);
  return tab
    ? CommonActions.navigate(tab.stack, { screen: name, params, pop: true })
    : StackActions.push(name, params);
}

export function createRouter(features: readonly AppFeature[], serverUrl: string): Router {
  const screens = Object.assign({}, ...features.map((feature) => feature.screens)) as Router['screens'];
  const config = {
    screens: Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path])),
  };
  const container = createNavigationContainerRef<ParamListBase>();

  function pathOf({ name, params = {} }: Place): string {
    const given = Object.fromEntries(Object.entries(params).filter(([, value]) => value != null));
    return getPathFromState({ routes: [{ name, params: given }] }, config);
  }

  function placeAt(path: string): Place {
    try {
      return getStateFromPath(path, config)?.routes[0] ?? { name: 'NotFound' };
    } catch {
      return { name: 'NotFound' };
    }
  }

  const currentPath = (): string => pathOf(container.getCurrentRoute() ?? home);

  function open(place: Place): void {
    if (pathOf(place) !== currentPath()) container.dispatch(actionToOpen(place));
  }

  const linking: Router['linking'] = {
    prefixes: [serverUrl],
    // The default discards the launch link after 150 ms, which a phone's cold start can exceed.
    getInitialURL: () => Linking.getInitialURL(),
    getPathFromState: (state) => APP_PATH + pathOf(findFocusedRoute(state) ?? home),
    getActionFromState: (state) => actionToOpen(findFocusedRoute(state) ?? home) as never,
    // A link opens on top of a tab's first screen, so that there is always a way back.
    getStateFromPath(address) {
      const path = address.slice(APP_PATH.length);
      const { name, params } = placeAt(path);
      const tab =
        tabStartingAt(name) ??
        tabs.find(({ screen }) => path.startsWith(`/${screens[screen]?.path}/`)) ??
        tabs[0];
      const beneath = name === tab.screen ? [] : [{ name: tab.screen }];
      return {
        routes: [
          { name: tab.stack, state: { index: beneath.length, routes: [...beneath, { name, params }] } },
        ],
      };
    },
  };

  return {
    screens,
    container,
    linking,
    pathOf,
    currentPath,
    go: (name, ...[params]) => open({ name, params }),
    openPath: (path) => open(placeAt(path)),
  };
}

export const RouterContext = createContext<Router | undefined>(undefined);
export const useRouter = (): Router => useProvided(RouterContext);
