import { noteServerTime, serverNowMs } from './serverClock';

const NOON = Date.parse('2027-01-05T12:00:00Z');
const iso = (ms) => new Date(ms).toISOString();

afterEach(() => jest.useRealTimers());

test.each([3_600_000, -3_600_000])(
  'a phone that is %d ms wrong tells the server’s time',
  (wrongMs) => {
    jest.useFakeTimers({ now: NOON + wrongMs });
    noteServerTime(iso(NOON), Date.now());
    jest.advanceTimersByTime(5000);

    expect(serverNowMs()).toBe(NOON + 5000);
  }
);

test('a slow reply does not turn the clock back', () => {
  jest.useFakeTimers({ now: NOON });
  noteServerTime(iso(NOON), NOON);
  jest.advanceTimersByTime(8000);
  noteServerTime(iso(NOON + 100), NOON);

  expect(serverNowMs()).toBe(NOON + 8000);
});
