import {
  CommonActions,
  getStateFromPath,
  type NavigationAction,
  StackActions,
} from '@react-navigation/native';

import { getApiUrl } from '@/config/apiUrl';

import { getDeniedMessage } from './access';
import type { RouteTable } from './routeTable';
import { tabs } from './tabs';

/**
 * Returns the path of a Highbeam link, or undefined for a foreign URL or a link without a path.
 * It drops the query, which would let the link's author set any param of the screen.
 */
export function parseLinkPath(url: string): string | undefined {
  const prefix = ['highbeam://', `${getApiUrl()}/`].find((candidate) =>
    url.toLowerCase().startsWith(candidate.toLowerCase()),
  );
  return (prefix && url.slice(prefix.length).replace(/^\/+|[?#].*$/g, '')) || undefined;
}

/** Returns the action that opens `path` for a signed-in user with `userRole`. */
export function createLinkAction(
  path: string,
  routeTable: RouteTable,
  userRole: string | undefined,
): NavigationAction {
  const targets = [...tabs, ...routeTable.screens.filter(({ stage }) => stage === 'signedIn')];
  const screens = Object.fromEntries(
    targets.flatMap((target) => (target.path ? [[target.name, target.path]] : [])),
  );
  const route = getStateFromPath(path, { screens })?.routes[0];
  if (!route) return StackActions.push('NotFound');

  const tab = tabs.find(({ name }) => name === route.name);
  if (!tab) return StackActions.push(route.name, route.params);

  const message = getDeniedMessage(tab, userRole);
  if (message) return StackActions.push('AccessDenied', { message });
  if (!routeTable.tabs.some(({ name }) => name === tab.name)) return StackActions.push('NotFound');
  return CommonActions.navigate('Home', { screen: tab.name }, { pop: true });
}
