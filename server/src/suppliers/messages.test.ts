// Shapes from suppliers' manuals and open clients, with invented values and model-labelled readings.
import { describe, expect, test } from 'vitest';
import { priceBill } from '../bills/priceBill';
import { DIALECTS } from './settings';
import h2h from './testing/h2hMessages.json';
import { judged, SETTINGS } from './testing/hear';
import irs from './testing/irsMessages.json';
import json from './testing/jsonMessages.json';
import { readToken } from './text/readMeter';
import { readAnswer } from './transport';

const MESSAGES = { h2h, irs, json };
const QUESTIONS = { bill: 'bill', name: 'owner' };
const NOTHING = { verdict: 'unknown' };

function reportOf(dialect, message, expects) {
  const { kind, asked = [], http = 200, query, body = '', signature } = message;
  const [reference, productCode, destination, amount] = asked;
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  const isQuestion = kind in QUESTIONS;
  const subject = {
    reference,
    productCode,
    destination,
    amount,
    expects,
    isQuestion,
  };
  if (kind === 'callback') {
    const callback = {
      query: String(new URLSearchParams(query)),
      body: text,
      headers: { 'x-hub-signature': signature },
    };
    const news =
      !dialect.isForged?.(callback) && dialect.openCallback(callback);
    return news ? judged(kind, news.read(subject)) : NOTHING;
  }
  const request =
    kind === 'balance'
      ? { kind }
      : { kind: kind === 'check' ? kind : 'send', subject };
  const report = readAnswer(dialect.encode(request), http, text, (it) =>
    dialect.readReply(it, request)
  );
  if (kind === 'balance')
    return {
      ...report,
      ...(report.balance !== undefined && { verdict: 'success' }),
    };
  return isQuestion ? report : judged(request.kind, report);
}

describe.each(Object.keys(DIALECTS))('%s', (name) => {
  test.each(MESSAGES[name])('$kind %# for $asked', (message) => {
    const { kind, right, settings } = message;
    const dialect = DIALECTS[name]({ ...SETTINGS, ...settings });
    const { verdict, sn, cost, comingCost, balance, owner } = reportOf(
      dialect,
      message,
      QUESTIONS[kind] ?? ('total' in right ? 'bill' : undefined)
    );
    // A wallet's name check can quote figures too.
    const { bill } =
      kind === 'bill' || 'total' in right
        ? reportOf(dialect, message, 'bill')
        : {};
    const electricity = sn && readToken(sn);
    const priced = bill && priceBill(bill, message.rpIncludesFee ?? null);
    const read = {
      status: verdict,
      sn,
      cost,
      willCost: comingCost,
      balance,
      token: electricity?.token,
      name: (owner ?? bill)?.customerName ?? electricity?.meter.name,
      amount: priced?.amount,
      total: priced?.total,
      fee: bill?.adminFee,
      period: bill?.period || null,
      months: bill?.months,
    };
    const found = Object.keys(right).map((key) => [key, read[key] ?? null]);
    expect(Object.fromEntries(found)).toEqual(right);
  });
});
