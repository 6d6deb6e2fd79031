// Shapes from suppliers' manuals and open clients, with invented values and model-labelled readings.
import { expect, test } from 'vitest';
import { priceBill } from '../../bills/priceBill';
import { readToken } from '../text/readMeter';
import MESSAGES from '../testing/h2hMessages.json';
import { dialect, hear } from '../testing/hear';

const EXPECTS = { bill: 'bill', name: 'owner' };

function reportOf({ kind, asked = [], query, body = '', right }) {
  const [reference, productCode, destination] = asked;
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  if (kind === 'balance') return dialect.readReply(text);
  const expects = EXPECTS[kind] ?? ('total' in right ? 'bill' : undefined);
  const reading = { reference, productCode, destination, expects };
  if (kind in EXPECTS) return dialect.readReply(text, reading);
  const source = kind === 'reply' ? 'send' : kind;
  return hear(source, reading, text, String(new URLSearchParams(query)));
}

test.each(MESSAGES)('$kind %# for $asked', (message) => {
  const { verdict, sn, cost, balance, bill, owner } = reportOf(message);
  const electricity = sn && readToken(sn);
  const priced = bill && priceBill(bill, message.rpIncludesFee ?? null);
  const read = {
    status: verdict,
    sn,
    cost,
    balance,
    token: electricity?.token,
    name: (bill ?? owner)?.customerName ?? electricity?.meter.name,
    amount: priced?.amount,
    total: priced?.total,
    fee: bill?.adminFee,
    period: bill?.period || null,
    months: bill?.months,
  };
  const found = Object.keys(message.right).map((key) => [
    key,
    read[key] ?? null,
  ]);
  expect(Object.fromEntries(found)).toEqual(message.right);
});
