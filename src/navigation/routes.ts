import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SharedText } from '../domain/shops/splitShared';
import type { ProUnlock } from '../domain/tiers';

export type TabRoutes = {
  Home: undefined;
  Categories: undefined;
  Progress: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `again` is the id of an urge to park again. */
  Park: ({ categoryId?: string; again?: string } & SharedText) | undefined;
  Urge: { id: string };
  EditUrge: { id: string };
  BoughtUrge: { id: string };
  /** `month` is like `2027-03`, and `category` is an id or `none`. */
  History: { month?: string; category?: string } | undefined;
  Category: { id: string };
  AddCategory: undefined;
  EditCategory: { id: string };
  /** `day` is like `2027-03-14`. */
  Purchase: { id: string; day?: string };
  Import: undefined;
  Pro: { for: ProUnlock } | undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how `useNavigation` learns the routes
    interface RootParamList extends StackRoutes {}
  }
}
