import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { WORDINGS } from '../../../sandbox/src/supplier/wordings';
import { DIALECTS } from './settings';
import { SETTINGS } from './testing/hear';

/** Each dialect's stand-in wordings. A dialect with none fails here. */
const SPEAKERS = { h2h: WORDINGS };

const ORDER = {
  reference: 199_300_000_000_007,
  productCode: 'S10',
  destination: '081200000001',
};
const TOLD = { ...ORDER, product: 'S10', cost: 10_250, balance: 489_750 };
const ENDINGS = [
  { status: 'pending', code: 2, detail: null },
  { status: 'success', code: 20, detail: '0410 22.B' },
  { status: 'failed', code: 52, detail: 'Nomor tujuan salah' },
];

describe.each(Object.entries(DIALECTS))('the %s dialect', (name, create) => {
  const dialect = create(SETTINGS);

  describe.each(Object.entries(SPEAKERS[name]))(
    'worded as %s',
    (_, wording) => {
      function reportsOf(told) {
        const { query, body = '' } = wording.callback(told);
        const callback = dialect.openCallback({
          query: String(new URLSearchParams(query)),
          body,
        });
        expect(callback.reference).toBe(ORDER.reference);
        return [
          dialect.readReply(wording.reply(told), ORDER),
          callback.read(ORDER),
        ];
      }

      test.each(ENDINGS)(
        'reads $status, by reply and by callback',
        (ending) => {
          const { status, detail } = ending;
          for (const report of reportsOf({ ...TOLD, ...ending })) {
            expect(report).toMatchObject({
              verdict: status,
              evidence: 'status',
              balance: 489_750,
            });
            expect([report.sn, report.cost, report.reason]).toEqual(
              status === 'failed'
                ? [undefined, undefined, 'wrong_destination']
                : [detail ?? undefined, 10_250, undefined]
            );
          }
        }
      );

      test.each(ENDINGS)(
        'marks a repeated $status as a duplicate',
        (ending) => {
          const [reply] = reportsOf({ ...TOLD, ...ending, isRepeat: true });
          expect(reply).toMatchObject({
            verdict: ending.status,
            evidence: 'duplicate',
          });
        }
      );

      test.each(ENDINGS)(
        "takes no verdict from another number's $status",
        (ending) => {
          const reports = reportsOf({
            ...TOLD,
            ...ending,
            destination: '081200000002',
          });
          expect(reports.map(({ verdict }) => verdict)).toEqual([
            'unknown',
            'unknown',
          ]);
        }
      );

      test('tells a refused login, and reads the balance', () => {
        expect(
          dialect.readReply(wording.notice('Pin Salah', 49), ORDER)
        ).toMatchObject({
          evidence: 'refusal',
          fault: 'login_refused',
        });
        expect(dialect.readReply(wording.balance(1_250_000)).balance).toBe(
          1_250_000
        );
      });
    }
  );

  test('takes no verdict from noise, and gives text that can be stored', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit: 'binary' }), fc.json()),
        (noise) => {
          for (const body of [noise, `\0${noise}\ud800`]) {
            const { verdict, text } = dialect.readReply(body, ORDER);
            expect(verdict).toBe('unknown');
            expect(text.isWellFormed() && !text.includes('\0')).toBe(true);
            expect(dialect.openCallback({ query: body, body })).toBeUndefined();
          }
        }
      ),
      { seed: 1 }
    );
  });
});
