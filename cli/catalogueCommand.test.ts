import {
  existsSync,
  mkdtempSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { spawnTopup } from '../sandbox/src/testing/launch';

const folder = mkdtempSync(join(tmpdir(), 'topup-catalogue-'));
afterAll(() => rmSync(folder, { recursive: true }));

function saved(name, text) {
  writeFileSync(join(folder, name), text);
  return join(folder, name);
}

async function catalogue(data, ...args) {
  const run = spawnTopup(['catalogue', ...args], {
    DATA_DIR: join(folder, data),
  });
  return { code: await run.exited, output: run.output() };
}

it('prints the rows as read, with no database', async () => {
  const file = saved(
    'costs.csv',
    'Kode;Kategori;Operator;Nama;Harga;Status\nS10;Pulsa;tsel;Ten;Rp 10.250;Kosong'
  );
  const { output } = await catalogue(
    'unused',
    'import',
    file,
    '--dry-run',
    '--json',
    '--markup',
    '500'
  );
  expect(JSON.parse(output)).toEqual([
    {
      code: 'S10',
      categoryCode: 'credit',
      operator: 'Telkomsel',
      name: 'Ten',
      cost: 10250,
      basePrice: 10750,
      inStock: false,
    },
  ]);
  expect(existsSync(join(folder, 'unused'))).toBe(false);
});

it('loads 20,000 rows all or nothing, and exports them to read back unchanged', async () => {
  const rows = Array.from(
    { length: 20_000 },
    (_, n) => `C${n},data,=Pack ${n},1000,1500`
  );
  const list = ['code,category,name,cost,price', ...rows].join('\n');
  expect(
    await catalogue(
      'data',
      'import',
      saved('bad.csv', `${list}\nLAST,data,Last,1000,999`)
    )
  ).toEqual({
    code: 1,
    output: 'Line 20002: the price of LAST (999) is below its cost (1000).\n',
  });
  expect(
    (await catalogue('data', 'import', saved('good.csv', list))).output
  ).toContain('Saved: 20000 added');

  const exported = join(folder, 'exported.csv');
  await catalogue('data', 'export', exported);
  expect(
    (await catalogue('data', 'import', exported, '--dry-run')).output
  ).toContain('0 added, 0 changed, 20000 unchanged');
});

it('refuses a huge or missing file by name, without reading it through', async () => {
  const huge = saved('huge.csv', '');
  truncateSync(huge, 2 ** 33);
  expect(await catalogue('unused', 'import', huge)).toEqual({
    code: 1,
    output: expect.stringContaining('larger than 10 MB'),
  });
  expect(await catalogue('unused', 'import', 'absent.csv')).toEqual({
    code: 1,
    output: 'Cannot read absent.csv (ENOENT).\n',
  });
});

it('asks about a word, and remembers its place for that supplier', async () => {
  const file = saved(
    'bare.txt',
    'Kategori|Kode|Nama|Harga\nPulsa|QX7|7RB|7425.0000'
  );
  const load = () =>
    catalogue(
      'words',
      'import',
      file,
      '--supplier',
      'spare',
      '--markup',
      '500'
    );
  expect(await load()).toEqual({
    code: 1,
    output: expect.stringContaining(
      'Line 2: QX7 7RB is left out: "QX*" needs an operator.'
    ),
  });
  await catalogue(
    'words',
    'place',
    'qx*',
    '--supplier',
    'spare',
    '--category',
    'Pulsa',
    '--operator',
    'xl'
  );
  const { output } = await load();
  expect(output).toContain('QX7: 7RB (credit, XL), cost 7425, price 7925');
  expect(output).toContain(
    'used once a supplier of that name is in the settings'
  );
  expect((await catalogue('words', 'markup', '2%')).output).toContain(
    '1 prices changed'
  );
});
