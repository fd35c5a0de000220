import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { IconName } from '../components';
import type { Audience } from './audiences';

/** A screen declares its params with React Navigation's `StaticScreenProps<Params>`. */
type ParamsOf<Props> = Props extends { route: { params: infer Params } } ? Params : undefined;

interface BaseRoute<Props> {
  component: ComponentType<Props>;
  title: string;
  /** The deep link pattern, such as `members/:memberId`. Unique within an audience. Params arrive as strings. */
  path?: string;
  initialParams?: ParamsOf<Props>;
  audiences: readonly Audience[];
}

export interface StackRoute<Props = object> extends BaseRoute<Props> {
  kind: 'stack';
  /** Audiences that start on this screen instead of the tabs. */
  initialFor?: readonly Audience[];
  /** Lists the screen in the side menu, in ascending `order`. */
  menuItem?: { icon: IconName; order: number; label?: string };
  options?: NativeStackNavigationOptions;
}

export interface TabRoute<Props = object> extends BaseRoute<Props> {
  kind: 'tab';
  /** The filled icon. The inactive tab shows its `-outline` variant. */
  icon: IconName;
  /** The position in the tab bar, from 1 to 5. */
  order: number;
  hasWordmark?: boolean;
  useBadgeCount?: () => number;
}

export type ParamListOf<Routes, Kind> = {
  [Name in keyof Routes as Routes[Name] extends { kind: Kind } ? Name : never]: Routes[Name] extends {
    component: ComponentType<infer Props>;
  }
    ? ParamsOf<Props>
    : never;
};

export function defineScreen<Props>(route: Omit<StackRoute<Props>, 'kind'>): StackRoute<Props> {
  return { ...route, kind: 'stack' };
}

export function defineTab<Props>(route: Omit<TabRoute<Props>, 'kind'>): TabRoute<Props> {
  return { ...route, kind: 'tab' };
}
