import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import type { RootStackParamList } from './routes';

export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: ['fairtide://'],
  // The default abandons the launch link after 150 ms, which a cold start can exceed.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    // A linked screen opens above the tabs, so that Back leads into the app.
    initialRouteName: 'Main',
    screens: {
      Main: {
        path: '',
        screens: {
          Home: { screens: { Nearby: 'nearby', Favorites: 'favorites', Recents: 'recents' } },
          Map: 'map',
          Stations: 'stations',
          Settings: 'settings',
        },
      },
      StationDetail: {
        path: 'station/:stationId',
        parse: { highlightStartMs: Number, highlightEndMs: Number },
      },
      Planner: 'station/:stationId/planner',
      MonthTable: 'station/:stationId/month',
      CompareFavorites: 'compare',
      Feedback: 'feedback',
      About: 'about',
      License: 'about/license',
      NotFound: '*',
    },
  },
};
