import { beforeAll, describe, expect, it } from 'vitest';
import { useSandbox } from '../../../../sandbox/src/testing/useSandbox';
import { signInToOffice } from '../../office/testing/staffClient';
import { applyPlan } from '../priceList/applyPlan';
import { readImport } from '../priceList/importList';
import { findSupplier } from '../priceList/listSupplier';
import { loadCatalogue, lockCatalogue } from '../priceList/storedCatalogue';
import { writePriceList } from '../priceList/writePriceList';
import { applyFeed } from './applyFeed';

const sandbox = useSandbox();
let office;
let db;
beforeAll(async () => {
  office = await signInToOffice(sandbox.url);
  db = sandbox.context.db;
});

const row = (kode, harga, more = {}) => ({
  kode,
  keterangan: `Tri ${kode}`,
  produk: 'Tri',
  kategori: 'PULSA',
  harga,
  status: '1',
  ...more,
});

async function newSupplier(name) {
  const { id } = await db
    .insertInto('suppliers')
    .values({ name, position: 9 })
    .returning('id')
    .executeTakeFirstOrThrow();
  const sync = (rows, options = {}) =>
    applyFeed(
      sandbox.context,
      {
        supplierId: id,
        documents: [
          Buffer.from(typeof rows === 'string' ? rows : JSON.stringify(rows)),
        ],
      },
      options
    );
  return { id, sync, page: `/price-list/feeds/${id}` };
}

async function load(file, choices = {}) {
  const planner = await readImport(Buffer.from(file), choices);
  return db.transaction().execute(async (trx) => {
    const plan = await planner(
      await lockCatalogue(trx, await findSupplier(trx, choices.supplier))
    );
    await applyPlan(trx, plan);
    return plan;
  });
}

const offersOf = (code) =>
  db
    .selectFrom('offers')
    .innerJoin('products', 'code', 'productCode')
    .selectAll()
    .where('code', '=', code)
    .orderBy('supplierId')
    .execute();
const stored = async (code) => (await offersOf(code))[0];
const tag = () => db.selectFrom('catalogueState').select('tag').execute();
const heldAlerts = () =>
  db
    .selectFrom('alerts')
    .select('detail')
    .where('kind', '=', 'feed_held')
    .where('resolvedAt', 'is', null)
    .execute();
const saveRule = (fields) =>
  office.act('/price-list/mark-ups', 'mark-up saved', fields);

describe('a feed', () => {
  it('prices nothing until a rule is saved, and then follows costs by it', async () => {
    const { sync } = await newSupplier('one');
    expect((await sync([row('A1', 10_000)])).lines.join()).toContain(
      'needs a price'
    );
    expect(await stored('A1')).toBeUndefined();

    await saveRule({ markup: '500' });
    await sync([row('A1', 10_000), row('A2', 20_000), row('A3', 30_000)]);
    await load('code,price\nA2,25000');
    await db
      .updateTable('offers')
      .set({ isPaused: true })
      .where('productCode', '=', 'A1')
      .execute();
    await sync([
      row('A1', 10_100, { keterangan: 'Renamed' }),
      row('A2', 20_100, { status: '0' }),
    ]);
    expect(await Promise.all(['A1', 'A2', 'A3'].map(stored))).toMatchObject([
      { cost: 10_100, basePrice: 10_600, name: 'Tri A1', isPaused: true },
      { cost: 20_100, basePrice: 25_000, inStock: false },
      { inStock: false },
    ]);

    await saveRule({ category: 'credit', markup: '10%', round: '100' });
    expect(await Promise.all(['A1', 'A2'].map(stored))).toMatchObject([
      { basePrice: 11_200 },
      { basePrice: 25_000 },
    ]);
    await saveRule({ category: 'credit', markup: '' });
    expect((await stored('A1')).basePrice).toBe(10_600);
  });

  it('writes nothing when nothing changed, or in a dry run', async () => {
    const { sync } = await newSupplier('two');
    await sync([row('B1', 10_000)]);
    const before = await tag();
    expect((await sync([row('B1', 10_000)])).outcome).toBe('applied');
    expect(await sync([row('B1', 10_200)], { dryRun: true })).toMatchObject({
      outcome: 'previewed',
      lines: expect.arrayContaining([
        expect.stringContaining('cost 10000 → 10200'),
      ]),
    });
    expect(await tag()).toEqual(before);
  });

  it('is held when it looks wrong, until a sound one comes', async () => {
    const { sync } = await newSupplier('three');
    const whole = [1, 2, 3, 4].map((n) => row(`C${n}`, 10_000));
    await sync(whole);
    const before = await tag();
    for (const [rows, doubt] of [
      [[], 'It is empty'],
      ['', 'cannot be read'],
      ['<html>502</html>', 'cannot be read'],
      [whole.slice(0, 2), 'lacks 2 of the 4'],
      [whole.map((it) => ({ ...it, harga: 0 })), 'lacks 4 of the 4'],
      [[row('C1', 1000), ...whole.slice(1)], 'C1 from 10000 to 1000'],
    ]) {
      expect(await sync(rows)).toEqual({
        outcome: 'held',
        lines: [expect.stringContaining(doubt)],
      });
    }
    expect([await tag(), await heldAlerts()]).toEqual([
      before,
      [{ detail: 'Supplier three' }],
    ]);
    await sync(whole);
    expect(await heldAlerts()).toEqual([]);
  });

  it('is discarded or applied by staff, as they saw it', async () => {
    const { sync, page } = await newSupplier('four');
    await sync([row('D1', 10_000)]);
    await sync([row('D1', 90_000)]);
    await office.act(page, 'feed discarded');
    await sync([row('D1', 90_000)]);
    expect([(await stored('D1')).cost, await heldAlerts()]).toEqual([
      10_000,
      [],
    ]);

    await sync([row('D1', 30_000)]);
    const stale = await office.fill(page, 'feed applied');
    await sync([row('D1', 40_000)]);
    expect((await office.post(page, stale)).text).toContain(
      'changed after you opened'
    );
    await office.act(page, 'feed applied');
    expect([(await stored('D1')).basePrice, await heldAlerts()]).toEqual([
      40_500,
      [],
    ]);
  });

  it('places a word as staff did, until they forget it', async () => {
    const { id, sync, page } = await newSupplier('five');
    const extension = (code) => row(code, 6000, { kategori: 'Masa Aktif' });
    await sync([extension('E1')]);
    await office.act(page, 'words placed', { 'category:Masa Aktif': 'credit' });
    await sync([extension('E1')]);
    expect(await stored('E1')).toMatchObject({
      categoryCode: 'credit',
      operator: 'Tri',
    });
    await office.act('/price-list/words', 'words forgotten', {
      [`ticked:${id} Masa Aktif`]: 'on',
    });
    await sync([extension('E1'), extension('E2')]);
    expect([(await stored('E1')).inStock, await stored('E2')]).toEqual([
      true,
      undefined,
    ]);
  });
});

describe('several suppliers', () => {
  const list = (...rows) => JSON.stringify(rows);

  it('never joins two suppliers’ products by their code alone', async () => {
    await load(list(row('F1', 10_000), row('F2', 10_000)));
    await load(
      list(row('F1', 9000), row('F2', 70_000, { keterangan: 'Tri 70.000' })),
      { supplier: 'six' }
    );
    expect((await offersOf('F1')).map(({ cost }) => cost)).toEqual([
      10_000, 9000,
    ]);
    expect(await offersOf('F2')).toHaveLength(1);
    expect(await stored('F2-2')).toMatchObject({
      supplierCode: 'F2',
      cost: 70_000,
    });
    expect(
      (await load('code,cost\nPLN20,100', { supplier: 'six' })).leftOut
    ).toMatchObject([{ code: 'PLN20' }]);
    await load('code,cost\nPLN100,100100', { supplier: 'six' });
    expect((await offersOf('PLN100')).map(({ cost }) => cost)).toEqual([
      100_250, 100_100,
    ]);

    await load(list(row('F2-2', 5000, { keterangan: 'Tri 5.000' })));
    expect(await offersOf('F2-2')).toMatchObject([{ name: 'Tri 70.000' }]);
  });

  it('prices by the cheapest offer in stock, and leaves a linked product’s name', async () => {
    const { sync } = await newSupplier('seven');
    await load(list(row('G1', 10_000)));
    await load('code,supplier_code,cost\nG1,THEIRS,9000', {
      supplier: 'seven',
    });
    expect((await stored('G1')).basePrice).toBe(9500);
    await load(list(row('theirs', 9100)), {
      supplier: 'seven',
      markup: '2000',
    });
    expect(await stored('G1')).toMatchObject({
      name: 'Tri G1',
      basePrice: 9600,
    });
    await sync([row('THEIRS', 9100, { status: '0' })]);
    expect((await stored('G1')).basePrice).toBe(10_500);
    await expect(
      load('code,supplier_code,cost\nPLN20,THEIRS,9000', { supplier: 'seven' })
    ).rejects.toThrow('already that of G1');
  });

  it('keeps a list’s own mark-up for its products', async () => {
    const { sync } = await newSupplier('eight');
    await load(list(row('H1', 10_000)), { supplier: 'eight', markup: '2000' });
    await sync([row('H1', 10_100), row('H2', 10_100)]);
    expect(await Promise.all(['H1', 'H2'].map(stored))).toMatchObject([
      { basePrice: 12_100 },
      { basePrice: 10_600 },
    ]);
  });

  it('exports and edits products that the first supplier lacks, or sells at a loss', async () => {
    await load(list(row('J1', 10_000)), { supplier: 'nine' });
    expect((await load('code,cost\nPLN50,99000')).warnings).toHaveLength(1);
    for (const supplier of [undefined, 'nine']) {
      const { products } = await loadCatalogue(
        db,
        await findSupplier(db, supplier)
      );
      const { listed, leftOut } = await load(writePriceList(products), {
        supplier,
      });
      expect([
        listed.filter((it) => it.outcome !== 'unchanged'),
        leftOut,
      ]).toEqual([[], []]);
    }
    await office.act('/products/J1', 'product saved', { basePrice: '12.000' });
    expect(await offersOf('J1')).toMatchObject([
      { basePrice: 12_000, followsMarkup: false },
    ]);
  });
});

it('leaves out of stock what staff marked so, until they restock it', async () => {
  const { sync } = await newSupplier('steady');
  await load(
    'code,name,category,operator,cost\nHOLD5,Tri HOLD5,credit,Tri,5100',
    { supplier: 'steady', markup: '500' }
  );
  const stockAfter = async (status) => {
    await sync([row('HOLD5', 5100, { status })]);
    return (await offersOf('HOLD5'))[0].inStock;
  };
  const mark = (stock) =>
    office.act('/products?q=HOLD5', 'stock changed', {
      stock,
      'ticked:HOLD5': 'on',
    });
  await mark('out');
  expect(await stockAfter('1')).toBe(false);
  await load('code,in_stock\nHOLD5,yes', { supplier: 'steady' });
  expect([await stockAfter('0'), await stockAfter('1')]).toEqual([false, true]);
});
