import type { Station } from '@/domain/station';

import stations from '../../../assets/data/stations.json';

/** Sorted and validated by `npm run generate:catalog`, so that start-up does neither. */
export const BUNDLED_STATIONS = stations as readonly Station[];
