import { formatElapsedTime } from './elapsedTime';

it.each([
  [-5, 'Just now'],
  [0.9, 'Just now'],
  [59, '59 min ago'],
  [60, '1 h ago'],
  [1439, '23 h ago'],
  [1440, '1 day ago'],
  [4400, '3 days ago'],
])('formats %s minutes as "%s"', (minutes, expected) => {
  expect(formatElapsedTime(minutes * 60_000)).toBe(expected);
});
