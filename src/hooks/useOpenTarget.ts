import { CommonActions, useNavigation } from '@react-navigation/native';
import { createContext, use } from 'react';

import { showToast } from '../components';
import { listTargetRoutes, type Target } from '../utils/targets';

/** Reports whether the current audience has the route `name`. `RootNavigator` provides it. */
export const HasRouteContext = createContext<(name: string) => boolean>(() => true);

/** Returns a function that opens `target`, or shows a toast if the current audience has no route for it. */
export function useOpenTarget(): (target: Target) => void {
  const navigation = useNavigation();
  const hasRoute = use(HasRouteContext);

  return function openTarget(target) {
    const route = listTargetRoutes(target).find(({ name }) => hasRoute(name));
    if (!route) return showToast("That isn't open to your account right now.", { isError: true });
    navigation.dispatch(
      route.kind === 'tab'
        ? CommonActions.navigate('Tabs', { screen: route.name, params: route.params }, { pop: true })
        : CommonActions.navigate(route.name, route.params),
    );
  };
}
