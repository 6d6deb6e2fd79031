import { expect, test } from 'vitest';
import { TIMINGS } from './causes';
import { smsText } from './recipients';
import { whileAbsent, whilePresent } from './step';
import { describeEvent } from './wording';

const MINUTE = 60;
const HOUR = 3600;
const DOWN = { cause: 'supplier_down', subject: 'main' };

/** Looks every 10 s through spells of [seconds, trouble or nothing], and gives what was told, in Jakarta's time. */
function play(from, ...spells) {
  let atMs = Date.parse(`2027-01-06T${from}+07:00`);
  let alarm;
  const told = [];
  for (const [seconds, trouble] of spells) {
    for (const end = atMs + seconds * 1000; atMs < end; atMs += 10_000) {
      const now = new Date(atMs);
      const step = trouble
        ? whilePresent(alarm, trouble, now)
        : alarm && whileAbsent(alarm, now);
      alarm = step?.alarm;
      const time = new Date(atMs + 7 * HOUR * 1000).toISOString().slice(11, 19);
      if (step?.event) told.push(`${time} ${step.event.type}`);
    }
  }
  return told;
}

const times = (count, ...spells) => Array(count).fill(spells).flat();

test('an outage of hours is one message and one all-clear, and a blip is none', () => {
  expect(play('01:00', [3 * HOUR, DOWN], [2 * HOUR])).toEqual([
    '01:00:30 raised',
    '04:05:00 cleared',
  ]);
  expect(play('01:00', [20, DOWN], [HOUR], [20, DOWN], [HOUR])).toEqual([]);
});

test.each([10, MINUTE, 4 * MINUTE])(
  'one that flaps, with %i s of calm each time, is still one',
  (calm) => {
    const told = play('01:00', ...times(40, [20, DOWN], [calm]), [2 * HOUR]);
    expect(told.map((line) => line.slice(9))).toEqual(['raised', 'cleared']);
  }
);

test.each([6, 20, 50])(
  'one that returns %i minutes after each recovery is told only once more',
  (minutes) => {
    const spells = times(12, [MINUTE, DOWN], [minutes * MINUTE]);
    expect(play('01:00', ...spells, [2 * HOUR])).toHaveLength(4);
  }
);

test('what is new in a queue is told at most once an hour', () => {
  const held = (mark) => ({ cause: 'payments_held', subject: '', mark });
  const arrivals = [1, 2, 3, 4].map((mark) => [10 * MINUTE, held(mark)]);
  expect(play('01:00', ...arrivals, [5 * HOUR, held(4)])).toEqual([
    '01:00:30 raised',
    '02:00:30 worsened',
  ]);
});

test('a chore and its all-clear wait for the morning', () => {
  const reset = { cause: 'pin_resets', subject: '' };
  expect(play('23:00', [21.5 * HOUR, reset], [12 * HOUR])).toEqual([
    '07:00:00 raised',
    '07:00:00 cleared',
  ]);
  expect(play('23:00', [HOUR, reset], [12 * HOUR])).toEqual([]);
});

test.each(['id', 'en'])(
  'every message in %s fits one plain SMS',
  (language) => {
    for (const cause of Object.keys(TIMINGS)) {
      for (const type of ['raised', 'cleared']) {
        const event = {
          type,
          cause,
          subject: 'x'.repeat(40),
          detail: 'no_connection',
          figure: 999_999_999_999,
          since: new Date('2027-01-01'),
          createdAt: new Date('2027-01-06'),
        };
        const text = smsText('Tokô “Pulsa” 🎉 [Sejahtera Abadi] Sentosa', [
          describeEvent(event, language),
        ]);
        expect(text).toMatch(/^Toko Pulsa[\w .,:%/()-]{20,150}$/);
      }
    }
  }
);
