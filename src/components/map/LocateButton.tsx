import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { useDependencies, useStores } from '@/contexts/DependencyProvider';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { MapStore } from '@/stores/mapStore';

export function LocateButton({ store }: { store: MapStore }) {
  const isLocating = useStore(
    useStores().location,
    (state) => state.location.status === 'locating',
  );
  const { locationProvider } = useDependencies();
  const showSnackbar = useSnackbar();

  async function handlePress(): Promise<void> {
    const action = { label: 'Settings', onPress: () => locationProvider.openSystemSettings() };
    switch (await store.getState().locateUser()) {
      case 'undetermined':
      case 'denied':
        return showSnackbar({ text: 'Location off. Search for a place instead.' });
      case 'blocked':
        return showSnackbar({ text: 'Location is off for Fairtide.', action });
      case 'servicesOff':
        return showSnackbar({ text: 'Location is off on this phone.', action });
      case 'unavailable':
        return showSnackbar({ text: 'Could not find your location. Try again.' });
    }
  }

  return (
    <IconButton
      icon={isLocating ? 'crosshairs' : 'crosshairs-gps'}
      label={isLocating ? 'Finding your location' : 'Show my location'}
      onPress={() => void handlePress()}
    />
  );
}
