import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { flushUpdates } from './renderApp';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 5000 } } };

/** The station cards of a Home list, after a layout tall enough to render all of them. */
export async function listStationCards(listLabel) {
  const list = screen.getByLabelText(listLabel);
  fireEvent(list, 'layout', LAYOUT_EVENT);
  fireEvent(list, 'contentSizeChange', 390, 5000);
  // FlatList renders 10 rows a batch, 50 ms apart.
  for (let batch = 0; batch < 3; batch += 1) await act(() => jest.advanceTimersByTimeAsync(60));
  await flushUpdates();
  return within(list)
    .queryAllByRole('button')
    .filter((button) => within(button).queryByLabelText(/^(Tide|Current) station$/));
}
