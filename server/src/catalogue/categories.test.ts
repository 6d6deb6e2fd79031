import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { openEmbedded } from '../db/embedded';
import { accounts } from '../db/migrations/001-accounts';
import { catalogue } from '../db/migrations/002-catalogue';
import { priceLists } from '../db/migrations/009-price-lists';

it('gives stored categories that share a name a name each', async () => {
  const { db, close } = await openEmbedded();
  await sql
    .raw(
      `${accounts}${catalogue}
      create table suppliers (id integer primary key);
      insert into categories
      select code, position, name, '', '', '', translations::jsonb, false, 'phone', '', false, 'plain'
      from (values
        ('tv', 1, 'TV', '{"id":{"name":"Siaran"}}'),
        ('cable', 2, 'tv', '{}'),
        ('radio', 3, 'Radio', '{"id":{"name":"Siaran"}}')
      ) as stored (code, position, name, translations);
      ${priceLists}`
    )
    .execute(db);
  const stored = await db
    .selectFrom('categories')
    .selectAll()
    .orderBy('position')
    .execute();
  await close();
  expect(
    stored.map(({ name, translations }) => [name, translations.id?.name])
  ).toEqual([
    ['TV', 'Siaran'],
    ['tv (cable)', undefined],
    ['Radio', 'Siaran (radio)'],
  ]);
});
