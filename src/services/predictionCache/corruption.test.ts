import fc from 'fast-check';

import { toPredictions } from '@/domain/cacheRecord';
import { createFakeNetworkMonitor } from '@test/fakes/networkMonitor';
import { createFakeStorage } from '@test/fakes/storage';
import { createDevice, flushPromises, launchEngine } from '@test/offlineEngine';

const VARIANTS = { 9449880: 'MLLW', PUG1701: '33', 8533941: 'MLLW' };
const INTACT_ID = '8533941';
const FAVORITES_KEY = 'fairtide:favorites';

let originalItems;

beforeAll(async () => {
  const device = createDevice();
  const engine = await launchEngine(device);
  for (const [stationId, variant] of Object.entries(VARIANTS)) {
    engine.favorites.getState().addFavorite(stationId, variant);
  }
  await flushPromises();
  device.predictionSource.failWith('service');
  await engine.cache.getState().refreshAll();
  engine.stop();
  originalItems = Object.fromEntries(device.storage.items);
});

function replaceNode(node, [choice, ...remainingPath], replacement) {
  const keys = node !== null && typeof node === 'object' ? Object.keys(node) : [];
  if (choice === undefined || keys.length === 0) return replacement;
  const key = keys[choice % keys.length];
  node[key] = replaceNode(node[key], remainingPath, replacement);
  return node;
}

const replacementArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.constantFrom(undefined, null, [], 0, -1, 1e18, 8.64e15, 0.5, '', 'constructor'),
);

/** Functions from a stored text to a damaged one: edits of characters, and of the JSON tree. */
const mutationArbitrary = fc.oneof(
  fc
    .tuple(fc.oneof(fc.nat(300), fc.nat(20_000)), fc.constantFrom(0, 1, 5, 500, 1e6), fc.string())
    .map(([offset, deleteCount, insertedText]) => (text) => {
      const index = offset % text.length;
      return text.slice(0, index) + insertedText + text.slice(index + deleteCount);
    }),
  fc
    .tuple(fc.array(fc.nat(), { maxLength: 4 }), replacementArbitrary)
    .map(([path, replacement]) => (text) => {
      const document = JSON.parse(text);
      return JSON.stringify({ ...document, data: replaceNode(document.data, path, replacement) });
    }),
);

/** Launches offline with the value of `key` mutated, `numRuns` times. */
function assertAfterMutations(key, numRuns, checkEngine) {
  const property = fc.asyncProperty(mutationArbitrary, async (mutate) => {
    const text = mutate(originalItems[key]);
    const storage = createFakeStorage({ ...originalItems, [key]: text });
    const networkMonitor = createFakeNetworkMonitor(false);
    const engine = await launchEngine(createDevice({ storage, networkMonitor }));
    engine.stop();
    checkEngine(engine, storage, text);
  });
  return fc.assert(property, { numRuns });
}

const listFavoriteIds = (engine) =>
  engine.favorites.getState().favorites.map(({ stationId }) => stationId);

it.each(['9449880', 'PUG1701'])(
  'confines 1,000 mutations of the record of %s to that record',
  (stationId) => {
    const variant = VARIANTS[stationId];
    return assertAfterMutations(`fairtide:predictions:${stationId}:${variant}`, 1000, (engine) => {
      expect(listFavoriteIds(engine)).toEqual(Object.keys(VARIANTS));
      expect(engine.getStatus(INTACT_ID, 'MLLW').entry.toDate).toBe('2026-07-28');

      const { entry } = engine.getStatus(stationId, variant);
      if (!entry) return;
      // A record that is still accepted has events beyond both ends of what its badge reports.
      const { events } = toPredictions(engine.getStationCache(stationId).records[0]);
      expect(events[0].time.slice(0, 10) <= entry.fromDate).toBe(true);
      expect(events.at(-1).time.slice(0, 10) > entry.toDate).toBe(true);
    });
  },
);

it('overwrites none of 700 mutations of the favorites list at launch', () =>
  assertAfterMutations(FAVORITES_KEY, 700, (engine, storage, text) => {
    expect(storage.items.get(FAVORITES_KEY)).toBe(text);
    if (engine.favorites.getState().wasRebuilt) {
      expect(listFavoriteIds(engine).sort()).toEqual(Object.keys(VARIANTS).sort());
    }
  }));

it('keeps every record through 500 mutations of the retry schedule', () =>
  assertAfterMutations('fairtide:refreshFailures', 500, (engine) => {
    for (const [stationId, variant] of Object.entries(VARIANTS)) {
      expect(engine.getStatus(stationId, variant).entry.toDate).toBe('2026-07-28');
    }
  }));
