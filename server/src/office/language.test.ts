import { expect, it } from 'vitest';
import { useSandbox } from '../../../sandbox/src/testing/useSandbox';
import { signInToOffice } from './testing/staffClient';

const sandbox = useSandbox();

async function languageFor(headers) {
  const page = await fetch(`${sandbox.url}/office/sign-in`, { headers });
  return /<html lang="(\w+)"/.exec(await page.text())[1];
}

it.each([
  ['*', 'en'],
  ['id-ID,id;q=0.9,en;q=0.8', 'id'],
  ['en-GB,id;q=0.9', 'en'],
  ['jv, en;q=0.5, ID;q=0.8', 'id'],
  ['id;q=0', 'en'],
  ['fr', 'en'],
])('answers a browser that accepts "%s" in %s', async (accepted, language) => {
  expect(await languageFor({ 'accept-language': accepted })).toBe(language);
});

it('puts the switch above the browser’s choice', async () => {
  const { headers } = await fetch(
    `${sandbox.url}/office/language?to=en&back=/office/users`,
    { redirect: 'manual' }
  );
  expect(headers.get('location')).toBe('/office/users');
  const cookie = headers.get('set-cookie').split(';')[0];
  expect(await languageFor({ cookie, 'accept-language': 'id' })).toBe('en');
});

it('words problems, outcomes and the audit log in Indonesian', async () => {
  const user = await sandbox.signUp({ balance: 20_000 });
  const path = `/users/${(await user.me()).id}`;
  const office = await signInToOffice(sandbox.url, undefined, {
    'accept-language': 'id',
  });
  const subtract = async (amount) =>
    (
      await office.act(path, 'balance adjusted', {
        direction: 'subtract',
        amount,
      })
    ).text;
  expect(await subtract('25.000')).toContain('Saldonya hanya Rp20.000.');
  expect(await subtract('5.000')).toContain('Saldo disesuaikan.');
  expect((await office.open('/audit')).text).toContain(
    'demo Saldo disesuaikan Jumlah: -Rp5.000'
  );
  expect((await office.upload('Kode,Harga Jual\nPLN20,22000')).text).toContain(
    '0 ditambahkan, 1 diubah, 0 tetap'
  );
  expect((await office.upload('Halo')).text).toContain(
    'Judul kolom tidak ditemukan'
  );
});
