import { createFakeStorage } from '@test/fakes/storage';

import { loadFeedbackDraftStore } from './feedbackDraftStore';

function loadStore(storage = createFakeStorage()) {
  return loadFeedbackDraftStore({ storage, onWriteError: jest.fn() });
}

it('restores the draft after a restart', async () => {
  const storage = createFakeStorage();
  const store = await loadStore(storage);
  store.setCategory('idea');
  store.setText('Add a wid');
  expect((await loadStore(storage)).getState()).toEqual({
    category: 'idea',
    text: 'Add a wid',
    stationId: null,
  });
});

it('keeps the draft when a text above 50,000 code units is refused', async () => {
  const store = await loadStore();
  store.setText('Add a widget.');
  expect(store.setText('a'.repeat(50_001))).toBe(false);
  expect(store.getState().text).toBe('Add a widget.');
});

it('selects the wrong data category when an empty draft opens from a station', async () => {
  const store = await loadStore();
  store.openDraft('9447130');
  expect(store.getState()).toEqual({ category: 'wrongData', text: '', stationId: '9447130' });
});

it('keeps the text and category when a started draft opens from a station', async () => {
  const store = await loadStore();
  store.setText('It froze.');
  store.openDraft('9447130');
  expect(store.getState()).toEqual({
    category: 'problem',
    text: 'It froze.',
    stationId: '9447130',
  });
});

it.each([
  ['detaches the station from an empty draft', '', null],
  ['keeps the station of a started draft', 'Low tide is late.', '9447130'],
])('%s that opens without a station', async (_description, text, expectedStationId) => {
  const store = await loadStore();
  store.openDraft('9447130');
  store.setText(text);
  store.openDraft(null);
  expect(store.getState().stationId).toBe(expectedStationId);
});

it('appends a queued message to a started draft', async () => {
  const store = await loadStore();
  store.setText('First');
  store.appendMessage({ category: 'idea', text: 'Second', stationId: null });
  expect(store.getState().text).toBe('First\n\nSecond');
});
