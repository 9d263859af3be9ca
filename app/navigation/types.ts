import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { QuerySubscription } from '@/api/pagedQuery';
import type { IconName } from '@/components/Icon';
import type { AppThunk } from '@/store/types';

import type { FeatureParamList } from './features';
import type { TabName } from './tabs';

export type Role = 'driver' | 'employer';

export type SessionStage = 'signedOut' | 'onboarding' | 'signedIn';

export type TabParamList = Record<TabName, undefined>;

export type StackParamList = FeatureParamList & {
  Home: NavigatorScreenParams<TabParamList> | undefined;
  AccessDenied: { message: string };
  NotFound: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export interface MoreTileDefinition {
  label: string;
  icon: IconName;
  /** Tiles are sorted by this value, lowest first. */
  order: number;
}

export interface ScreenDefinition<Props = never> {
  component: (props: Props) => React.ReactNode;
  /** Defaults to `signedIn`. The first screen that a stage allows is its initial screen. */
  stage?: SessionStage;
  /** Deep-link pattern, such as `jobs/:jobId`. */
  path?: string;
  /** The only role that may open the screen. Defaults to both. */
  role?: Role;
  /** What the other role sees, such as "Groups are for drivers only". */
  deniedMessage?: string;
  /** While the screen is open, a link shows this message instead of covering it. */
  linkRefusalMessage?: string;
  options?: NativeStackNavigationOptions;
  /** Lists the screen on the More tab. The screen must need no params. */
  moreTile?: MoreTileDefinition;
}

export type ListPrefetch = () => AppThunk<QuerySubscription>;

export interface TabDefinition {
  component: ComponentType;
  useBadgeCount?: () => number | undefined;
  /** Subscribes to the list that the tab opens with, so that it shows offline before any visit. */
  prefetchList?: ListPrefetch;
}

export interface RegisteredFeature {
  screens: Record<string, ScreenDefinition>;
  tabs?: Partial<Record<TabName, TabDefinition>>;
  /** Mounted beside the navigator while an onboarded user is signed in. */
  SignedInComponent?: ComponentType;
}

/** Everything that a feature's routes.ts adds to the app. */
export interface FeatureRoutes<ParamList> extends Omit<RegisteredFeature, 'screens'> {
  screens: {
    [Name in keyof ParamList]: ScreenDefinition<ScreenProps<Name & keyof StackParamList>>;
  };
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackParamList {}
  }
}
