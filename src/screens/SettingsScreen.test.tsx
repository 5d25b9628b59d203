import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeLocationProvider } from '@test/fakes/locationProvider';
import { press, renderApp, restartApp } from '@test/renderApp';

it.each([
  ['km', /^0\.8 km N /],
  ['24 h', 'High 17:00 PDT · 6.6 ft'],
  ['Device', 'High 8:00 PM EDT · 6.6 ft'],
])('applies "%s" to a screen that is already open', async (option, expectedText) => {
  await renderApp({ locationProvider: createFakeLocationProvider({ permission: 'granted' }) });
  await press('Settings', 'tab');
  await press(option, 'radio');
  await press('Home', 'tab');
  expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
});

it('keeps a unit after a restart', async () => {
  const dependencies = await renderApp({ path: 'settings' });
  await press('m/s', 'radio');
  await restartApp(dependencies, 'settings');
  expect(screen.getByRole('radio', { name: 'm/s' })).toBeChecked();
});

it('opens the feedback form', async () => {
  await renderApp({ path: 'settings' });
  await press(/^Send feedback/);
  expect(screen.getByRole('heading', { name: 'Feedback' })).toBeOnTheScreen();
});

describe('About', () => {
  it('shows the disclaimer and the version', async () => {
    await renderApp({ path: 'settings' });
    await press(/^About and disclaimer/);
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

  it('names the address when no browser opens a link', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler for the URL.'));
    await renderApp({ path: 'about' });
    await press('NOAA Tides & Currents', 'link');
    expect(screen.getByText('Couldn’t open https://tidesandcurrents.noaa.gov')).toBeOnTheScreen();
  });
});
