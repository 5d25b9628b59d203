import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeFeedbackClient } from '@test/fakes/feedbackClient';
import { createFakeNetworkMonitor } from '@test/fakes/networkMonitor';
import { openLink, pressControl, renderApp, restartApp, flushUpdates } from '@test/renderApp';

function renderForm(overrides = {}) {
  return renderApp({ path: 'feedback', ...overrides });
}

function typeMessage(text) {
  return flushUpdates(() => fireEvent.changeText(screen.getByLabelText('Message'), text));
}

async function sendMessage(text) {
  await typeMessage(text);
  await pressControl('Send');
}

describe('form', () => {
  it('sends the text with the selected category', async () => {
    const { feedbackClient } = await renderForm();
    await pressControl('Category: Idea', 'radio');
    await sendMessage('Add a widget.');
    expect(feedbackClient.requests).toMatchObject([{ category: 'idea', text: 'Add a widget.' }]);
  });

  it('counts an emoji as one character', async () => {
    await renderForm();
    await typeMessage('Hi 🌊');
    expect(screen.getByText('4 / 2,000')).toBeOnTheScreen();
  });

  it('refuses a blank message', async () => {
    await renderForm();
    await sendMessage('  ');
    expect(screen.getByText('Write a message first.')).toBeOnTheScreen();
  });

  it('refuses 2,001 characters and keeps all of them', async () => {
    await renderForm();
    await sendMessage('a'.repeat(2001));
    expect(screen.getByText(/up to 2,000 characters/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(2001));
  });

  it('keeps the text and says so when the storage is full', async () => {
    const { storage } = await renderForm();
    await typeMessage('Add a widget.');
    storage.isFull = true;
    await pressControl('Send');
    expect(screen.getByText(/Couldn’t save your message/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Add a widget.');
  });

  it('keeps the draft after leaving the screen', async () => {
    await renderForm();
    await typeMessage('Add a wid');
    await pressControl('Back');
    await openLink('feedback');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Add a wid');
  });

  it('starts the next message empty', async () => {
    await renderForm();
    await sendMessage('Add a widget.');
    await pressControl('Write another');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });
});

describe('attached station', () => {
  it.each([
    ['9447130', '9447130'],
    ['pug1701', 'PUG1701'],
    ['unknown', null],
  ])('sends the linked id %s as %s', async (linkedId, stationId) => {
    const { feedbackClient } = await renderForm({ path: `feedback?stationId=${linkedId}` });
    await sendMessage('It was late.');
    expect(feedbackClient.requests).toMatchObject([{ stationId }]);
  });

  it('omits a removed station', async () => {
    const { feedbackClient } = await renderForm({ path: 'feedback?stationId=9447130' });
    await pressControl('Remove station');
    await sendMessage('It was late.');
    expect(feedbackClient.requests).toMatchObject([{ stationId: null }]);
  });
});

describe('delivery status', () => {
  it.each([
    ['Message sent', 'sent'],
    ['Saved and waiting to send', 'failed'],
    ['Message not accepted', 'rejected'],
    ['Sending your message', new Promise(() => {})],
  ])('shows "%s"', async (title, result) => {
    await renderForm({ feedbackClient: createFakeFeedbackClient(result) });
    await sendMessage('Add a widget.');
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it('says that feedback is kept on the phone in a build without a relay', async () => {
    await renderForm({ feedbackClient: null });
    await typeMessage('Add a widget.');
    await pressControl('Save');
    expect(screen.getByRole('heading', { name: 'Kept on this phone' })).toBeOnTheScreen();
  });

  it('changes from waiting to sent on reconnect', async () => {
    const { networkMonitor } = await renderForm({
      networkMonitor: createFakeNetworkMonitor(false),
    });
    await sendMessage('Add a widget.');
    expect(screen.getByText('Waiting')).toBeOnTheScreen();
    await flushUpdates(() => networkMonitor.setOnline(true));
    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });
});

describe('earlier messages', () => {
  it('sends a waiting message on Try again', async () => {
    const { feedbackClient } = await renderForm({
      feedbackClient: createFakeFeedbackClient('failed'),
    });
    await sendMessage('Add a widget.');
    feedbackClient.getResult = () => 'sent';
    await pressControl('Try again');
    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  it('says when Try again fails', async () => {
    await renderForm({ feedbackClient: createFakeFeedbackClient('failed') });
    await sendMessage('Add a widget.');
    await pressControl('Try again');
    expect(screen.getByText(/Still couldn’t send/)).toBeOnTheScreen();
  });

  it.each(['Edit message', 'Edit and resend'])(
    'moves a rejected message into the form on "%s"',
    async (buttonName) => {
      await renderForm({ feedbackClient: createFakeFeedbackClient('rejected') });
      await sendMessage('Add a widget.');
      await pressControl(buttonName);
      expect(screen.getByLabelText('Message')).toHaveDisplayValue('Add a widget.');
      expect(screen.queryByText('Not accepted')).toBeNull();
    },
  );

  it('restores a deleted message on Undo', async () => {
    await renderForm();
    await sendMessage('Add a widget.');
    await pressControl('Delete message');
    expect(screen.queryByText('Add a widget.')).toBeNull();
    await pressControl('Undo');
    expect(screen.getByText('Add a widget.')).toBeOnTheScreen();
  });
});

describe('crash recovery', () => {
  function CrashingMapWebView() {
    throw new TypeError('Invalid station 9447130');
  }

  function renderCrash(overrides = {}) {
    return renderApp({ path: 'map', MapWebView: CrashingMapWebView, ...overrides });
  }

  // React logs each error that a boundary catches.
  let consoleError;
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => consoleError.mockRestore());

  it('shows the recovery screen when a screen throws', async () => {
    await renderCrash();
    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('returns to Home when the screen of the launch link throws', async () => {
    await renderCrash();
    await pressControl('Back to Home');
    expect(screen.getByText('Nearby')).toBeOnTheScreen();
  });

  it('sends the redacted report after a restart', async () => {
    const dependencies = await renderCrash({ networkMonitor: createFakeNetworkMonitor(false) });
    await restartApp({ ...dependencies, networkMonitor: createFakeNetworkMonitor(true) });
    expect(dependencies.feedbackClient.requests).toMatchObject([
      { category: 'crash', text: expect.stringMatching(/^TypeError: Invalid station …\n/) },
    ]);
  });
});
