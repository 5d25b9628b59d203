import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: ['fairtide://'],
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
      NotFound: '*',
    },
  },
};
