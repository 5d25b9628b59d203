import type { Curve, PredictionEvent } from '@/domain/predictions';
import type { StationVariant } from '@/domain/station';
import type { TimeRange } from '@/domain/time';

/** The request queue serves the open screen, then list rows, then background refreshes. */
export type RequestPriority = 'screen' | 'row' | 'background';

export interface PredictionRequest extends StationVariant {
  range: TimeRange;
  priority: RequestPriority;
  signal?: AbortSignal;
}

export type PredictionErrorKind =
  'offline' | 'timeout' | 'noData' | 'weakAndVariable' | 'throttled' | 'service';

export class PredictionError extends Error {
  constructor(
    readonly kind: PredictionErrorKind,
    message: string,
  ) {
    super(message);
    this.name = 'PredictionError';
  }
}

/**
 * Each method rejects with a PredictionError unless it is aborted. It sends one request, or one
 * per 31 days for a current curve.
 */
export interface PredictionSource {
  /** Events of `range`, padded by three days at each end, ascending by time. */
  fetchEvents(request: PredictionRequest): Promise<PredictionEvent[]>;
  /** A curve that covers all of `range`. Requires `hasPublishedCurve(request)`. */
  fetchCurve(request: PredictionRequest): Promise<Curve>;
}
