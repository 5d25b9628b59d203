import { isRefreshDue } from './refreshSchedule';

const nowMs = Date.parse('2026-07-15T00:00:00Z');

describe('isRefreshDue', () => {
  it('is false before the scheduled time', () => {
    expect(isRefreshDue(Date.parse('2026-08-14T00:00:00Z'), nowMs)).toBe(false);
  });

  it('is true at the scheduled time', () => {
    expect(isRefreshDue(nowMs, nowMs)).toBe(true);
  });

  it('is true when the time was scheduled by a clock that was years ahead', () => {
    expect(isRefreshDue(Date.parse('2031-01-01T00:00:00Z'), nowMs)).toBe(true);
  });
});
