import type { LinkingOptions, NavigatorScreenParams, ParamListBase } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { AudienceRoutes } from './routes';

type AnyParamList = Record<string, NavigatorScreenParams<ParamListBase>>;

function mapPaths(routes: { name: string; path?: string }[]): Record<string, string> {
  return Object.fromEntries(routes.flatMap(({ name, path }) => (path ? [[name, path]] : [])));
}

/** A linked screen opens above `initialRouteName`, so that Back stays in the app. */
export function createLinking({
  tabs,
  screens,
  initialRouteName,
}: AudienceRoutes): LinkingOptions<AnyParamList> {
  return {
    prefixes: [createURL('/')],
    config: { initialRouteName, screens: { ...mapPaths(screens), Tabs: { screens: mapPaths(tabs) } } },
  };
}
