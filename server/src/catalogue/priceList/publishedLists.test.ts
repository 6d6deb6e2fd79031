import { describe, expect, it } from 'vitest';
import { questionsOf } from './describePlan';
import { readCallPackage } from './placing/readCallPackage';
import { planOf, problemsOf, productsOf } from './testing/planOf';

const MARKUP = { markup: '500' };
const sold = (file, choices = {}) =>
  productsOf(file, { ...MARKUP, ...choices });
const wordsAsked = async (file) =>
  questionsOf(await planOf(file, MARKUP)).map(({ word }) => word);
const filed = (category, brand, name) =>
  `kode;kategori;brand;nama;harga\nZ1;${category};${brand};${name};9.000`;
const feed = (...rows) =>
  JSON.stringify(
    rows.map(([kode, keterangan, produk, kategori, harga]) => ({
      kode,
      keterangan,
      produk,
      kategori,
      harga,
      status: '1',
    }))
  );

describe('the shapes that suppliers publish', () => {
  const TWO = [
    {
      code: 'I6',
      name: 'Indosat 6.000',
      categoryCode: 'credit',
      operator: 'Indosat',
      cost: 6415,
      basePrice: 6915,
      inStock: true,
    },
    {
      code: 'I9',
      name: 'Indosat 9.000',
      categoryCode: 'credit',
      operator: 'Indosat',
      cost: 9380,
      basePrice: 9880,
      inStock: false,
    },
  ];
  const records = (shape) => [
    shape('I6', 6, 6415, true),
    shape('I9', 9, 9380, false),
  ];
  const rows =
    '<tr><td>I6<td>Indosat&nbsp;6.000<td><s>7.000</s> 6.415<td><b>Open</b><tr><td>I9<td>Indosat 9.000<td>9.380<td>Gangguan</table>';

  it.each([
    [
      'families under Produk',
      'kode,produk,keterangan,kategori,harga,status\nI6,Indosat,Indosat 6.000,PULSA,6415,1\nI9,Indosat,Indosat 9.000,PULSA,9380,0',
    ],
    [
      'titled sections',
      'PULSA INDOSAT\nKode;Keterangan;Harga;Status\nI6;Indosat 6.000;6.415;Open\nI9;Indosat 9.000;9.380;Gangguan',
    ],
    [
      'a stock beside a status',
      'Kode,Kategori,Produk,Harga,Stok,Status\nI6,Pulsa,Indosat 6.000,6415,,Aktif\nI9,Pulsa,Indosat 9.000,9380,40,Tidak Aktif',
    ],
    [
      'wrapped lines with no headings',
      'PULSA\nI6  |Indosat 6.000  |\r\n\t  6415.0000|Open\r\nI9  |Indosat 9.000  |\r\n\t  9380.0000|Close\r\n',
    ],
    [
      'a web page',
      `<html><style>td{}</style><table><tr><td colspan="4">PULSA INDOSAT<tr><th>Kode<th>Keterangan<th>Harga<th>Status${rows}`,
    ],
    ['a web page with no headings', `<h2>Pulsa Indosat</h2><table>${rows}`],
    [
      'wrapped JSON with two statuses',
      JSON.stringify({
        data: records((code, value, price, isOn) => ({
          product_name: `Indosat ${value}.000`,
          category: 'Pulsa',
          brand: 'INDOSAT',
          price,
          buyer_sku_code: code,
          buyer_product_status: isOn,
          seller_product_status: true,
          unlimited_stock: true,
          stock: 0,
        })),
      }),
    ],
    [
      'JSON with bare nominals',
      JSON.stringify({
        data: {
          rc: '00',
          message: 'SUCCESS',
          pricelist: records((code, value, price, isOn) => ({
            product_code: code,
            product_description: 'Indosat',
            product_nominal: `${value}000`,
            product_price: price,
            product_type: 'pulsa',
            active_period: '9',
            status: isOn ? 'active' : 'non active',
          })),
        },
      }),
    ],
    [
      'nested JSON',
      JSON.stringify([
        { provider: 'XL', kategori: 'PULSA', data: [] },
        {
          provider: 'INDOSAT',
          kategori: 'PULSA',
          data: records((kode, value, harga, isOn) => ({
            kode,
            nama: `Indosat ${value}.000`,
            harga,
            status: Number(isOn),
          })),
        },
      ]),
    ],
  ])('reads %s', async (_, file) => {
    expect(await sold(file)).toMatchObject(TWO);
  });

  it('reads closed hours from two columns that drop their zeros', async () => {
    const file =
      'code,category,name,cost,start_cut_off,end_cut_off\nA,Pulsa,Tri 5.000,5100,23:20,0:8\nB,Pulsa,Tri 6.000,6100,0:0,0:0';
    expect((await sold(file)).map((it) => it.closedHours)).toEqual([
      { from: '23:20', until: '00:08' },
      null,
    ]);
  });

  it.each([
    ['[{"kode":"A","harga":5', 'is not sound JSON'],
    ['<table><tr><td>Kode<td>Harga<tr><td>A1<td>10.2', 'cut short'],
    ['<html><h1>502 Bad Gateway</h1></html>', 'No headings'],
    ['{"data":{"rc":"83","message":"Limit"}}', 'No headings'],
    ['[]', 'The list is empty'],
    [`<table>${'<b>'.repeat(9000)}`, 'too many tags'],
    [feed(['A1', 'Tri 5.000', 'Tri', 'PULSA', 'lima']), 'Item 1, cost: "lima"'],
  ])('refuses a bad one (%#)', async (file, problem) => {
    expect((await problemsOf(file, MARKUP))[0]).toContain(problem);
  });

  it('leaves out what a supplier’s machine got wrong, and loads the rest', async () => {
    const row = (code, harga) => [code, 'Tri 5.000', 'Tri', 'PULSA', harga];
    const plan = await planOf(
      feed(
        row('A', '5100'),
        row('A', '5100'),
        row('B', '5100'),
        row('b', '9100'),
        row('1,5GB', '5100')
      ),
      MARKUP
    );
    expect(plan.listed.map(({ entry }) => entry.product.code)).toEqual(['A']);
    expect(plan.leftOut.map(({ code }) => code)).toEqual(['A', 'B', 'b']);
    expect(plan.warnings).toEqual([expect.stringContaining('Item 5, code')]);
  });
});

describe('placing', () => {
  // prettier-ignore
  it.each([
    ['E-Money', 'GO PAY', 'Go Pay 9.000', 'e_wallet', 'GoPay'],
    ['E-Money', 'GO PAY', 'Go Pay Driver 9.000', 'e_wallet', 'GoPay Driver'],
    ['E-Money', 'BRI BRIZZI', 'Kartu 9.000', 'e_money', 'BRIZZI'],
    ['PLN & E-Money', 'Saldo Tol Mandiri', '9.000', 'e_money', 'Mandiri e-money'],
    ['PLN', 'PLN', 'Listrik 9.000', 'electricity_token', 'PLN'],
    ['Pulsa', 'TELKOMSEL', 'Pulsa Transfer 9.000', 'credit_transfer', 'Telkomsel'],
    ['Pulsa', 'TELKOMSEL', 'by.U 9.000', 'credit', 'by.U'],
    ['Pulsa', 'XL - Axis', 'XL Axis 9.000', 'credit', 'XL/Axis'],
    ['Pulsa', 'Tri', 'Tri 9.000 masa aktif 9 hari', 'credit', 'Tri'],
    ['Pulsa', 'XL', 'XL 9.000 bonus 100 MB', 'credit', 'XL'],
    ['Data', 'XL - Axis', 'Axis Bronet 2 GB', 'data', 'Axis'],
    ['Data', 'SMARTFREN', 'Kuota XL 9 GB', undefined, undefined],
    ['Data', 'SMARTFREN', 'Nonstop ukuran XL 9 GB', 'data', 'Smartfren'],
    ['Data', 'TELKOMSEL', 'Mobile Legends 2 GB + Voucher', 'data', 'Telkomsel'],
    ['KUOTA TRI', '', 'Vcr Happy 2 GB', 'internet_voucher', 'Tri'],
    ['Voucher', 'TELKOMSEL', 'Kode 2 GB', 'internet_voucher', 'Telkomsel'],
    ['Voucher', 'Steam Wallet (IDR)', 'Rp 9.000', 'game_voucher', 'Steam'],
    ['Games', 'Tebak Kata', '90 koin', 'game_voucher', 'Tebak Kata'],
    ['CETAK VOUCHER', 'Isat Cetak Vcr', 'Act 2 GB', 'voucher_activation', 'Indosat'],
    ['Paket SMS & Telpon', 'TRI', '100 Menit Tri & IM3', 'call_sms', 'Tri'],
    ['Pulsa', 'TELKOMSEL', 'Axis 9.000', undefined, undefined],
    ['E-Money', 'DANA', 'OVO 9.000', undefined, undefined],
    ['E-Money', 'Dompet Rekaan', '9.000', undefined, undefined],
    ['Pulsa', 'Indosat', 'Tambah masa aktif 30 hari', undefined, undefined],
    ['Data', 'TELKOMSEL', 'Bayar Paket 15 GB', undefined, undefined],
  ])('%s, %s, %s is %s of %s', async (category, brand, name, categoryCode, operator) => {
    const [product] = await sold(filed(category, brand, name));
    expect([product?.categoryCode, product?.operator]).toEqual([categoryCode, operator]);
  });

  it.each([
    [
      'data',
      'THREE PAKET CERIA',
      '5 GB',
      { operator: 'Tri', group: 'PAKET CERIA' },
    ],
    ['Aktivasi Perdana', 'AXIS', '3 GB', { destinationKind: 'phone' }],
    ['Aktivasi Voucher', 'AXIS', '3 GB', { destinationKind: null }],
    ['Games', 'MOBILE LEGENDS', '41 berlian', { zonePattern: '^\\d{3,6}$' }],
    ['Games', 'FREE FIRE', '41 berlian', { zonePattern: null }],
    [
      'SMS TELEPON',
      'XL',
      '90 Mnt Sesama 7 Hari',
      { callPackage: { sameNetworkMinutes: 90, validityDays: 7 } },
    ],
    [
      'NOMINAL BEBAS',
      '',
      'Dana (Bebas Nominal)',
      {
        operator: 'DANA',
        openAmount: { min: 10_000, max: 10_000_000, step: 1 },
      },
    ],
    [
      'E-Money',
      'OVO',
      'OVO Bebas Nominal 20rb - 2jt',
      { openAmount: { min: 20_000, max: 2_000_000 } },
    ],
  ])('%s, %s, %s gives %j', async (category, brand, name, fields) => {
    expect(await sold(filed(category, brand, name))).toMatchObject([fields]);
  });

  it('keeps the category of a row that the seller priced, but for a wallet among cards', async () => {
    const file =
      'Kode;Kategori;Operator;Nama;Modal;Jual\nA;Paket Data;XL;Voucher 2 GB;9000;9500\nB;E-Money;OVO;OVO 9.000;9000;9500';
    expect((await productsOf(file)).map((it) => it.categoryCode)).toEqual([
      'data',
      'e_wallet',
    ]);
  });

  it('asks about the word that holds a row back', async () => {
    expect(await wordsAsked(filed('Masa Aktif', 'INDOSAT', '20 hari'))).toEqual(
      ['Masa Aktif']
    );
    expect(
      await wordsAsked(filed('DIGITAL', 'Musik Rekaan', 'Sebulan'))
    ).toEqual(['Musik Rekaan']);
    expect(
      await wordsAsked('Kategori|Kode|Nama|Harga\nPulsa|QX7|7RB|7425.0000')
    ).toEqual(['QX*']);
  });

  it('uses what staff give with a list only for rows that do not tell', async () => {
    const file =
      'Kode,Nama,Harga\nA7,7RB,7425\nB7,Tri 7.000,7425\nC7,Token PLN 20.000,20100';
    expect(
      await sold(file, { category: 'Pulsa', operator: 'isat' })
    ).toMatchObject([
      { categoryCode: 'credit', operator: 'Indosat' },
      { categoryCode: 'credit', operator: 'Tri' },
      { categoryCode: 'electricity_token', operator: null },
    ]);
  });
});

describe('costs that are not selling costs', () => {
  it('pairs a bill with its inquiry, keeps its commission, and records name checks', async () => {
    const plan = await planOf(
      feed(
        ['BAIR1', 'Bayar PDAM Kota Rekaan', 'PDAM Jawa', 'AIR PDAM', '-1150'],
        ['CAIR1', 'Cek PDAM Kota Rekaan', 'PDAM Jawa', 'AIR PDAM', '0'],
        ['BPLN', 'Bayar Tagihan Listrik', 'PLN Bulanan', 'TAGIHAN', '-900'],
        ['CPLN', 'Cek Nama Pemilik', 'Token PLN', 'TOKEN PLN', '0'],
        ['CEKD', 'Cek Nama Pengguna Dana', 'Cek Produk', 'DIGITAL', '10'],
        ['T5', 'Tri 5.000', 'Tri', 'PULSA', '0'],
        ['T6', 'Tri 6.000', 'Tri', 'PULSA', '-200']
      ),
      MARKUP
    );
    expect(plan.listed).toMatchObject([
      {
        entry: {
          product: { operator: 'PDAM', basePrice: 500 },
          offer: { cost: -1150, inquiryCode: 'CAIR1' },
        },
      },
    ]);
    expect(plan.leftOut.map(({ code }) => code)).toEqual([
      'CAIR1',
      'BPLN',
      'CPLN',
      'CEKD',
      'T5',
      'T6',
    ]);
    expect(plan.lookups).toEqual([
      {
        categoryCode: 'electricity_token',
        operator: null,
        supplierCode: 'CPLN',
      },
      { categoryCode: 'e_wallet', operator: 'DANA', supplierCode: 'CEKD' },
    ]);
  });

  it('reads a postpaid list’s billers and open amounts', async () => {
    const row = (code, product_name, brand) => ({
      product_name,
      category: 'Pascabayar',
      brand,
      admin: 2500,
      commission: 1800,
      buyer_sku_code: code,
    });
    const file = JSON.stringify({
      data: [
        row('pln', 'Pln Postpaid', 'PLN PASCABAYAR'),
        row('hp', 'Halo', 'HP PASCABAYAR'),
        row('dana', 'Dana', 'E-MONEY'),
      ],
    });
    expect(await sold(file)).toMatchObject([
      {
        categoryCode: 'bills',
        operator: 'PLN',
        cost: -1800,
        inquiryCode: 'pln',
        basePrice: 500,
      },
      { categoryCode: 'bills', destinationKind: 'phone' },
      {
        categoryCode: 'e_wallet',
        operator: 'DANA',
        cost: 700,
        inquiryCode: null,
        basePrice: 1200,
        openAmount: { step: 1000 },
      },
    ]);
  });
});

it.each([
  ['Telp All 50 Menit + 1.000 Mnt Tsel 30 Hari', '', [1000, 50, 0, 30]],
  ['100 Menit Sesama 30 Menit Semua Operator 7hr', '', [100, 30, 0, 7]],
  ['300 SMS + 100 SMS Opt lain 1 Bulan', '', [0, 0, 400, 30]],
  ['SMS 1000 (5HR)', '', [0, 0, 1000, 5]],
  ['5-15 Menit All', '', [0, 5, 0, 0]],
  [
    'Telepon Pas 10.000',
    'Telepon 170 menit sesama, 30 menit semua op 3 Hari',
    [170, 30, 0, 3],
  ],
  ['Paket SMS 5.000', '', []],
  ['Nelpon Sepuasnya 14 Hari', '', []],
])('reads the package %s %s', (name, description, figures) => {
  expect(Object.values(readCallPackage(name, description) ?? {})).toEqual(
    figures
  );
});
