import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeStorage } from '@test/fakes/storage';
import {
  getTab,
  openLink,
  pressControl,
  renderApp,
  restartApp,
  flushUpdates,
} from '@test/renderApp';

const FIRST_LAUNCH = { settings: { disclaimerAcceptedAt: null } };

describe('disclaimer', () => {
  it('blocks the app and its requests until it is accepted', async () => {
    const { predictionSource } = await renderApp({ ...FIRST_LAUNCH, path: 'station/9449880' });
    expect(screen.getByText('Not for primary navigation')).toBeOnTheScreen();
    expect(predictionSource.requests).toEqual([]);
  });

  it('opens Home on Accept', async () => {
    await renderApp(FIRST_LAUNCH);
    await pressControl('Accept');
    expect(getTab('Home', { selected: true })).toBeOnTheScreen();
  });

  it('stays accepted after a restart', async () => {
    const dependencies = await renderApp(FIRST_LAUNCH);
    await pressControl('Accept');
    await restartApp(dependencies);
    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  });

  it('continues to the link that launched the app', async () => {
    await renderApp({ ...FIRST_LAUNCH, path: 'station/9449880' });
    await pressControl('Accept');
    expect(screen.getByText('Tide · 9449880')).toBeOnTheScreen();
  });

  it('continues to a link that arrived while it was shown', async () => {
    await renderApp(FIRST_LAUNCH);
    await openLink('station/9449880');
    await pressControl('Accept');
    expect(screen.getByText('Tide · 9449880')).toBeOnTheScreen();
  });
});

describe('links', () => {
  it('accepts an id and a datum in any case', async () => {
    await renderApp({ path: 'station/9449880?datum=msl' });
    expect(screen.getByRole('button', { name: 'Datum: MSL' })).toBeOnTheScreen();
    await openLink('station/pug1701?bin=24');
    expect(screen.getByText(/^Current · PUG1701/)).toBeOnTheScreen();
  });

  it.each([
    ['station/0000000', 'Station not found'],
    ['station/9449880?date=2027-02-30', 'This link has a wrong date'],
    ['station/9449880?date=2101-01-01', 'This link has a wrong date'],
    ['station/8518919?datum=MSL', 'This link has a wrong datum'],
    ['station/9449880?datum=MSL&datum=MLW', 'This link has a wrong datum'],
    ['station/PUG1701?bin=3', 'This link has a wrong bin'],
    ['harbor/9449880', 'This link leads nowhere'],
  ])('answers %s with "%s"', async (path, expectedTitle) => {
    await renderApp({ path });
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('opens a launch link that the system takes a second to report', async () => {
    const delayedUrl = new Promise((resolve) => setTimeout(resolve, 1000, 'fairtide://about'));
    jest.mocked(Linking.getInitialURL).mockReturnValueOnce(delayedUrl);
    await renderApp();
    await flushUpdates(() => jest.advanceTimersByTimeAsync(1000));
    expect(screen.getByText('About Fairtide')).toBeOnTheScreen();
  });

  it('leads back from a linked station to Home', async () => {
    await renderApp({ path: 'station/9449880' });
    await pressControl('Back');
    expect(getTab('Home', { selected: true })).toBeOnTheScreen();
  });
});

it('offers a retry when the storage cannot be read at launch', async () => {
  const storage = createFakeStorage();
  const readSpy = jest
    .spyOn(storage, 'getItem')
    .mockRejectedValue(new Error('Database is locked.'));
  await renderApp({ storage });
  readSpy.mockRestore();
  await pressControl('Try again');
  expect(getTab('Home')).toBeOnTheScreen();
});
