import { SECOND_MS } from '@topup/contract';
import { DIALECTS, SUPPLIER_DEFAULTS } from '../suppliers/settings';
import type { SupplierSettings } from '../suppliers/settings';
import {
  addressList,
  matching,
  oneOf,
  outsideUrl,
  secret,
  text,
  wholeNumber,
} from './environment';
import type { Environment, Parser } from './environment';

function callbackSecret(value: string): string {
  const inPath = matching(/^[\w-]{0,200}$/, 'letters, digits, - and _ only');
  return inPath(secret(value));
}

const path: Parser<string> = (value) =>
  matching(/^[\w./~-]+$/, 'a path such as /trx')(value).replace(/^\/*/, '/');

const fieldName = matching(
  /^(?!(?:memberID|dest|refID|sign|pin|password|check)$)\w+$/i,
  'a field such as counter, or product'
);

function orNone(parse: Parser<string>): Parser<string | null> {
  return (value) => (/^(none|off)$/i.test(value) ? null : parse(value));
}

/** Each optional setting's ending, and how it is read. */
const OPTIONS: {
  [Key in keyof typeof SUPPLIER_DEFAULTS]: [
    string,
    Parser<SupplierSettings[Key]>,
  ];
} = {
  name: ['NAME', matching(/^[\w .-]{1,40}$/, 'up to 40 letters and digits')],
  dialect: [
    'DIALECT',
    oneOf(...(Object.keys(DIALECTS) as (keyof typeof DIALECTS)[])),
  ],
  timeoutMs: [
    'TIMEOUT_SECONDS',
    (value) => wholeNumber(1, 50)(value) * SECOND_MS,
  ],
  maxCalls: ['MAX_CALLS', wholeNumber(1, 10_000)],
  lowBalance: ['LOW_BALANCE', wholeNumber(0, 1e12)],
  login: ['LOGIN', oneOf('signature', 'password')],
  balanceSignature: [
    'BALANCE_SIGNATURE',
    oneOf('empty_fields', 'check_balance'),
  ],
  orderPath: ['ORDER_PATH', path],
  checkPath: ['CHECK_PATH', path],
  balancePath: ['BALANCE_PATH', orNone(path)],
  repeatField: ['REPEAT_FIELD', orNone(fieldName)],
  zoneSeparator: ['ZONE_SEPARATOR', text],
};

export function readSupplier(env: Environment): SupplierSettings {
  const settings: SupplierSettings = {
    ...SUPPLIER_DEFAULTS,
    url: env.required('SUPPLIER_URL', outsideUrl),
    memberId: env.required('SUPPLIER_MEMBER_ID', text),
    pin: env.required('SUPPLIER_PIN', text),
    password: env.required('SUPPLIER_PASSWORD', text),
    callbackSecret: env.required('SUPPLIER_CALLBACK_SECRET', callbackSecret),
    callbackAddresses: env.required('SUPPLIER_CALLBACK_ADDRESSES', addressList),
  };
  for (const [key, [ending, parse]] of Object.entries(OPTIONS)) {
    const value = env.optional<unknown>(`SUPPLIER_${ending}`, parse);
    if (value !== undefined) Object.assign(settings, { [key]: value });
  }
  return settings;
}
