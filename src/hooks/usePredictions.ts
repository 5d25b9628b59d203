import { useQuery, useQueryClient, type QueryState } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useDependencies } from '@/contexts/DependencyProvider';
import { getBackoffMs } from '@/domain/refreshPolicy';
import { hasPublishedCurve, isWeakAndVariable, type StationVariant } from '@/domain/station';
import { containsDate, getCoveringRange, type DateRange } from '@/domain/time';
import { createTimeline, type Timeline } from '@/domain/timeline';
import {
  PredictionError,
  type PredictionErrorKind,
  type PredictionRequest,
  type RequestPriority,
} from '@/services/predictionSource';

import { useCachedPredictions } from './useCachedPredictions';
import { useDeviceTimeZone } from './useCurrentTime';
import { useIsHidden } from './useIsHidden';

interface PredictionQuery extends StationVariant {
  /** The dates to request. */
  dateRange: DateRange;
  /** No request is sent when the offline cache holds these dates. Defaults to `dateRange`. */
  requiredDateRange?: DateRange;
  /** The zone of the dates: the station's or the device's. Defaults to the display time zone. */
  timeZone?: string;
  includesCurve: boolean;
  priority: RequestPriority;
}

export interface LoadedPredictions {
  status: 'loaded';
  timeline: Timeline;
  /** The dates that `timeline` covers completely. */
  dateRange: DateRange;
  fetchedAtMs: number;
  /** The events have arrived and the curve's request is still in flight. */
  isCurvePending: boolean;
}

export type PredictionState =
  { status: 'loading' } | { status: 'failed'; errorKind: PredictionErrorKind } | LoadedPredictions;

export interface PredictionResult {
  state: PredictionState;
  /** Sends the failed requests again. */
  retry: () => void;
}

function getErrorKind(error: Error | null): PredictionErrorKind {
  return error instanceof PredictionError ? error.kind : 'service';
}

/** After a fault of the service, rows back off as favorites do, however often they are shown. */
function isRowRetryDue({
  state,
}: {
  state: Pick<QueryState, 'error' | 'errorUpdateCount' | 'errorUpdatedAt'>;
}): boolean {
  // React Query takes errorUpdatedAt from Date.now.
  const retryTimeMs = state.errorUpdatedAt + getBackoffMs(state.errorUpdateCount);
  return getErrorKind(state.error) === 'offline' || Date.now() >= retryTimeMs;
}

/** Reads the offline cache, or else sends one request for events and at most one for the curve. */
export function usePredictions({
  station,
  variant,
  dateRange,
  requiredDateRange = dateRange,
  timeZone,
  includesCurve,
  priority,
}: PredictionQuery): PredictionResult {
  const { predictionSource, networkMonitor, clock } = useDependencies();
  const deviceTimeZone = useDeviceTimeZone();
  const cache = useCachedPredictions({ station, variant }, timeZone);
  const cached =
    cache.cached &&
    containsDate(cache.cached.dateRange, requiredDateRange.fromDate) &&
    containsDate(cache.cached.dateRange, requiredDateRange.toDate)
      ? cache.cached
      : null;

  const hasNoPredictions = isWeakAndVariable({ station, variant });
  const needsEvents = !hasNoPredictions && !cache.isLoading && !cached;
  const needsCurve = needsEvents && includesCurve && hasPublishedCurve({ station, variant });
  const range = getCoveringRange(dateRange, [station.timeZone, deviceTimeZone]);

  const eventsKey = ['events', station.id, variant, range];
  const hasFetchedEvents = useQueryClient().getQueryData(eventsKey) !== undefined;
  const maySendRequest = needsCurve || (needsEvents && !hasFetchedEvents);

  // A row on a hidden screen sends no request, and cancels one that is still queued.
  const isRow = priority === 'row';
  const isHiddenRow = useIsHidden(isRow && maySendRequest);
  const rowOptions = isRow && { subscribed: !isHiddenRow, retryOnMount: isRowRetryDue };

  function createRequest(signal: AbortSignal): PredictionRequest {
    if (!networkMonitor.isOnline()) {
      throw new PredictionError('offline', `No connection for station ${station.id}.`);
    }
    return { station, variant, range, priority, signal };
  }

  const eventsQuery = useQuery({
    queryKey: eventsKey,
    queryFn: async ({ signal }) => ({
      events: await predictionSource.fetchEvents(createRequest(signal)),
      fetchedAtMs: clock.getTimeMs(),
    }),
    enabled: needsEvents,
    ...rowOptions,
  });
  const curveQuery = useQuery({
    queryKey: ['curve', station.id, variant, range],
    queryFn: async ({ signal }) => predictionSource.fetchCurve(createRequest(signal)),
    enabled: needsCurve,
    ...rowOptions,
  });

  const events = cached ? cached.predictions.events : eventsQuery.data?.events;
  const curve = cached ? cached.predictions.curve : (curveQuery.data ?? null);
  const timeline = useMemo(() => events && createTimeline({ events, curve }), [events, curve]);

  function getState(): PredictionState {
    if (hasNoPredictions) return { status: 'failed', errorKind: 'weakAndVariable' };
    if (timeline && cached) {
      return {
        status: 'loaded',
        timeline,
        dateRange: cached.dateRange,
        fetchedAtMs: Date.parse(cached.fetchedAt),
        isCurvePending: false,
      };
    }
    if (timeline && eventsQuery.data) {
      const { fetchedAtMs } = eventsQuery.data;
      const isCurvePending = needsCurve && curveQuery.isPending;
      return { status: 'loaded', timeline, dateRange, fetchedAtMs, isCurvePending };
    }
    const { error } = eventsQuery;
    if (!error || cache.isLoading) return { status: 'loading' };
    return { status: 'failed', errorKind: getErrorKind(error) };
  }

  function retry(): void {
    if (needsEvents && eventsQuery.isError) void eventsQuery.refetch();
    if (needsCurve && curveQuery.isError) void curveQuery.refetch();
  }

  return { state: getState(), retry };
}
