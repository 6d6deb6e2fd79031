import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import {
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { connect } from 'node:tls';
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
import { startProgram } from '../sandbox/src/testing/programs';
import {
  postSignIn,
  signInToOffice,
} from '../server/src/office/testing/staffClient';
import { appScriptAt } from './testing/appScript';
import { goLiveBlock } from './testing/goLivePage';
import { startKannel } from './testing/kannel';
import { waitOutMidnight } from './testing/liveShop';
import { startNginx } from './testing/nginx';
import { freePort } from './testing/postgres';
import { readUnit } from './testing/readUnit';
import { prepareSellersMachine } from './testing/sellersMachine';
import { startSeparateSupplier } from './testing/separateSupplier';

const PHONE = '081273645501';
const OWNER = '081200000001';
const PRICES = `DAFTAR HARGA
Kode;Kategori;Operator;Nama Produk;Harga;Status
S10;Pulsa;TELKOMSEL;Telkomsel 10.000;Rp 10.250;Tersedia
`;
const PRICE = 10_800;

const servers = [];
let machine, cwd, kannel, nginx, supplier, url, settings;
let staffPassword, user, code;

const shell = (script) => machine.run(script, cwd);
const topup = (args, changes = '') =>
  shell(`set -a; . ./topup.env; ${changes} topup ${args}`);
const refusal = (...call) =>
  topup(...call).then(
    (output) => expect.unreachable(output),
    ({ message }) => message.split('failed:\n')[1]
  );
const buy = async () =>
  user.settled((await user.buy({ productCode: 'S10' })).id);
const read = (name) => readFileSync(join(cwd, name), 'utf8');

async function awaitLive(server) {
  servers.push(server);
  await server.printed(/live at (http\S+)/);
}

/** As systemd would: the unit's command, with only its file's settings. */
function serveAsUnit(more = {}) {
  const unit = readUnit(join(machine.units, 'topup.service'), {
    h: machine.home,
  });
  const { PATH, PGPORT } = machine.env;
  const variables = parseEnv(readFileSync(unit.EnvironmentFile, 'utf8'));
  return awaitLive(
    startProgram(unit.command, unit.args, {
      ...machine.account,
      cwd: unit.WorkingDirectory,
      env: { PATH, PGPORT, ...variables, ...more },
    })
  );
}

async function servedFingerprint() {
  const { port } = new URL(url);
  const socket = connect({
    port,
    host: '127.0.0.1',
    rejectUnauthorized: false,
  });
  await once(socket, 'secureConnect');
  const { fingerprint } = socket.getPeerCertificate();
  socket.destroy();
  return fingerprint;
}

beforeAll(async () => {
  machine = await prepareSellersMachine();
  cwd = join(machine.home, 'topup');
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
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  await supplier?.stop();
  await kannel?.stop();
  await nginx?.stop();
  machine?.stop();
});

// Each step goes on from the one before, as the page does.
describe('following the go-live page', () => {
  it('installs as a user who is not root, with sound units', async () => {
    expect(await machine.install(goLiveBlock('install'))).not.toMatch(
      /EBADENGINE|deprecated/
    );
    expect(statSync(join(machine.units, 'topup.service')).uid).not.toBe(0);
    expect(
      await shell(
        'XDG_RUNTIME_DIR="$HOME" systemd-analyze --user verify topup.service kannel@bearerbox.service kannel@smsbox.service'
      )
    ).not.toMatch(/topup|kannel/);
    kannel = await startKannel(cwd, machine.account);
  }, 300_000);

  it('starts over TLS with an imported price list', async () => {
    const port = await freePort();
    url = `https://127.0.0.1:${port}`;
    writeFileSync(join(cwd, 'prices.csv'), PRICES);
    for (const prefix of ['', 'renewed-']) {
      await shell(
        `openssl req -x509 -newkey rsa:2048 -nodes -days 30 -subj /CN=${prefix}localhost -addext subjectAltName=IP:127.0.0.1 -keyout ${prefix}privkey.pem -out ${prefix}fullchain.pem`
      );
    }
    const ca = [read('fullchain.pem'), read('renewed-fullchain.pem')];
    setGlobalDispatcher(new Agent({ connect: { ca } }));
    await shell(
      goLiveBlock('settings', {
        'PORT=8443': `HOST=127.0.0.1\nPORT=${port}`,
        '/var/run/postgresql': machine.env.PGHOST,
        'https://h2h.supplier.example': supplier.url,
        '203.0.113.7': '127.0.0.1',
        '13013': kannel.sendsmsPort,
      })
    );
    settings = parseEnv(read('topup.env'));
    const loaded = await shell(goLiveBlock('load'));
    expect(loaded).toMatch(
      /^ok +Database.*^ok +Supplier main.*^ok +SMS gateway/ms
    );
    staffPassword = /shown only now: (\w+)/.exec(loaded)[1];
    const start = goLiveBlock('start', { 'topup serve': 'exec topup serve' });
    await awaitLive(machine.start(start, cwd));

    const health = await httpClient(url).send('GET', '/health');
    expect(health.body).toEqual({ status: 'ok', mode: 'live' });
    expect(health.headers.get('strict-transport-security')).toContain(
      'max-age'
    );
    expect(await (await fetch(url)).text()).toContain('<script');
    await expect(fetch(url.replace('https', 'http'))).rejects.toThrow();
  });

  it('has a doctor that tries each setting, and buys nothing', async () => {
    expect(await eventually(() => kannel.textsTo(OWNER)[0])).toBe(
      'Toko Contoh: Uji dari topup doctor. Tidak ada masalah.'
    );
    const wrong = `SUPPLIER_PIN=0000 SMS_PASSWORD=wrong APP_SECRET=${settings.METRICS_TOKEN}`;
    const failures = (await refusal('doctor', wrong)).match(
      /(?<=^FAILED +)\w.*/gm
    );
    expect(failures).toEqual([
      expect.stringContaining('Database: APP_SECRET is not the one'),
      expect.stringContaining('Supplier main: It refused the login'),
      'SMS gateway: The gateway refused SMS_USERNAME and SMS_PASSWORD.',
      expect.stringContaining('Alerts to +6281200000001: The gateway refused'),
    ]);
    expect(await supplier.purchases()).toEqual([]);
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

  it('takes a renewed certificate once its key has come too', async () => {
    const [old, renewed] = ['', 'renewed-'].map(
      (prefix) =>
        new X509Certificate(read(`${prefix}fullchain.pem`)).fingerprint
    );
    await shell('cp renewed-fullchain.pem fullchain.pem');
    await servers.at(-1).printed(/(The certificate in use stays)/);
    expect(await servedFingerprint()).toBe(old);
    await shell('cp renewed-privkey.pem privkey.pem');
    await eventually(async () => (await servedFingerprint()) === renewed);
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

      expect(statSync(join(cwd, 'topup.dump')).mode & 0o077).toBe(0);
      expect(await refusal('restore topup.dump')).toMatch(
        /^The database .* is not empty/
      );
      expect(await shell(goLiveBlock('restore'))).toMatch(
        /^ok .*sum of its ledger/m
      );
      await serveAsUnit();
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

  it('loses nothing to a wrong file name or a backup that is cut short', async () => {
    const files = readdirSync(cwd);
    expect(await refusal('backup topup.env')).toContain('is no backup');
    expect(await refusal('restore prices.csv')).toContain('is not a backup');
    await shell('createdb spare; head -c -2000 topup.dump > cut.dump');
    const spare = `DATABASE_URL='${settings.DATABASE_URL.replace('/topup?', '/spare?')}'`;
    expect(await refusal('restore cut.dump', spare)).toMatch(
      /^pg_restore: error/
    );
    expect(await refusal('backup topup.dump', spare)).toContain(
      'holds no shop'
    );
    rmSync(join(cwd, 'cut.dump'));
    expect(readdirSync(cwd)).toEqual(files);
  });

  it('sells and takes uploads behind nginx', async () => {
    await servers.at(-1).stop();
    await shell(goLiveBlock('proxy'));
    const upstreamPort = await freePort();
    nginx = await startNginx(machine, cwd, new URL(url).port, upstreamPort);
    const callBack = () =>
      fetch(`${url}/hooks/supplier/${settings.SUPPLIER_CALLBACK_SECRET}`, {
        headers: { 'x-forwarded-for': '203.0.113.9' },
      });
    expect((await callBack()).status).toBe(502);
    await serveAsUnit({ PORT: upstreamPort });

    // The caller's own claim of an address is not believed.
    expect((await callBack()).status).toBe(200);
    expect((await buy()).status).toBe('success');
    expect((await user.send('GET', '/me')).headers.has('x-server-time')).toBe(
      true
    );
    const password = /now: (\w+)/.exec(await topup('staff add second'))[1];
    const office = await signInToOffice(url, { username: 'second', password });
    const long = PRICES + ' '.repeat(2 ** 21);
    expect((await office.upload(long)).status).toBe(200);
  });

  it('has logged no secret, code, PIN, phone number or Node warning, and nor have Kannel and nginx', () => {
    const logs = servers
      .map((server) =>
        server.output().replace(/"(time|pid|userId)":[^,}]*/g, '')
      )
      .join('');
    expect(logs).toContain('/hooks/supplier/:secret');
    expect(logs).not.toMatch(/^\(node:\d+\)/m);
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
      secrets.filter((secret) =>
        (logs + kannel.logs() + nginx.logs()).includes(secret)
      )
    ).toEqual([]);
  });
});
