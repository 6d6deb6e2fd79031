import { beforeAll, expect, it } from 'vitest';
import { useSandbox } from '../../../sandbox/src/testing/useSandbox';
import { FILE_MAX_BYTES } from '../catalogue/priceList/limits';
import { signInToOffice } from './testing/staffClient';

const sandbox = useSandbox();
let office;
let user;
beforeAll(async () => {
  office = await signInToOffice(sandbox.url);
  user = await sandbox.signUp({ balance: 100_000 });
});

async function product(category, code) {
  const { products } = await user.call(
    'GET',
    `/catalogue?category=${category}`
  );
  return products.find((each) => each.code === code);
}
const apply = (preview) =>
  office.post('/price-list', {
    ...preview.form('price list applied'),
    reason: 'New month',
  });

it('previews a list, and changes nothing until it is applied', async () => {
  const preview = await office.upload(
    'Kode;Kategori;Operator;Nama;Harga\nNEW5;Pulsa;TSEL;Lima;Rp 5.120',
    { markup: '500', round: '100' }
  );
  expect(preview.text).toContain(
    'NEW5 Added Lima (credit, Telkomsel), cost 5120, price 5700'
  );
  expect(await product('credit', 'NEW5')).toBeUndefined();

  expect((await apply(preview)).text).toContain('Price list applied.');
  expect(await product('credit', 'NEW5')).toMatchObject({
    operator: 'Telkomsel',
    basePrice: 5700,
  });
});

it('leaves the fields whose columns a list lacks', async () => {
  const before = await product('bills', 'PLNBILL');
  await apply(await office.upload('kode,harga jual\nplnbill,1234'));
  expect(await product('bills', 'PLNBILL')).toEqual({
    ...before,
    basePrice: 1234,
  });
});

it('warns of a cost above the price already stored', async () => {
  const { text } = await office.upload('code,cost\nTSELDATA25,25001');
  expect(text).toContain(
    'Line 2: TSELDATA25 costs 25001, which is more than its price of 25000'
  );
});

it('applies only what was previewed', async () => {
  const preview = await office.upload('code,name\nPLN20,From the list');
  await office.act('/products/PLN20', 'product saved', { name: 'By hand' });
  const refused = await apply(preview);
  expect(refused.text).toMatch(
    /catalogue changed after.*name By hand → From the list/
  );
  expect((await product('electricity_token', 'PLN20')).name).toBe('By hand');
});

it('exports the catalogue so that it reads back with no change', async () => {
  const { markup } = await office.open('/price-list.csv');
  expect((await office.upload(markup)).text).toMatch(
    /0 added, 0 changed, \d{2,} unchanged, 0 not in/
  );
});

it.each([1, FILE_MAX_BYTES])(
  'refuses a file %i bytes past the limit',
  async (excess) => {
    const { status, text } = await office.upload(
      Buffer.alloc(FILE_MAX_BYTES + excess)
    );
    expect([status, text]).toEqual([
      413,
      expect.stringContaining('larger than 10 MB'),
    ]);
  }
);

it('loads 20,000 rows', async () => {
  const rows = Array.from(
    { length: 20_000 },
    (_, n) => `BIG${n},e_money,Card ${n},${1000 + n},${1500 + n}`
  );
  const preview = await office.upload(
    ['code,category,name,cost,price', ...rows].join('\n')
  );
  expect(preview.text).toContain('20000 added');
  await apply(preview);
  expect((await product('e_money', 'BIG19999')).basePrice).toBe(21_499);
});

it('takes ticked products out of stock and back', async () => {
  const setStock = (stock) =>
    office.act('/products?q=tseldata', 'stock changed', {
      stock,
      'ticked:TSELDATA25': 'on',
    });
  await setStock('out');
  expect((await user.order()).code).toBe('out_of_stock');
  await setStock('in');
  expect((await user.order()).code).toBe('ok');
});

it('sells a product of a new category, made in the forms', async () => {
  await office.act('/categories/+', 'category added', {
    'code': 'tv_voucher',
    'name': 'TV Voucher',
    'id.name': 'Voucher TV',
    'destinationLabel': 'Decoder number',
    'destinationKind': 'digits',
    'destinationPattern': '\\d{8}',
  });
  const fields = {
    code: 'TV30',
    categoryCode: 'tv_voucher',
    name: 'TV, 30 days',
    cost: '29.000',
    basePrice: 'Rp30.000',
  };
  const added = await office.act('/products/+', 'product added', fields);
  expect([added.path, added.text]).toEqual([
    '/products/TV30',
    expect.stringContaining('Product added.'),
  ]);
  expect(
    await user.buy({ productCode: 'TV30', destination: '1234 5678' })
  ).toMatchObject({ price: 30_000 });

  const twin = await office.act('/products/+', 'product added', {
    ...fields,
    code: 'tv30',
  });
  expect(twin.text).toContain('There is already a product TV30');
  await office.act('/categories/tv_voucher', 'category saved', {
    notice: 'Restart the decoder.',
  });
  expect(
    (await user.call('GET', '/catalogue')).categories.at(-1)
  ).toMatchObject({
    notice: 'Restart the decoder.',
    translations: { id: { name: 'Voucher TV' } },
  });
});

it('does not let a stale product form undo a newer price', async () => {
  const path = '/products/TSELVOUCHER';
  const stale = await office.fill(path, 'product saved', { name: 'Renamed' });
  await office.act(path, 'product saved', { basePrice: '99.000' });
  const refused = await office.post(path, stale);
  expect(refused.text).toContain('changed after you opened');
  await office.post(path, refused.form('product saved'));
  expect((await product('voucher_activation', 'TSELVOUCHER')).basePrice).toBe(
    99_000
  );
});

it.each([
  ['/products/PLN20', 'product saved', { basePrice: '1' }, 'below its cost'],
  [
    '/products/PLN20',
    'product saved',
    { zonePattern: '(' },
    'not a regular expression',
  ],
  [
    '/products/PLNBILL',
    'product saved',
    { categoryCode: 'data' },
    'not a category of bills',
  ],
  [
    '/categories/bills',
    'category saved',
    { needsInquiry: 'no' },
    'cannot change to or from billers',
  ],
  [
    '/categories/data',
    'category saved',
    { destinationPattern: '[' },
    'not a regular expression',
  ],
])(
  'refuses an unsound edit of %s (%#)',
  async (path, action, changes, problem) => {
    const answer = await office.act(path, action, changes);
    expect(answer.text).toContain(problem);
    expect(answer.form(action)).toMatchObject(changes);
  }
);

it('asks where a word belongs, and pages through every change', async () => {
  const rows = Array.from(
    { length: 201 },
    (_, n) => `ZQ${n};${n + 1}RB;${n + 1}.100`
  );
  const asked = await office.upload(['Kode;Nama;Harga', ...rows].join('\n'), {
    markup: '500',
  });
  expect(asked.text).toContain('"ZQ*" needs a category. 201 left out');
  const placed = await office.post('/price-list', {
    ...asked.form('words placed'),
    'category:ZQ*': 'credit',
    'operator:ZQ*': 'three',
    'reason': 'Asked the supplier',
  });
  const { list } = placed.form('price list applied');
  expect(
    (await office.open(`/price-list?list=${list}&changes=2`)).text
  ).toContain('ZQ200 Added 201RB (credit, Tri)');
  await apply(placed);
  expect((await product('credit', 'ZQ0')).basePrice).toBe(1600);
});

it('does not show or sell a hidden category', async () => {
  const hide = (isHidden) =>
    office.act('/categories/data', 'category saved', { isHidden });
  await hide('yes');
  const { categories, hiddenCategories } = await user.call('GET', '/catalogue');
  expect(categories.map(({ code }) => code)).not.toContain('data');
  expect(hiddenCategories).toMatchObject([{ code: 'data' }]);
  expect((await user.order()).code).toBe('out_of_stock');
  await hide('no');
  expect((await product('data', 'TSELDATA25')).inStock).toBe(true);
});

it.each([{ name: ' credit ' }, { 'id.name': 'PULSA' }, { name: 'Pulsa' }])(
  'refuses a category the name of another (%j)',
  async (names) => {
    const { text } = await office.act(
      '/categories/data',
      'category saved',
      names
    );
    expect(text).toContain('The category credit already has the name');
  }
);

it.each([
  ['a', '12', '^\\d{12}$', '12 angka'],
  ['b', '8 to 10 digits', '^\\d{8,10}$', '8 sampai 10 angka'],
  ['c', '16 atau 13 angka', '^(\\d{13}|\\d{16})$', '13 atau 16 angka'],
])(
  'takes a destination as so many digits (%s: %s)',
  async (letter, typed, destinationPattern, destinationHint) => {
    const code = `gas_${letter}`;
    await office.act('/categories/+', 'category added', {
      code,
      name: `Gas ${letter}`,
      destinationLabel: 'Meter',
      destinationPattern: typed,
    });
    await office.act(`/categories/${code}`, 'category saved');
    const { categories } = await user.call('GET', '/catalogue');
    expect(categories.find((it) => it.code === code)).toMatchObject({
      destinationKind: 'digits',
      destinationPattern,
      translations: { id: { destinationHint } },
    });
  }
);
