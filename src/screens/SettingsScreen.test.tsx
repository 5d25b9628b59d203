import { screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { Linking } from 'react-native';

import { createFakeLocationProvider } from '@test/fakes/locationProvider';
import { pressControl, renderApp, restartApp } from '@test/renderApp';

it.each([
  ['Distance: km', /^0\.8 km N /],
  ['Clock: 24 h', 'High 17:00 PDT · 6.6 ft'],
  ['Time zone: Device', 'High 8:00 PM EDT · 6.6 ft'],
])('applies "%s" to a screen that is already open', async (option, expectedText) => {
  await renderApp({ locationProvider: createFakeLocationProvider({ permission: 'granted' }) });
  await pressControl('Settings', 'tab');
  await pressControl(option, 'radio');
  await pressControl('Home', 'tab');
  expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
});

it('keeps a unit after a restart', async () => {
  const dependencies = await renderApp({ path: 'settings' });
  await pressControl('Speed: m/s', 'radio');
  await restartApp(dependencies, 'settings');
  expect(screen.getByRole('radio', { name: 'Speed: m/s' })).toBeChecked();
});

describe('the theme of native surfaces', () => {
  it.each([
    ['system', 'unspecified'],
    ['light', 'light'],
    ['dark', 'dark'],
    ['nightRed', 'dark'],
  ])('launches %s with the color scheme "%s"', async (theme, expectedColorScheme) => {
    const { setColorScheme } = await renderApp({ path: 'settings', settings: { theme } });
    expect(setColorScheme.mock.calls).toEqual([[expectedColorScheme]]);
  });

  it('returns to the color scheme of the system', async () => {
    const { setColorScheme } = await renderApp({ path: 'settings', settings: { theme: 'dark' } });
    await pressControl('Theme: System', 'radio');
    expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
  });

  it.each([
    ['light', { style: 'dark', hidden: false }],
    ['dark', { style: 'light', hidden: false }],
    ['nightRed', { style: 'light', hidden: true }],
  ])('gives the navigation bar in %s the props %j', async (theme, expectedProps) => {
    await renderApp({ path: 'settings', settings: { theme } });
    expect(screen.UNSAFE_getByType(NavigationBar).props).toEqual(expectedProps);
  });
});

it('opens the feedback form', async () => {
  await renderApp({ path: 'settings' });
  await pressControl(/^Send feedback/);
  expect(screen.getByRole('heading', { name: 'Feedback' })).toBeOnTheScreen();
});

describe('About', () => {
  it('shows the disclaimer and the version', async () => {
    await renderApp({ path: 'settings' });
    await pressControl(/^About and disclaimer/);
    expect(screen.getByText('Not for primary navigation')).toBeOnTheScreen();
    expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
  });

  it('credits every data source', async () => {
    await renderApp({ path: 'about' });
    const sources = [
      'CO-OPS',
      'U.S. Coast Guard',
      'David Flater’s XTide',
      '© OpenStreetMap contributors',
      'GSHHG',
      'Natural Earth',
      'GeoNames',
      'U.S. Census Bureau',
      'U.S. Geological Survey',
    ];
    const isMissing = (source) => screen.queryAllByText(source, { exact: false }).length === 0;
    expect(sources.filter(isMissing)).toEqual([]);
  });

  it('shows the text of the LGPL', async () => {
    await renderApp({ path: 'about' });
    await pressControl(/^GSHHG license/);
    expect(screen.getByRole('heading', { name: '0. Additional Definitions.' })).toBeOnTheScreen();
  });

  it('shows the text of the GPL, which the LGPL incorporates', async () => {
    await renderApp({ path: 'about/license' });
    await pressControl('License: GPL 3', 'radio');
    expect(screen.getByText('END OF TERMS AND CONDITIONS')).toBeOnTheScreen();
  });

  it('names the address when no browser opens a link', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler for the URL.'));
    await renderApp({ path: 'about' });
    await pressControl('NOAA Tides & Currents', 'link');
    expect(screen.getByText('Couldn’t open https://tidesandcurrents.noaa.gov')).toBeOnTheScreen();
  });
});
