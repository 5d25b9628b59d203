import { getSky } from './sky';

const FRIDAY_HARBOR = { lat: 48.5453, lon: -123.0125 };

it.each([
  ['12:00', 'day'],
  ['21:10', 'twilight'],
  ['23:30', 'night'],
])('gives the sky at %s PDT in July the phase %s', (time, expectedPhase) => {
  expect(getSky(FRIDAY_HARBOR, Date.parse(`2026-07-17T${time}-07:00`)).phase).toBe(expectedPhase);
});

it('shows no moon at midnight under a new moon', () => {
  expect(getSky(FRIDAY_HARBOR, Date.parse('2026-08-13T01:00-07:00')).luminary).toBeNull();
});
