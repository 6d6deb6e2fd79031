import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { WORDINGS } from '../../../sandbox/src/supplier/h2h/wordings';
import {
  irsCallback,
  irsRefusal,
  irsReply,
} from '../../../sandbox/src/supplier/irs/wording';
import {
  jsonAnswer,
  jsonData,
  jsonRefusal,
  jsonWebhook,
} from '../../../sandbox/src/supplier/json/wording';
import { DIALECTS } from './settings';
import { SETTINGS } from './testing/hear';

const NOW = new Date();

/** Each dialect's stand-in wordings. A dialect with none fails here. */
const SPEAKERS = {
  h2h: Object.fromEntries(
    Object.entries(WORDINGS).map(([name, it]) => [
      name,
      { ...it, badLogin: it.notice('Pin Salah', 49) },
    ])
  ),
  irs: {
    usual: {
      reply: irsReply,
      callback: irsCallback,
      badLogin: irsRefusal('14', 'invalid Credential'),
    },
  },
  json: {
    usual: {
      reply: (told) => jsonAnswer(jsonData(told, NOW)).text,
      callback: (told) => jsonWebhook(told, NOW),
      badLogin: jsonRefusal('41', 'Signature tidak valid').text,
      balance: (deposit) => jsonAnswer({ deposit }).text,
    },
  },
};

const ORDER = {
  reference: 199_300_000_000_007,
  productCode: 'S10',
  destination: '081200000001',
};
const SEND = { kind: 'send', subject: ORDER };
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
          dialect.readReply(wording.reply(told), SEND),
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
        'tells a repeated $status, as a duplicate if a repeat can be an earlier order',
        (ending) => {
          const [reply] = reportsOf({ ...TOLD, ...ending, isRepeat: true });
          expect(reply).toMatchObject({
            verdict: ending.status,
            evidence: dialect.checkTerms(ORDER)?.isResend
              ? 'status'
              : 'duplicate',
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

      test('tells a refused login, to an order and to a probe', () => {
        expect(dialect.readReply(wording.badLogin, SEND)).toMatchObject({
          evidence: 'refusal',
          fault: 'login_refused',
        });
        expect(
          dialect.readReply(wording.badLogin, { kind: 'probe' }).fault
        ).toBe('login_refused');
      });

      test('reads the balance, if it has one', () => {
        const balance =
          wording.balance &&
          dialect.readReply(wording.balance(1_250_000), { kind: 'balance' })
            .balance;
        expect(balance).toBe(dialect.hasBalance ? 1_250_000 : undefined);
      });
    }
  );

  test('names nothing to buy in a probe', () => {
    const { path, json } = dialect.encode({ kind: 'probe' });
    const fields =
      json ?? Object.fromEntries(new URL(path, 'http://a').searchParams);
    expect(fields.product ?? fields.kodeproduk ?? fields.buyer_sku_code).toBe(
      ''
    );
  });

  test('takes no verdict from noise, and gives text that can be stored', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit: 'binary' }), fc.json()),
        (noise) => {
          for (const body of [noise, `\0${noise}\ud800`]) {
            const { verdict, text } = dialect.readReply(body, SEND);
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
