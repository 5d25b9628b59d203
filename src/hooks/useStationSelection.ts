import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useStores } from '@/contexts/DependencyProvider';
import { toVariantParams, type StationLink } from '@/domain/stationLink';
import type { CalendarDate } from '@/domain/time';
import type { RootScreenProps } from '@/navigators/routes';

import { useToday } from './useCurrentTime';
import { useDisplayTimeZone } from './useDisplayTimeZone';
import { usePreferredVariant } from './useFavoriteVariant';

interface StationSelection {
  variant: string;
  date: CalendarDate;
  today: CalendarDate;
  changeDate: (date: CalendarDate) => void;
  /** Also saves the variant if the station is a favorite. */
  changeVariant: (variant: string) => void;
}

/** The station screen's date and variant, which are kept in its route parameters. */
export function useStationSelection({ station, variant, date }: StationLink): StationSelection {
  const navigation = useNavigation<RootScreenProps<'StationDetail'>['navigation']>();
  const { favorites } = useStores();
  const today = useToday(useDisplayTimeZone(station));
  // Read once, so that removing the star does not switch the variant on screen.
  const [initialVariant] = useState(usePreferredVariant(station));

  return {
    variant: variant ?? initialVariant,
    date: date ?? today,
    today,
    // Without a date parameter, the screen follows the clock past midnight.
    changeDate: (nextDate) =>
      navigation.setParams({ date: nextDate === today ? undefined : nextDate }),
    changeVariant: (nextVariant) => {
      // The highlighted interval was found for the previous variant.
      navigation.setParams({
        ...toVariantParams(station, nextVariant),
        highlightStartMs: undefined,
        highlightEndMs: undefined,
      });
      favorites.getState().setFavoriteVariant(station.id, nextVariant);
    },
  };
}
