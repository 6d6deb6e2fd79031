import { hash } from 'node:crypto';
import type { Account, HttpCall, Subject, SupplierRequest } from '../port';
import { fullDestination } from '../wire';

export interface JsonSettings extends Account {
  webhookSecret: string | null;
}

export const METER_LOOKUP_CODE = 'inquiry-pln';

/** Bills and open amounts are asked about and then paid, under one reference. */
export function isPostpaid({ expects, amount }: Subject): boolean {
  return expects === 'bill' || Boolean(amount);
}

export function isMeterLookup({ isQuestion, productCode }: Subject): boolean {
  return isQuestion === true && productCode === METER_LOOKUP_CODE;
}

export function signedCall(
  { memberId: username, password: apiKey }: JsonSettings,
  path: string,
  signed: string,
  fields: object
): HttpCall {
  const sign = hash('md5', username + apiKey + signed, 'hex');
  return { path, json: { username, ...fields, sign }, tellsInErrors: true };
}

function commandFields(kind: 'send' | 'check', subject: Subject) {
  if (!isPostpaid(subject)) return { max_price: subject.maxCost };
  if (kind === 'check') return { commands: 'status-pasca' };
  return subject.isQuestion
    ? { commands: 'inq-pasca', amount: subject.amount ?? undefined }
    : { commands: 'pay-pasca' };
}

export function encode(
  settings: JsonSettings,
  request: SupplierRequest
): HttpCall {
  const order = (
    reference: string,
    code: string,
    number: string,
    more: object
  ) =>
    signedCall(settings, settings.orderPath ?? '/transaction', reference, {
      buyer_sku_code: code,
      customer_no: number,
      ref_id: reference,
      ...more,
    });
  if (!('subject' in request)) {
    return request.kind === 'balance'
      ? signedCall(settings, '/cek-saldo', 'depo', { cmd: 'deposit' })
      : order('probe', '', '', { commands: 'status-pasca' });
  }
  const { kind, subject } = request;
  const number = fullDestination(settings, subject);
  if (isMeterLookup(subject)) {
    return signedCall(settings, '/inquiry-pln', number, {
      customer_no: number,
    });
  }
  return order(String(subject.reference), subject.productCode, number, {
    ...commandFields(kind, subject),
    allow_dot: number.includes('.') || undefined,
  });
}
