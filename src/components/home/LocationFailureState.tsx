import { Button } from '@/components/ui/Button';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { useDependencies, useStores } from '@/contexts/DependencyProvider';
import type { LocationFailure } from '@/stores/locationStore';

import { useHomeContext } from './HomeContext';

interface FailureContent extends Pick<EmptyStateProps, 'icon' | 'title' | 'description'> {
  recoveryLabel: string;
  needsSystemSettings?: true;
}

const LOCATION_OFF = { icon: 'map-marker-off-outline', title: 'Location off' } as const;

const FAILURE_CONTENT: Record<LocationFailure, FailureContent> = {
  undetermined: {
    icon: 'map-marker-radius-outline',
    title: 'Find stations near you',
    description: 'Search for a harbor or town, or use your location. It never leaves this phone.',
    recoveryLabel: 'Use my location',
  },
  denied: {
    ...LOCATION_OFF,
    description: 'Search for a harbor or town to see the stations around it.',
    recoveryLabel: 'Turn on location',
  },
  blocked: {
    ...LOCATION_OFF,
    description: 'Search for a harbor or town, or allow Fairtide to use location.',
    recoveryLabel: 'Open phone settings',
    needsSystemSettings: true,
  },
  servicesOff: {
    ...LOCATION_OFF,
    description: 'Location services are off on this phone. You can still search.',
    recoveryLabel: 'Open phone settings',
    needsSystemSettings: true,
  },
  unavailable: {
    icon: 'crosshairs-question',
    title: 'Can’t find your location',
    description: 'Try again under open sky, or search for a harbor or town.',
    recoveryLabel: 'Try again',
  },
};

export function LocationFailureState({ failure }: { failure: LocationFailure }) {
  const { locationProvider } = useDependencies();
  const { requestLocation } = useStores().location.getState();
  const { openGeoSearch } = useHomeContext();
  const { recoveryLabel, needsSystemSettings, ...content } = FAILURE_CONTENT[failure];

  function recoverLocation(): void {
    if (needsSystemSettings) locationProvider.openSystemSettings();
    else void requestLocation();
  }

  return (
    <EmptyState {...content} action={{ label: 'Search a place', onPress: openGeoSearch }}>
      <Button label={recoveryLabel} variant="plain" isCompact onPress={recoverLocation} />
    </EmptyState>
  );
}
