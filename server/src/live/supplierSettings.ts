import { SECOND_MS } from '@topup/contract';
import { DIALECTS, SUPPLIER_DEFAULTS } from '../suppliers/settings';
import type { SupplierSettings } from '../suppliers/settings';
import {
  addressList,
  matching,
  oneOf,
  onOrOff,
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

const numberList: Parser<number[]> = (value) =>
  matching(
    /^\d+([ ,;]+\d+)*$/,
    'numbers, separated by commas'
  )(value)
    .split(/\D+/)
    .map(Number);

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
  refusalCodes: ['REFUSAL_CODES', numberList],
  webhookSecret: ['WEBHOOK_SECRET', text],
  feedUrl: ['FEED_URL', outsideUrl],
  readsFeed: ['SYNC', onOrOff],
};

const SUPPLIERS_MAX = 9;

/** Beside a member ID and a password. */
const CREDENTIALS: Record<SupplierSettings['dialect'], string[]> = {
  h2h: ['PIN'],
  irs: ['PIN', 'USERNAME'],
  json: [],
};

function readSupplier(
  env: Environment,
  prefix: string,
  name: string
): SupplierSettings {
  const options = { ...SUPPLIER_DEFAULTS, name };
  for (const [key, [ending, parse]] of Object.entries(OPTIONS)) {
    const value = env.optional<unknown>(prefix + ending, parse);
    if (value !== undefined) Object.assign(options, { [key]: value });
  }
  const credential = (ending: string) =>
    CREDENTIALS[options.dialect].includes(ending)
      ? env.required(prefix + ending, text)
      : '';
  return {
    ...options,
    url: env.required(`${prefix}URL`, outsideUrl),
    memberId: env.required(`${prefix}MEMBER_ID`, text),
    username: credential('USERNAME'),
    pin: credential('PIN'),
    password: env.required(`${prefix}PASSWORD`, text),
    callbackSecret: env.required(`${prefix}CALLBACK_SECRET`, callbackSecret),
    callbackAddresses: env.required(`${prefix}CALLBACK_ADDRESSES`, addressList),
  };
}

export function readSuppliers(env: Environment): SupplierSettings[] {
  const suppliers = [readSupplier(env, 'SUPPLIER_', SUPPLIER_DEFAULTS.name)];
  for (let number = 2; number <= SUPPLIERS_MAX; number += 1) {
    const prefix = `SUPPLIER_${number}_`;
    if (
      !env.has(
        ...['URL', 'NAME', 'DIALECT', 'MEMBER_ID'].map((it) => prefix + it)
      )
    )
      continue;
    const supplier = readSupplier(env, prefix, `supplier-${number}`);
    for (const [key, ending] of [
      ['name', 'NAME'],
      ['callbackSecret', 'CALLBACK_SECRET'],
    ] as const) {
      if (
        supplier[key] &&
        suppliers.some((other) => other[key] === supplier[key])
      ) {
        env.problems.push(
          `${prefix}${ending} must differ from every other supplier’s`
        );
      }
    }
    suppliers.push(supplier);
  }
  return suppliers;
}
