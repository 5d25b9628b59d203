import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { StationLinkParams } from '@/domain/stationLink';

export type HomeTabParamList = {
  Nearby: undefined;
  Favorites: undefined;
  Recents: undefined;
};

export type MainTabParamList = {
  Home: NavigatorScreenParams<HomeTabParamList> | undefined;
  Map: { stationId?: string } | undefined;
  Stations: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Main: NavigatorScreenParams<MainTabParamList> | undefined;
  /** The highlight parameters mark an interval on the chart, in epoch milliseconds. */
  StationDetail: StationLinkParams & { highlightStartMs?: number; highlightEndMs?: number };
  Planner: StationLinkParams;
  MonthTable: StationLinkParams;
  CompareFavorites: undefined;
  Feedback: { stationId?: string } | undefined;
  About: undefined;
  License: undefined;
  NotFound: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // Types useNavigation() everywhere.
    interface RootParamList extends RootStackParamList {}
  }
}
