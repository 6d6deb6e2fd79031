import { errorStrings } from './errors';

test.each([
  [1, '1 minute', '1 menit'],
  [15, '15 minutes', '15 menit'],
  [60, '1 hour', '1 jam'],
  [121, '2 hours 1 minute', '2 jam 1 menit'],
  [1440, '24 hours', '24 jam'],
])('a lock of %i minutes reads "%s"', (minutesLeft, english, indonesian) => {
  expect(errorStrings.en.pin_locked({ minutesLeft })).toContain(` ${english}.`);
  expect(errorStrings.id.pin_locked({ minutesLeft })).toContain(
    ` ${indonesian}.`
  );
});

test.each([
  [45, '45 seconds'],
  [61, '2 minutes'],
  [82_790, '23 hours'],
])('a wait of %i seconds reads "%s"', (retryAfterSeconds, words) => {
  expect(errorStrings.en.rate_limited({ retryAfterSeconds })).toContain(
    ` ${words}.`
  );
});
