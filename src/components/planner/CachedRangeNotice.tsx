import { NoticeCard } from '@/components/favorites/NoticeCard';
import { formatDate } from '@/domain/timeFormat';
import type { RangeState } from '@/hooks/useRangePredictions';

interface CachedRangeNoticeProps {
  state: RangeState;
  onRetry: () => void;
}

/** Names the cached dates when a failed request leaves only those. */
export function CachedRangeNotice({ state, onRetry }: CachedRangeNoticeProps) {
  if (state.status !== 'loaded' || state.limitReason === null || state.limitReason === 'loading')
    return null;
  const { fromDate, toDate } = state.dateRange;
  return (
    <NoticeCard
      title={state.limitReason === 'offline' ? 'You’re offline' : 'NOAA isn’t answering'}
      description={`Saved days only, ${formatDate(fromDate, 'monthDay')} – ${formatDate(toDate, 'monthDay')}`}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
