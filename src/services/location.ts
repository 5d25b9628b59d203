import type { Coordinates } from '@/domain/geo';

/** `blocked` is a denial that only the system settings can reverse. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export type PositionResult =
  | { status: 'found'; position: Coordinates }
  | { status: 'servicesOff' }
  /** The device reported an error or had no fix within the provider's timeout. */
  | { status: 'unavailable' };

/** Foreground location. No method rejects, and the position never leaves the device. */
export interface LocationProvider {
  /** Shows no prompt. */
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Requires the `granted` permission. */
  getPosition(): Promise<PositionResult>;
  openSystemSettings(): void;
}
