import { getConditions, type Conditions } from '@/domain/conditions';
import { PREDICTION_WINDOW_DAYS } from '@/domain/predictions';
import type { StationVariant } from '@/domain/station';
import { createDateRange } from '@/domain/time';
import { findNextEvent } from '@/domain/timeline';

import { useCurrentTime, useToday } from './useCurrentTime';
import { usePredictions, type PredictionState } from './usePredictions';
import { useStationFormatter } from './useStationFormatter';

interface UpcomingPredictions {
  state: PredictionState;
  nowMs: number;
  conditions: Conditions | null;
  /** "Low 1:28 PM PDT · -1.2 ft", "Weak and variable", or "—" when no event is known. */
  nextEventText: string;
}

/** For rows and callouts: at most one events-only request, which the station screen reuses. */
export function useUpcomingPredictions({ station, variant }: StationVariant): UpcomingPredictions {
  const formatter = useStationFormatter(station);
  const today = useToday(formatter.timeZone);
  const nowMs = useCurrentTime();
  const { state } = usePredictions({
    station,
    variant,
    dateRange: createDateRange(today, PREDICTION_WINDOW_DAYS),
    requiredDateRange: createDateRange(today, 1),
    includesCurve: false,
    priority: 'row',
  });

  if (state.status !== 'loaded') {
    const isWeak = state.status === 'failed' && state.errorKind === 'weakAndVariable';
    return { state, nowMs, conditions: null, nextEventText: isWeak ? 'Weak and variable' : '—' };
  }
  const nextEvent = findNextEvent(state.timeline, nowMs);
  return {
    state,
    nowMs,
    conditions: getConditions(state.timeline, station.type, nowMs),
    nextEventText: nextEvent ? formatter.formatEvent(nextEvent, nowMs) : '—',
  };
}
