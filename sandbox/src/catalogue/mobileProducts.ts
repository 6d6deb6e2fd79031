import { demoProduct, thousands } from './demoProduct';
import type { DemoProduct } from './demoProduct';

interface Brand {
  operator: string;
  prefix: string;
  /** What it calls its data packages. */
  line: string;
  /** Its prices, against Telkomsel's. */
  priceLevel: number;
  serialDigits?: number;
}

const BRANDS: Brand[] = [
  {
    operator: 'Telkomsel',
    prefix: 'TSEL',
    line: 'Internet',
    priceLevel: 1,
    serialDigits: 12,
  },
  { operator: 'by.U', prefix: 'BYU', line: 'Kuota', priceLevel: 0.9 },
  { operator: 'Indosat', prefix: 'ISAT', line: 'Freedom', priceLevel: 0.88 },
  {
    operator: 'XL',
    prefix: 'XL',
    line: 'Xtra',
    priceLevel: 0.92,
    serialDigits: 12,
  },
  { operator: 'Axis', prefix: 'AXIS', line: 'Bronet', priceLevel: 0.82 },
  { operator: 'Tri', prefix: 'TRI', line: 'Happy', priceLevel: 0.8 },
  { operator: 'Smartfren', prefix: 'SMART', line: 'Nonstop', priceLevel: 0.85 },
];

/** Gigabytes, days, and Telkomsel's price in thousands. */
type Quota = [gigabytes: number, days: number, price: number];

const DATA: Quota[] = [
  [1, 1, 5],
  [2, 3, 10],
  [3, 7, 18],
  [7, 7, 28],
  [4, 30, 25],
  [10, 30, 50],
  [18, 30, 75],
  [30, 30, 100],
  [55, 30, 150],
];
const VOUCHERS: Quota[] = [
  [1.5, 3, 9],
  [3, 5, 14],
  [5, 7, 24],
  [12, 30, 55],
];
const STARTERS: Quota[] = [
  [3, 30, 20],
  [9, 30, 42],
];

/** Same-network minutes, all-network minutes, SMS, days, price in thousands. */
const CALLS = [
  [100, 10, 0, 1, 4],
  [0, 0, 200, 1, 2],
  [300, 30, 0, 7, 15],
  [200, 50, 300, 7, 20],
  [0, 0, 1000, 30, 18],
  [0, 200, 0, 30, 45],
  [1000, 100, 0, 30, 60],
  [1500, 250, 500, 30, 95],
] as const;

function groupOf(days: number): string {
  if (days >= 30) return 'Bulanan';
  return days >= 7 ? 'Mingguan' : 'Harian';
}

function productsOf(brand: Brand): DemoProduct[] {
  const { operator, prefix, line, priceLevel, serialDigits } = brand;
  const priced = (price: number) => Math.round(price * priceLevel * 20) * 50;
  const quota = (
    categoryCode: string,
    kind: string,
    title: string,
    [gigabytes, days, price]: Quota
  ) => ({
    categoryCode,
    operator,
    code: `${prefix}${kind}${price}`,
    name: `${title} ${String(gigabytes).replace('.', ',')} GB`,
    description: `${days} hari, 24 jam di semua jaringan`,
    basePrice: priced(price),
  });
  const credit = (
    categoryCode: string,
    kind: string,
    title: string,
    value: number,
    fee: number
  ) => ({
    categoryCode,
    operator,
    code: `${prefix}${kind}${value}`,
    name: `${title} ${thousands(value)}`,
    basePrice: value * 1000 + fee,
  });

  return [
    ...DATA.map((size) => ({
      ...quota('data', 'DATA', `${operator} ${line}`, size),
      group: groupOf(size[1]),
      inStock: size[0] !== 55,
    })),
    ...[5, 10, 15, 20, 25, 50, 100, 200].map((value) => ({
      ...credit('credit', '', operator, value, priced(0.4)),
      description: `Masa aktif bertambah ${value < 25 ? 15 : 45} hari`,
      inStock: value !== 200,
    })),
    ...[10, 25, 50, 100].map((value) => ({
      ...credit(
        'credit_transfer',
        'TF',
        `Transfer ${operator}`,
        value,
        -10 * value
      ),
      description: 'Tidak menambah masa aktif',
    })),
    ...VOUCHERS.map((size) =>
      quota('internet_voucher', 'KODE', `Voucher ${operator}`, size)
    ),
    ...VOUCHERS.map((size, index) => ({
      ...quota('voucher_activation', 'VOUCHER', `Aktivasi ${operator}`, size),
      ...(index === 0 && { code: `${prefix}VOUCHER` }),
      destinationPattern: serialDigits ? `^\\d{${serialDigits}}$` : null,
    })),
    ...STARTERS.map((size) => ({
      ...quota('voucher_activation', 'PERDANA', `Perdana ${operator}`, size),
      destinationKind: 'phone' as const,
    })),
    ...CALLS.map(
      ([
        sameNetworkMinutes,
        allNetworkMinutes,
        smsCount,
        validityDays,
        price,
      ]) => {
        const minutes = sameNetworkMinutes + allNetworkMinutes;
        const title = !minutes
          ? `SMS ${smsCount}`
          : `${smsCount ? 'Kombo' : 'Nelpon'} ${minutes} Menit`;
        return {
          categoryCode: 'call_sms',
          operator,
          code: `${prefix}CALL${price}`,
          name: `${operator} ${title}`,
          basePrice: priced(price),
          callPackage: {
            sameNetworkMinutes,
            allNetworkMinutes,
            smsCount,
            validityDays,
          },
        };
      }
    ),
    {
      categoryCode: 'call_sms',
      operator,
      code: `${prefix}CALLNIGHT`,
      name: `${operator} Nelpon Malam`,
      description: 'Bebas nelpon ke sesama, pukul 22.00 sampai 06.00',
      basePrice: priced(7),
    },
  ].map(demoProduct);
}

export const MOBILE_PRODUCTS = BRANDS.flatMap(productsOf);
