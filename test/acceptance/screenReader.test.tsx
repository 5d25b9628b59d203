import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, RefreshControl } from 'react-native';

import { MINUTE_MS } from '@/domain/time';

import { getTab, pressControl, renderApp, flushUpdates } from '../renderApp';
import { renderAppWithFavorites } from '../renderFavoritesApp';

const FAVORITES = [['9449880'], ['9447130']];

function advanceTime(durationMs) {
  return flushUpdates(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Waits out the debounce and returns the texts announced since the previous call. */
async function takeAnnouncements() {
  await advanceTime(1000);
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  const texts = announce.mock.calls.map(([text]) => text);
  announce.mockClear();
  return texts;
}

function typeText(label, text) {
  const field = screen.getByLabelText(label);
  return flushUpdates(() => fireEvent.changeText(field, text));
}

beforeEach(() => jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear());

describe('tabs', () => {
  it.each([
    ['Map', 'Map, tab, 2 of 4'],
    ['Recents', 'Recents, tab, 3 of 3'],
  ])('identifies %s as a tab', async (name, expectedIosLabel) => {
    await renderApp();
    const expectedLabel = Platform.select({ ios: expectedIosLabel, android: name });
    expect(getTab(name)).toHaveAccessibleName(expectedLabel);
  });
});

describe('announcements', () => {
  it('speaks the station count once after several keystrokes', async () => {
    await renderApp({ path: 'stations' });
    for (const text of ['944', '94498', '9449880']) await typeText('Search by name or ID', text);
    expect(await takeAnnouncements()).toEqual(['1 station']);
  });

  it('speaks a search without results', async () => {
    await renderApp({ path: 'stations' });
    await typeText('Search by name or ID', 'qqqqzzzz');
    expect(await takeAnnouncements()).toEqual(['No stations found']);
  });

  it('speaks the planner results when they load', async () => {
    await renderApp({ path: 'station/PUG1701/planner' });
    expect(await takeAnnouncements()).toEqual(['118 results · Current under 0.5 kn · PDT']);
  });

  it('speaks the error of the threshold field', async () => {
    await renderApp({ path: 'station/9449880/planner' });
    await takeAnnouncements();
    await typeText(/^Height \(/, '500');
    expect(await takeAnnouncements()).toEqual([expect.stringMatching(/100/)]);
  });

  it('speaks the error of the message field', async () => {
    await renderApp({ path: 'feedback' });
    await typeText('Message', 'a'.repeat(2001));
    expect(await takeAnnouncements()).toEqual([expect.stringMatching(/2,000/)]);
  });

  it('is silent when the month table opens', async () => {
    await renderApp({ path: 'station/9449880/month' });
    expect(await takeAnnouncements()).toEqual([]);
  });

  it('speaks each month, the initial one included, after a step', async () => {
    await renderApp({ path: 'station/9449880/month' });
    await pressControl('Next month');
    expect(await takeAnnouncements()).toEqual(['August 2026']);
    await pressControl('Previous month');
    expect(await takeAnnouncements()).toEqual(['July 2026']);
  });

  it('speaks only the time at which the cursor stops', async () => {
    await renderAppWithFavorites(FAVORITES, { path: 'compare' });
    await pressControl('15 minutes later');
    await pressControl('15 minutes later');
    expect(await takeAnnouncements()).toEqual(['11:30 AM PDT']);
  });

  it('is silent while the cursor follows the clock', async () => {
    const { clock } = await renderAppWithFavorites(FAVORITES, { path: 'compare' });
    await flushUpdates(() => clock.advanceTime(MINUTE_MS));
    expect(await takeAnnouncements()).toEqual([]);
  });

  it('speaks the outcome of Refresh all and not its progress', async () => {
    const { predictionSource } = await renderAppWithFavorites(FAVORITES, { path: 'settings' });
    predictionSource.suspend();
    await pressControl('Refresh all');
    expect(await takeAnnouncements()).toEqual([]);
    await flushUpdates(() => predictionSource.resume());
    expect(await takeAnnouncements()).toEqual(['Favorites are up to date']);
  });

  it('speaks a failed pull to refresh once while Settings is mounted', async () => {
    const { predictionSource } = await renderAppWithFavorites(FAVORITES, { path: 'settings' });
    await pressControl('Home', 'tab');
    await pressControl('Favorites', 'tab');
    predictionSource.failWith('timeout');
    predictionSource.suspend();
    const refreshControl = screen.UNSAFE_getAllByType(RefreshControl).at(-1);
    await flushUpdates(() => void refreshControl.props.onRefresh());
    await flushUpdates(() => predictionSource.resume());
    expect(await takeAnnouncements()).toHaveLength(1);
  });
});

describe('snackbar', () => {
  async function removeFavorite(options = {}) {
    await renderAppWithFavorites(FAVORITES, { path: 'station/9449880', ...options });
    await pressControl('Remove from favorites');
  }

  const WITH_SCREEN_READER = { isScreenReaderEnabled: async () => true };

  it('speaks its message once', async () => {
    await removeFavorite(WITH_SCREEN_READER);
    expect(await takeAnnouncements()).toEqual([expect.stringMatching(/Friday Harbor/)]);
  });

  it('speaks a message again when it replaces the same text', async () => {
    const { shareSheet } = await renderApp({ path: 'station/9449880' });
    shareSheet.isFailing = true;
    await pressControl(/^Share/);
    await takeAnnouncements();
    await pressControl(/^Share/);
    expect(await takeAnnouncements()).toEqual(['Couldn’t open sharing. Try again.']);
  });

  it('hides an action after a timeout without a screen reader', async () => {
    await removeFavorite();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    await advanceTime(10_000);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('keeps an action with a screen reader', async () => {
    await removeFavorite(WITH_SCREEN_READER);
    await advanceTime(MINUTE_MS);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('hides a kept action on Dismiss', async () => {
    await removeFavorite(WITH_SCREEN_READER);
    await pressControl('Dismiss');
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});
