import { NoticeCard } from '@/components/favorites/NoticeCard';
import { formatDate } from '@/domain/timeFormat';
import type { RangeState } from '@/hooks/useRangePredictions';

interface CachedRangeNoticeProps {
  state: RangeState;
  onRetry: () => void;
}

/** Names the dates that remain when a request failed and a favorite's cache stands in. */
export function CachedRangeNotice({ state, onRetry }: CachedRangeNoticeProps) {
  if (state.status !== 'loaded' || state.errorKind === null) return null;
  const { fromDate, toDate } = state.dateRange;
  return (
    <NoticeCard
      title={state.errorKind === 'offline' ? 'You’re offline' : 'NOAA isn’t answering'}
      description={`Saved days only, ${formatDate(fromDate, 'monthDay')} – ${formatDate(toDate, 'monthDay')}`}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
