import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join, resolve } from 'node:path';
import { parseEnv } from 'node:util';
import { Agent, setGlobalDispatcher } from 'undici';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DEMO_STAFF } from '../sandbox/src/demoStaff';
import { postPayment } from '../sandbox/src/paymentListener';
import {
  customerClient,
  eventually,
  httpClient,
  PIN,
} from '../sandbox/src/testing/client';
import { runProgram, startProgram } from '../sandbox/src/testing/programs';
import {
  postSignIn,
  signInToOffice,
} from '../server/src/office/testing/staffClient';
import { appScriptAt } from './testing/appScript';
import { goLiveBlock } from './testing/goLivePage';
import { startKannel } from './testing/kannel';
import { waitOutMidnight } from './testing/liveShop';
import { freePort, postgresProgram, startPostgres } from './testing/postgres';
import { startSeparateSupplier } from './testing/separateSupplier';

const PHONE = '081273645501';
const PRICES = `DAFTAR HARGA
Kode;Kategori;Operator;Nama Produk;Harga;Status
S10;Pulsa;TELKOMSEL;Telkomsel 10.000;Rp 10.250;Tersedia
`;
const PRICE = 10_800;

const cwd = mkdtempSync(join(tmpdir(), 'topup-live-'));
const servers = [];
let postgres, kannel, supplier, env, url, settings, staffPassword, user, code;

const shell = (script) => runProgram('sh', ['-ec', script], { cwd, env });
const topup = (args) => shell(`set -a; . ./topup.env; topup ${args}`);
const buy = async () =>
  user.settled((await user.buy({ productCode: 'S10' })).id);

async function serve(script = goLiveBlock('start')) {
  const server = startProgram('sh', ['-ec', script], { cwd, env });
  servers.push(server);
  await server.printed(/live at (https:\S+)/);
}

beforeAll(async () => {
  postgres = await startPostgres();
  kannel = await startKannel(cwd);
  supplier = await startSeparateSupplier({
    dialect: 'h2h',
    credentials: {
      memberId: 'MEMBER-ID',
      pin: 'SUPPLIER-PIN',
      password: 'SUPPLIER-PASSWORD',
    },
    callbackUrl: () =>
      `${url}/hooks/supplier/${settings.SUPPLIER_CALLBACK_SECRET}`,
  });
  env = {
    PATH: [cwd, dirname(postgresProgram('psql')), process.env.PATH].join(
      delimiter
    ),
    PGHOST: '127.0.0.1',
    PGPORT: new URL(postgres.url).port,
    PGUSER: 'postgres',
  };
  writeFileSync(join(cwd, 'prices.csv'), PRICES);
  writeFileSync(
    join(cwd, 'topup'),
    `#!/bin/sh\nexec "${process.execPath}" "${resolve('dist/topup.js')}" "$@"`,
    { mode: 0o755 }
  );
  await shell(
    'openssl req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem'
  );
  const ca = readFileSync(join(cwd, 'fullchain.pem'));
  setGlobalDispatcher(new Agent({ connect: { ca } }));
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  await supplier?.stop();
  await kannel?.stop();
  postgres?.stop();
  rmSync(cwd, { recursive: true });
});

// Each step goes on from the one before, as the page does.
describe('following the go-live page', () => {
  it('starts over TLS with an imported price list', async () => {
    const port = await freePort();
    url = `https://127.0.0.1:${port}`;
    await shell(goLiveBlock('database'));
    await shell(
      goLiveBlock('settings', {
        'PORT=8443': `HOST=127.0.0.1\nPORT=${port}`,
        '/etc/topup': cwd,
        'https://h2h.supplier.example': supplier.url,
        '203.0.113.7': '127.0.0.1',
        '13013': kannel.sendsmsPort,
      })
    );
    settings = parseEnv(readFileSync(join(cwd, 'topup.env'), 'utf8'));
    staffPassword = /shown only now: (\w+)/.exec(
      await shell(goLiveBlock('load'))
    )[1];
    await serve();

    const health = await httpClient(url).send('GET', '/health');
    expect(health.body).toEqual({ status: 'ok', mode: 'live' });
    expect(health.headers.get('strict-transport-security')).toContain(
      'max-age'
    );
    expect(await (await fetch(url)).text()).toContain('<script');
    await expect(fetch(url.replace('https', 'http'))).rejects.toThrow();
  });

  it('signs a user in through Kannel, takes a deposit and sells', async () => {
    const { call } = httpClient(url);
    await call('POST', '/auth/otp', { phone: PHONE });
    code = await kannel.codeSentTo(PHONE);
    const { token } = await call('POST', '/auth/verify', {
      phone: PHONE,
      code,
    });
    user = customerClient(url, token, PHONE);
    await user.call('POST', '/me/profile', { name: 'Siti Contoh', pin: PIN });

    const { accountNumber, payAmount: amount } = await user.deposit(100_000);
    expect(accountNumber).toBe('0001234567');
    const payment = {
      id: 'bank-1',
      method: 'bank_bca',
      amount,
      paidAt: new Date(),
    };
    await postPayment(url, settings.PAYMENT_HOOK_SECRET, payment);

    const order = await buy();
    expect(order).toMatchObject({ status: 'success', price: PRICE });
    expect(await supplier.purchases()).toMatchObject([
      { product: 'S10', sn: order.sn },
    ]);
    expect(await user.balance()).toBe(amount - PRICE);
  });

  it('has no sandbox control, demo product or demo login', async () => {
    for (const path of ['/sandbox', `/sandbox/sms?phone=${PHONE}`]) {
      expect((await user.send('GET', path)).status).toBe(404);
    }
    expect((await user.send('POST', '/sandbox/payments', {})).status).toBe(404);
    const script = await appScriptAt(url);
    expect(script).toContain('/auth/otp');
    expect(script).not.toContain('/sandbox/');
    expect((await user.order({ productCode: 'TSELDATA25' })).code).toBe(
      'not_found'
    );
    expect((await postSignIn(url, DEMO_STAFF)).status).toBe(403);
    expect(await topup('staff list')).toBe('owner\n');
  });

  it('lets in the member of staff that it added, until they are disabled', async () => {
    const owner = { username: 'owner', password: staffPassword };
    expect((await postSignIn(url, owner)).headers.get('set-cookie')).toContain(
      'Secure'
    );
    const office = await signInToOffice(url, owner);
    expect((await office.open('')).text).toContain(
      'Total 1 Rp10,800 Rp10,250 Rp550'
    );
    await topup('staff disable owner');
    expect((await office.open('')).path).toBe('/sign-in');

    const password = /now: (\w+)/.exec(await topup('staff reset owner'))[1];
    expect((await postSignIn(url, owner)).status).toBe(403);
    expect((await postSignIn(url, { ...owner, password })).status).toBe(303);
  });

  it('shows metrics only to the holder of their token', async () => {
    const read = (token) =>
      fetch(`${url}/metrics`, {
        headers: { authorization: `Bearer ${token}` },
      });
    expect((await fetch(`${url}/metrics`)).status).toBe(404);
    expect((await read(user.token)).status).toBe(404);
    const metrics = await (await read(settings.METRICS_TOKEN)).text();
    expect(metrics).toContain(
      '_count{method="POST",route="/orders",status="200"} 1'
    );
    expect(metrics).toContain(
      'topup_waiting_for_staff{queue="flaggedOrders"} 0'
    );
    expect(metrics).toMatch(
      /topup_supplier_balance_rupiah\{supplier="main"\} \d+/
    );
    expect(metrics).not.toContain(settings.SUPPLIER_CALLBACK_SECRET);
  });

  it(
    'restores a backup without reusing a reference or buying again',
    { timeout: 300_000 },
    async () => {
      await waitOutMidnight();
      await supplier.setOpen(false);
      const unsent = await user.buy({ productCode: 'S10' });
      await shell(goLiveBlock('backup'));
      const balanceInDump = await user.balance();

      await supplier.setOpen(true);
      const { sn } = await user.settled(unsent.id);
      const lost = await buy();
      expect(await servers.at(-1).stop()).toBe(0);

      await shell('dropdb topup');
      expect(await shell(goLiveBlock('restore'))).toMatch(
        /^ok .*sum of its ledger/m
      );
      await serve();
      expect(await user.balance()).toBe(balanceInDump);
      expect((await user.send('GET', `/transactions/${lost.id}`)).status).toBe(
        404
      );
      const fresh = await buy();
      expect(fresh.status).toBe('success');
      expect(Number(fresh.reference)).toBeGreaterThan(Number(lost.reference));
      // If the dump caught it mid-call, it is asked about only after a minute.
      await eventually(
        async () => (await user.transaction(unsent.id)).sn === sn,
        90_000
      );
      expect((await supplier.purchases()).map(({ sends }) => sends)).toEqual([
        1, 1, 1, 1,
      ]);
    }
  );

  it('has logged no secret, code, PIN or phone number, and nor has Kannel', () => {
    const logs = servers
      .map((server) =>
        server.output().replace(/"(time|pid|userId)":[^,}]*/g, '')
      )
      .join('');
    expect(logs).toContain('/hooks/supplier/:secret');
    const chosen = Object.entries(settings).filter(([name]) =>
      /SECRET|TOKEN|PASSWORD|_PIN/.test(name)
    );
    const secrets = [
      ...chosen.map(([, value]) => value),
      staffPassword,
      user.token,
      code,
      PIN,
      PHONE.slice(1),
    ];
    expect(
      secrets.filter((secret) => (logs + kannel.logs()).includes(secret))
    ).toEqual([]);
  });
});
