import { beforeAll, expect, test } from 'vitest';
import { useSandbox } from '../../../sandbox/src/testing/useSandbox';
import { signInToOffice } from './testing/staffClient';

const sandbox = useSandbox();
let office, user;
beforeAll(async () => {
  office = await signInToOffice(sandbox.url);
  user = await sandbox.signUp({ balance: 100_000 });
});
const save = (fields) => office.act('/site', 'site saved', fields);

test('links and an announcement reach the app and the public pages, as text', async () => {
  const { headers } = await user.send('GET', '/catalogue');
  await sandbox.call('GET', '/prices');
  await save({
    announcementId: 'Libur <b>Senin</b>',
    label1: 'WhatsApp',
    url1: ' wa.me/62812345678 ',
    url3: 'https://toko.example/a?b="c"',
  });

  const { site } = await user.call('GET', '/catalogue', undefined, {
    'if-none-match': headers.get('etag'),
  });
  expect(site).toEqual({
    announcement: { id: 'Libur <b>Senin</b>', en: '' },
    links: [
      { label: 'WhatsApp', url: 'https://wa.me/62812345678' },
      { label: 'toko.example', url: 'https://toko.example/a?b=%22c%22' },
    ],
  });
  for (const path of ['/prices', '/delete-account?lang=en']) {
    const page = await sandbox.call('GET', path);
    expect(page).toContain('Libur &lt;b&gt;Senin&lt;/b&gt;');
    expect(page).toContain('href="https://wa.me/62812345678"');
  }
});

test.each([
  'javascript:alert(1)',
  'intent://x.example#Intent;end',
  'toko saya',
  'cs@toko.example',
])('the address %s is refused, and the typing is kept', async (url1) => {
  const page = await save({ url1 });
  expect(page.text).toContain('is not a web address');
  expect(page.form('site saved').url1).toBe(url1);
});

test('the public list follows prices and hidden categories, and gives no cost', async () => {
  const { db } = sandbox.context;
  const prices = () => sandbox.call('GET', '/prices');
  expect(await prices()).toMatch(
    /Token PLN 20\.000<small>[^<]*<\/small><\/td><td>Rp20\.500/
  );
  expect(await prices()).not.toContain('Rp20.250');
  await db
    .updateTable('products')
    .set({ basePrice: 20_777 })
    .where('code', '=', 'PLN20')
    .execute();
  expect(await prices()).toContain('Rp20.777');
  await db
    .updateTable('categories')
    .set({ isHidden: true })
    .where('code', '=', 'electricity_token')
    .execute();
  expect(await prices()).not.toContain('Token PLN');
});

test('a reported problem reaches the office, and its answer the user', async () => {
  const sale = await user.settled((await user.buy()).id);
  const report = (text) =>
    user.call('POST', `/transactions/${sale.id}/problems`, { text });
  await report('Kuota <belum> masuk');
  expect((await office.open('')).text).toContain('1 Reported problems');
  expect((await office.open('/problems')).text).toContain(
    'Kuota <belum> masuk'
  );

  const stale = await office.fill('/problems', 'problem answered', {
    answer: 'Sudah masuk',
  });
  await report('Masih belum');
  expect((await office.post('/problems', stale)).text).toContain(
    'the user has added to it'
  );
  const page = await office.act('/problems', 'problem answered', {
    answer: 'Sudah masuk pukul 10.02',
  });
  expect(page.text).toContain('No report is waiting');
  expect((await user.call('GET', '/overview')).answered).toMatchObject([
    {
      id: sale.id,
      problems: [{ answer: null }, { answer: 'Sudah masuk pukul 10.02' }],
    },
  ]);
});
