import {
  decodeGazetteer,
  type GazetteerColumns,
  type GazetteerEntry,
} from '@/domain/search/gazetteer';

/**
 * Decodes the bundled gazetteer, most prominent entry first. Each call decodes it again.
 * The inline `require` keeps the data unevaluated until the first call.
 */
export function loadGazetteer(): GazetteerEntry[] {
  return decodeGazetteer(require('../../assets/data/gazetteer.json') as GazetteerColumns);
}
