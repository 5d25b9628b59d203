import type { StationRecord } from '@/domain/catalog/stationRecord';

export class CatalogError extends Error {
  constructor(
    readonly kind: 'request' | 'invalidResponse',
    message: string,
  ) {
    super(message);
    this.name = 'CatalogError';
  }
}

export interface CatalogSource {
  /** One record for each tide and current station that NOAA lists. Rejects with a CatalogError. */
  fetchStationRecords(): Promise<StationRecord[]>;
}
