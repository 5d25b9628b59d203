import { View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getCacheStatus, type CacheStatus } from '@/domain/cacheStatus';
import { describeCacheStatus, formatCachedDates } from '@/domain/cacheStatusText';
import type { StationVariant } from '@/domain/station';
import { findPreferredRecord } from '@/domain/stationCache';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFavoriteVariant } from '@/hooks/useFavoriteVariant';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStationCache } from '@/hooks/useStationCache';
import { useStationFormatter } from '@/hooks/useStationFormatter';

const BADGE_STYLES: Record<CacheStatus['state'], Omit<BadgeProps, 'label'>> = {
  fresh: { icon: 'cloud-check-outline', color: 'success' },
  stale: { icon: 'clock-alert-outline', color: 'warning' },
  expired: { icon: 'calendar-remove-outline', color: 'error' },
  failed: { icon: 'cloud-alert-outline', color: 'warning' },
  loading: { icon: 'cloud-outline', color: 'textSecondary' },
  saving: { icon: 'cloud-download-outline', color: 'primary' },
  notSaved: { icon: 'cloud-off-outline', color: 'warning' },
  weakAndVariable: { icon: 'wave', color: 'textSecondary' },
};

interface CacheStatusLineProps extends StationVariant {
  /** Otherwise fresh data gets only an icon, and the badge is kept for what needs attention. */
  alwaysShowsBadge?: boolean;
}

/** What is stored offline for a favorite's `variant`. Renders nothing for other stations. */
export function CacheStatusLine({
  station,
  variant,
  alwaysShowsBadge = false,
}: CacheStatusLineProps) {
  const favoriteVariant = useFavoriteVariant(station);
  const cache = useStationCache(station.id);
  const { timeZone, formatVariant } = useStationFormatter(station);
  const nowMs = useCurrentTime();
  const isOnline = useIsOnline();
  if (favoriteVariant === null) return null;

  const getStatus = (statusVariant: string) =>
    getCacheStatus({ station, variant: statusVariant }, cache, { nowMs, timeZone });
  const status = getStatus(variant);
  // A link can open a variant that the favorite does not keep, which no refresh will store.
  const isUntracked = !status.entry && variant !== favoriteVariant;
  const { label, details } = isUntracked
    ? { label: 'Not saved', details: [] }
    : describeCacheStatus(status, { nowMs, isOnline });

  const otherRecord = status.entry ? undefined : findPreferredRecord(cache, favoriteVariant);
  const otherEntry = otherRecord && getStatus(otherRecord.variant).entry;
  const otherDetails = otherEntry
    ? [`${formatVariant(otherEntry.variant)} ${formatCachedDates(otherEntry, status.today)}`]
    : [];
  const detailText = [...details, ...otherDetails].join(' · ');
  const badgeStyle = BADGE_STYLES[isUntracked ? 'notSaved' : status.state];

  if (status.state === 'fresh' && !alwaysShowsBadge) {
    return (
      <View className="shrink flex-row items-center gap-1.5">
        <Icon name={badgeStyle.icon} color={badgeStyle.color} size={16} />
        <Text variant="caption" color="textSecondary" className="shrink">
          {detailText.charAt(0).toUpperCase() + detailText.slice(1)}
        </Text>
      </View>
    );
  }
  return (
    <View className="shrink flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
      <Badge label={label} {...badgeStyle} />
      {detailText !== '' && (
        <Text variant="caption" color="textSecondary" className="shrink">
          {detailText}
        </Text>
      )}
    </View>
  );
}
