import { demoProduct, thousands } from './demoProduct';
import type { DemoProduct } from './demoProduct';

/** The stand-in supplier answers a product with this prefix as a question. */
export const QUESTION_PREFIX = 'CEK';

export const METER_CODE = 'METER';

/** By the prefix of their products' codes. */
export const WALLET_NAMES = {
  DANA: 'DANA',
  GOPAY: 'GoPay',
  OVO: 'OVO',
  SHOPEE: 'ShopeePay',
  LINKAJA: 'LinkAja',
};

function balances(
  categoryCode: string,
  brands: Record<string, string>,
  values: number[],
  fee: number
): DemoProduct[] {
  return Object.entries(brands).flatMap(([prefix, operator]) =>
    values.map((value) =>
      demoProduct({
        categoryCode,
        operator,
        code: `${prefix}${value}`,
        name: `${operator} ${thousands(value)}`,
        basePrice: value * 1000 + fee,
        cost: value * 1000 + fee / 2,
      })
    )
  );
}

const ELECTRICITY = balances(
  'electricity_token',
  { PLN: 'Token PLN' },
  [20, 50, 100, 200, 500, 1000],
  500
).map((product) => ({ ...product, operator: null }));

const WALLETS = [
  ...balances('e_wallet', WALLET_NAMES, [10, 20, 50, 100, 200], 800),
  ...Object.entries(WALLET_NAMES).map(([prefix, operator]) =>
    demoProduct({
      categoryCode: 'e_wallet',
      operator,
      code: `${prefix}BEBAS`,
      name: `${operator} Bebas Nominal`,
      basePrice: 1000,
      cost: 200,
      openAmount: { min: 10_000, max: 2_000_000, step: 1 },
    })
  ),
];

const CARDS = balances(
  'e_money',
  { EMONEY: 'Mandiri e-money', BRIZZI: 'BRIZZI', TAPCASH: 'TapCash' },
  [20, 50, 100, 200],
  1500
);

function game(
  prefix: string,
  operator: string,
  unit: string,
  prices: Record<number, number>,
  rules: Partial<DemoProduct>
): DemoProduct[] {
  return Object.entries(prices).map(([count, basePrice]) =>
    demoProduct({
      categoryCode: 'game_voucher',
      operator,
      code: `${prefix}${count}`,
      name: `${operator} ${count} ${unit}`,
      basePrice,
      ...rules,
    })
  );
}

const NUMERIC_ID = {
  destinationKind: 'digits',
  destinationPattern: '^\\d{5,15}$',
} as const;

const GAMES = [
  ...game(
    'FF',
    'Free Fire',
    'Diamonds',
    { 70: 9500, 140: 18_900, 355: 47_000, 720: 94_000 },
    NUMERIC_ID
  ),
  ...game(
    'ML',
    'Mobile Legends',
    'Diamonds',
    { 28: 7900, 86: 21_500, 172: 42_800, 344: 85_500 },
    { ...NUMERIC_ID, zonePattern: '^\\d{4,5}$' }
  ),
  ...game(
    'PUBG',
    'PUBG Mobile',
    'UC',
    { 60: 14_500, 325: 72_000, 660: 143_000 },
    NUMERIC_ID
  ),
];

const BILLERS = (
  [
    ['PLNBILL', 'PLN', 'PLN Pascabayar', '^\\d{12}$'],
    ['BPJSBILL', 'BPJS', 'BPJS Kesehatan', '^(\\d{13}|\\d{16})$'],
    ['PDAMBDG', 'PDAM', 'PDAM Kota Bandung', null],
    ['PDAMSBY', 'PDAM', 'PDAM Kota Surabaya', null],
    ['PDAMMKS', 'PDAM', 'PDAM Kota Makassar', null],
    ['TELKOMBILL', 'Telkom', 'Telkom dan IndiHome', '^\\d{9,13}$'],
    ['HALOBILL', 'Postpaid mobile', 'Telkomsel Halo', 'phone'],
    ['XLBILL', 'Postpaid mobile', 'XL Prioritas', 'phone'],
    ['FIFBILL', 'Multifinance', 'FIF', null],
    ['ADIRABILL', 'Multifinance', 'Adira Finance', null],
  ] as const
).map(([code, operator, name, rule]) =>
  demoProduct({
    categoryCode: 'bills',
    code,
    operator,
    name,
    basePrice: 0,
    inquiryCode: QUESTION_PREFIX + code,
    ...(rule === 'phone'
      ? { destinationKind: rule }
      : { destinationPattern: rule }),
  })
);

export const OTHER_PRODUCTS = [
  ...ELECTRICITY,
  ...WALLETS,
  ...CARDS,
  ...GAMES,
  ...BILLERS,
];
