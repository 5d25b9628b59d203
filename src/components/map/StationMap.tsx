import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/ui/EmptyState';
import { useDependencies } from '@/contexts/DependencyProvider';
import { getCalloutLayout } from '@/domain/map/calloutLayout';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { MapStore } from '@/stores/mapStore';

import { LocateButton } from './LocateButton';
import { MapAttribution } from './MapAttribution';
import { MapHeader } from './MapHeader';
import { StationCallout } from './StationCallout';
import { useMapConnection } from './useMapConnection';
import { useMapSync } from './useMapSync';

/** The locate button and a margin above it. */
const FOOTER_HEIGHT = 52;

/** The map page with the controls and the callout that float over it. */
export function StationMap({ store }: { store: MapStore }) {
  const { MapWebView } = useDependencies();
  const { webViewProps, connection, viewport, anchor, hasFailed, retry } = useMapConnection(store);
  useMapSync(store, connection, viewport);

  const selectedStations = useStore(store, (state) => state.selectedStations);
  const [size, onLayout] = useLayoutSize(useWindowDimensions());
  const [headerSize, onHeaderLayout] = useLayoutSize({ width: 0, height: 0 });
  const bottomClearance = useBottomClearance();
  const frame = {
    ...size,
    topClearance: headerSize.height,
    bottomClearance: bottomClearance + FOOTER_HEIGHT,
  };
  const calloutLayout = anchor && getCalloutLayout(anchor, frame);

  if (hasFailed) {
    return (
      <EmptyState
        icon="map-marker-off-outline"
        title="The map could not be opened"
        description="Every station is also listed under Stations."
        action={{ label: 'Try again', onPress: retry }}
      />
    );
  }
  return (
    <View className="flex-1 bg-map-water" onLayout={onLayout}>
      <MapWebView {...webViewProps} />
      <MapHeader store={store} onLayout={onHeaderLayout} />
      <View
        pointerEvents="box-none"
        className="absolute inset-x-4 flex-row items-end justify-between gap-2"
        style={{ bottom: bottomClearance }}
      >
        <MapAttribution />
        <LocateButton store={store} />
      </View>
      {calloutLayout && selectedStations.length > 0 && (
        <StationCallout stations={selectedStations} layout={calloutLayout} />
      )}
    </View>
  );
}
