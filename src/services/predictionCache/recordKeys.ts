import type { KeyValueStorage } from '../storage';

const KEY_PATTERN = /^fairtide:predictions:([^:]+):([^:]+)$/;

export interface RecordId {
  stationId: string;
  variant: string;
}

export function getRecordKey({ stationId, variant }: RecordId): string {
  return `fairtide:predictions:${stationId}:${variant}`;
}

/** Reads only the keys, not their values. */
export async function listRecordIds(storage: KeyValueStorage): Promise<RecordId[]> {
  return (await storage.getAllKeys()).flatMap((key) => {
    const [, stationId, variant] = KEY_PATTERN.exec(key) ?? [];
    return stationId && variant ? [{ stationId, variant }] : [];
  });
}
