import { createContext, useContext } from 'react';

import { tabs } from './tabs';
import type { RegisteredFeature } from './types';

/** Flattens the features' routes into the lists that the navigators and the More tab read. */
export function createRouteTable(features: RegisteredFeature[]) {
  return {
    screens: features.flatMap((feature) =>
      Object.entries(feature.screens).map(([name, definition]) => ({
        ...definition,
        name,
        stage: definition.stage ?? 'signedIn',
      })),
    ),
    tabs: tabs.flatMap((tab) =>
      features.flatMap((feature) => {
        const definition = feature.tabs?.[tab.name];
        return definition ? [{ ...tab, ...definition }] : [];
      }),
    ),
    signedInComponents: features.flatMap((feature) => feature.SignedInComponent ?? []),
  };
}

export type RouteTable = ReturnType<typeof createRouteTable>;

// A context, because a screen that imported the feature list would form an import cycle.
export const RouteTableContext = createContext(createRouteTable([]));

export function useRouteTable(): RouteTable {
  return useContext(RouteTableContext);
}
