import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFeedbackContext } from '@test/fakes/feedback';
import { createFakeFeedbackClient } from '@test/fakes/feedbackClient';
import { createFakeNetworkMonitor } from '@test/fakes/networkMonitor';

import { loadFeedbackStore } from './feedbackStore';

async function launchStore(context) {
  const store = await loadFeedbackStore(context);
  store.startDelivery();
  await flushPromises();
  return store;
}

async function submitText(store, text) {
  const result = await store.submitMessage({ category: 'idea', text, stationId: null });
  await flushPromises();
  return result;
}

function createOfflineContext() {
  return createFeedbackContext({ networkMonitor: createFakeNetworkMonitor(false) });
}

async function reconnectNetwork(context) {
  context.networkMonitor.setOnline(true);
  await flushPromises();
}

function listSentTexts(store) {
  return store
    .getState()
    .items.filter((item) => item.sent)
    .map((item) => item.text);
}

describe('messages', () => {
  it('sends the content with an id, the time, the app version and the platform', async () => {
    const context = createFeedbackContext();
    const store = await launchStore(context);
    const { id } = await store.submitMessage({
      category: 'wrongData',
      text: ' Low tide is late. ',
      stationId: '9447130',
    });
    expect(context.feedbackClient.requests).toEqual([
      {
        id,
        category: 'wrongData',
        text: 'Low tide is late.',
        stationId: '9447130',
        createdAt: '2026-07-15T18:00:00.000Z',
        appVersion: '1.2.3',
        platform: 'ios',
      },
    ]);
  });

  it('stores a message before sending it', async () => {
    const context = createFeedbackContext();
    let storedText;
    context.feedbackClient.getResult = () => {
      storedText = context.storage.items.get('fairtide:feedback');
      return 'sent';
    };
    await submitText(await launchStore(context), 'Add a widget.');
    expect(storedText).toContain('Add a widget.');
  });

  it('sends nothing when the write fails', async () => {
    const context = createFeedbackContext();
    context.storage.isFull = true;
    const result = await submitText(await launchStore(context), 'First');
    expect(result).toEqual({ status: 'writeFailed' });
    expect(context.feedbackClient.requests).toEqual([]);
  });

  it('sends no request while offline', async () => {
    const context = createOfflineContext();
    await submitText(await launchStore(context), 'First');
    expect(context.feedbackClient.requests).toEqual([]);
  });

  it('sends the oldest message first on reconnect', async () => {
    const context = createOfflineContext();
    const store = await launchStore(context);
    await submitText(store, 'First');
    await submitText(store, 'Second');
    await reconnectNetwork(context);
    expect(context.feedbackClient.requests.map(({ text }) => text)).toEqual(['First', 'Second']);
  });

  it('retries a failed message at the next launch', async () => {
    const context = createFeedbackContext({ feedbackClient: createFakeFeedbackClient('failed') });
    await submitText(await launchStore(context), 'First');
    context.feedbackClient.getResult = () => 'sent';
    expect(listSentTexts(await launchStore(context))).toEqual(['First']);
  });

  it.each(['sent', 'rejected'])('does not retry a %s message', async (result) => {
    const context = createFeedbackContext({ feedbackClient: createFakeFeedbackClient(result) });
    await submitText(await launchStore(context), 'First');
    await launchStore(context);
    expect(context.feedbackClient.requests).toHaveLength(1);
  });

  it.each(['rejected', 'failed'])('sends the message that follows a %s one', async (result) => {
    const context = createOfflineContext();
    context.feedbackClient.getResult = ({ text }) => (text === 'First' ? result : 'sent');
    const store = await launchStore(context);
    await submitText(store, 'First');
    await submitText(store, 'Second');
    await reconnectNetwork(context);
    expect(listSentTexts(store)).toEqual(['Second']);
  });

  it('sends a message once when two retries overlap', async () => {
    const context = createOfflineContext();
    const store = await launchStore(context);
    await submitText(store, 'First');
    context.networkMonitor.setOnline(true);
    await store.sendPendingItems();
    expect(context.feedbackClient.requests).toHaveLength(1);
  });

  it('keeps both of two concurrent submissions', async () => {
    const context = createFeedbackContext();
    const store = await launchStore(context);
    await Promise.all([submitText(store, 'First'), submitText(store, 'Second')]);
    expect(listSentTexts(await launchStore(context))).toEqual(['Second', 'First']);
  });

  it('sends a message that was stored by a build without a relay', async () => {
    const context = createFeedbackContext();
    await submitText(await launchStore({ ...context, feedbackClient: null }), 'First');
    expect(listSentTexts(await launchStore(context))).toEqual(['First']);
  });

  it('refuses a message when 20 are unsent', async () => {
    const store = await launchStore(createOfflineContext());
    for (let index = 0; index < 20; index += 1) await submitText(store, `Message ${index}`);
    expect(await submitText(store, 'One more')).toEqual({ status: 'queueFull' });
  });

  it('does not send a removed message', async () => {
    const context = createOfflineContext();
    const store = await launchStore(context);
    await store.removeItem((await submitText(store, 'First')).id);
    await reconnectNetwork(context);
    expect(context.feedbackClient.requests).toEqual([]);
  });

  it('reports a removal that cannot be written', async () => {
    const context = createFeedbackContext();
    const store = await launchStore(context);
    const { id } = await submitText(store, 'First');
    context.storage.isFull = true;
    await store.removeItem(id);
    expect(context.onWriteError).toHaveBeenCalledTimes(1);
  });
});

describe('crash reports', () => {
  it('stores the report before the default handler runs', async () => {
    const context = createOfflineContext();
    await launchStore(context);
    const storedText = new Promise((resolve) =>
      context.errorUtils.defaultHandler.mockImplementation(() =>
        resolve(context.storage.items.get('fairtide:feedback')),
      ),
    );
    void context.errorUtils.throwUncaught(new RangeError('Invalid time value'));
    expect(await storedText).toContain('RangeError: Invalid time value');
  });

  it('sends the report after a restart', async () => {
    const context = createOfflineContext();
    await launchStore(context);
    await context.errorUtils.throwUncaught(new RangeError('Invalid time value'));
    await launchStore({ ...context, networkMonitor: createFakeNetworkMonitor(true) });
    expect(context.feedbackClient.requests).toMatchObject([
      { category: 'crash', stationId: null, text: expect.stringContaining('Invalid time value') },
    ]);
  });

  it('sends one report for a repeated error', async () => {
    const context = createFeedbackContext();
    const store = await launchStore(context);
    const error = new Error('Failed');
    await Promise.all([store.reportCrash(error), store.reportCrash(error)]);
    await flushPromises();
    expect(context.feedbackClient.requests).toHaveLength(1);
  });
});
