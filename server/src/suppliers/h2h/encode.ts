import { hash } from 'node:crypto';
import type { Account, HttpCall, Subject, SupplierRequest } from '../port';
import { fullDestination } from '../wire';

export interface H2hSettings extends Account {
  login: 'signature' | 'password';
  /** Suppliers sign a balance request in one of two ways. */
  balanceSignature: 'empty_fields' | 'check_balance';
  /** Null where a check is the order again, with check=1. */
  checkPath: string | null;
  balancePath: string | null;
  /** The field that numbers a day's repeats, where the supplier has one. */
  repeatField: string | null;
}

type Fields = Record<string, string>;

function orderFields(settings: H2hSettings, subject: Subject): Fields {
  const fields: Fields = {
    product: subject.productCode.toUpperCase(),
    dest: fullDestination(settings, subject),
    refID: String(subject.reference),
    qty: String(subject.amount ?? 1),
  };
  const repeat = subject.repeatNumber ?? 1;
  if (settings.repeatField === 'product') {
    if (repeat > 1) fields.product += `.${repeat}`;
  } else if (settings.repeatField) {
    fields[settings.repeatField] = String(repeat);
  }
  return fields;
}

function route(
  settings: H2hSettings,
  request: SupplierRequest
): [path: string, Fields] {
  const { checkPath, balancePath } = settings;
  const orderPath = settings.orderPath ?? '/trx';
  switch (request.kind) {
    case 'send':
      return [orderPath, orderFields(settings, request.subject)];
    case 'check':
      return checkPath
        ? [checkPath, { refID: String(request.subject.reference) }]
        : [
            orderPath,
            { ...orderFields(settings, request.subject), check: '1' },
          ];
    case 'probe':
      return [orderPath, { product: '', dest: '', refID: '', check: '1' }];
    case 'balance':
      return [balancePath ?? '', {}];
  }
}

export function encode(
  settings: H2hSettings,
  request: SupplierRequest
): HttpCall {
  const { pin, password } = settings;
  // Some servers upper-case the member and product before they hash.
  const memberID = settings.memberId.toUpperCase();
  const [path, fields] = route(settings, request);
  const { product = '', dest = '', refID = '' } = fields;
  const signed =
    request.kind === 'balance' && settings.balanceSignature === 'check_balance'
      ? ['CheckBalance', memberID]
      : [memberID, product, dest, refID];
  const text = ['OtomaX', ...signed, pin, password].join('|');
  const login: Fields =
    settings.login === 'password'
      ? { pin, password }
      : { sign: hash('sha1', text, 'base64url') };
  const query = new URLSearchParams({ memberID, ...fields, ...login });
  return { path: `${path}?${query}` };
}
