import { useQuery } from '@tanstack/react-query';
import { Image, Pressable, useWindowDimensions, View } from 'react-native';

import { useDependencies } from '@/contexts/DependencyProvider';
import { useTheme } from '@/contexts/ThemeProvider';
import { listThumbnailTiles, type ThumbnailTile } from '@/domain/map/thumbnail';
import { getRegionInAncestor, getTileKey, TILE_SIZE_PT } from '@/domain/map/tiles';
import type { Station } from '@/domain/station';

import { MapAttribution } from './MapAttribution';
import { StationSymbol } from './StationSymbol';

const HEIGHT = 130;
/** Tiles overlap by 1 pt, which closes the gaps that a fractional pixel ratio leaves. */
const IMAGE_SIZE = TILE_SIZE_PT + 1;
const TILE_STYLE = { width: IMAGE_SIZE, height: IMAGE_SIZE };

/** Renders nothing until its mask is read, so it does not delay the screen's first paint. */
function LandTile({ address, left, top }: ThumbnailTile) {
  const { tileReader } = useDependencies();
  const { colors } = useTheme();
  const { data: tile } = useQuery({
    queryKey: ['basemapTile', address],
    queryFn: () => tileReader.readTile(address),
  });
  if (!tile) return null;

  const region = getRegionInAncestor(address, tile.address.z);
  const transform = [
    { scale: 1 / region.size },
    { translateX: -region.x * IMAGE_SIZE },
    { translateY: -region.y * IMAGE_SIZE },
  ];
  return (
    <View className="absolute overflow-hidden" style={{ ...TILE_STYLE, left, top }}>
      <Image
        source={{ uri: tile.dataUri }}
        tintColor={colors.mapLand}
        style={{ ...TILE_STYLE, transform, transformOrigin: 'left top' }}
      />
    </View>
  );
}

interface MapThumbnailProps {
  station: Station;
  onPress: () => void;
}

export function MapThumbnail({ station, onPress }: MapThumbnailProps) {
  const { width } = useWindowDimensions();
  return (
    <Pressable
      role="button"
      aria-label="Show on map"
      onPress={onPress}
      className="items-center justify-center overflow-hidden bg-map-water active:opacity-60"
      style={{ height: HEIGHT }}
    >
      <View aria-hidden className="absolute left-1/2 top-1/2">
        {listThumbnailTiles(station, width, HEIGHT).map((tile) => (
          <LandTile key={getTileKey(tile.address)} {...tile} />
        ))}
      </View>
      <View className="h-8 w-8 items-center justify-center rounded-full border-2 border-text bg-surface">
        <StationSymbol type={station.type} />
      </View>
      <View className="absolute bottom-1.5 right-1.5">
        <MapAttribution />
      </View>
    </Pressable>
  );
}
