import { screen } from '@testing-library/react-native';

import { createFakeNetworkMonitor } from '@test/fakes/networkMonitor';
import { pressControl, renderApp } from '@test/renderApp';

it('shares the table of the date and datum on screen', async () => {
  const { shareSheet } = await renderApp({ path: 'station/9449880?date=2026-07-20&datum=MSL' });
  await pressControl('Share this day');
  expect(shareSheet.texts).toEqual([
    expect.stringContaining('July 20, 2026\nHeights in ft above MSL\n\n5:00 AM PDT · High 3.3 ft'),
  ]);
});

it('is disabled without predictions', async () => {
  await renderApp({ path: 'station/9449880', networkMonitor: createFakeNetworkMonitor(false) });
  expect(screen.getByRole('button', { name: 'Share this day' })).toBeDisabled();
});
