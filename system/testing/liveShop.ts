import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, nextJakartaMidnightMs, toE164 } from '@topup/contract';
import { loadDemoCatalogue } from '../../sandbox/src/catalogue/demoCatalogue';
import { postPayment } from '../../sandbox/src/paymentListener';
import { LOOPBACK } from '../../sandbox/src/serveLocally';
import { startSmsStandIn } from '../../sandbox/src/smsStandIn';
import type { StandInParts } from '../../sandbox/src/supplier/supplierStandIn';
import {
  customerClient,
  httpClient,
  PIN,
  randomPhone,
} from '../../sandbox/src/testing/client';
import { launchServer } from '../../sandbox/src/testing/launch';
import { openDatabase } from '../../server/src/db/open';
import { soundVariables } from '../../server/src/live/testing/soundVariables';
import { startSeparateSupplier } from './separateSupplier';

/** A live server's clock can't be moved, and its inquiries and checks end at midnight in Jakarta. */
export async function waitOutMidnight(): Promise<void> {
  const leftMs = nextJakartaMidnightMs(Date.now()) - Date.now();
  if (leftMs < 1.5 * MINUTE_MS) await sleep(leftMs);
}

/** Vouches for https, as one that ends TLS would. */
async function startProxy(upstreamUrl: () => string) {
  const proxy = createServer((incoming, outgoing) => {
    const headers = { ...incoming.headers, 'x-forwarded-proto': 'https' };
    const options = { method: incoming.method, headers, agent: false };
    const onward = request(upstreamUrl() + incoming.url, options, (answer) =>
      answer.pipe(outgoing.writeHead(answer.statusCode ?? 502, answer.headers))
    );
    incoming.pipe(onward).on('error', () => outgoing.destroy());
  });
  await once(proxy.listen(0, LOOPBACK), 'listening');
  return {
    url: `http://${LOOPBACK}:${(proxy.address() as AddressInfo).port}`,
    stop: () => proxy.close().closeAllConnections(),
  };
}

/** `topup serve` with the demo catalogue, and stand-ins that share nothing with it but HTTP. */
export async function startLiveShop(
  databaseUrl: string,
  changes: Record<string, string> = {},
  dialects: StandInParts['dialect'][] = ['h2h']
) {
  const database = await openDatabase({ url: databaseUrl }, { mode: 'live' });
  await database.db.transaction().execute(loadDemoCatalogue);
  await database.close();

  const sound = soundVariables();
  const setting = (name: string) => sound[name] as string;
  const { url, stop: stopProxy } = await startProxy(() => server.url);
  const sms = await startSmsStandIn(setting('SMS_PASSWORD'));
  const env: Record<string, string> = {
    ...sound,
    DATABASE_URL: databaseUrl,
    SMS_URL: sms.url,
    ...changes,
  };
  const suppliers = await Promise.all(
    dialects.map(async (dialect, at) => {
      const credentials = {
        memberId: 'MEMBER',
        username: 'USER',
        pin: '1234',
        password: randomUUID(),
        webhookSecret: randomUUID(),
      };
      const secret = randomUUID();
      const standIn = await startSeparateSupplier({
        dialect,
        credentials,
        callbackUrl: () => `${url}/hooks/supplier/${secret}`,
      });
      const variables = {
        DIALECT: dialect,
        URL: standIn.url,
        MEMBER_ID: credentials.memberId,
        USERNAME: credentials.username,
        PIN: credentials.pin,
        PASSWORD: credentials.password,
        WEBHOOK_SECRET: credentials.webhookSecret,
        CALLBACK_SECRET: secret,
        CALLBACK_ADDRESSES: LOOPBACK,
      };
      const prefix = at === 0 ? 'SUPPLIER_' : `SUPPLIER_${at + 1}_`;
      for (const [ending, value] of Object.entries(variables))
        env[prefix + ending] = value;
      return standIn;
    })
  );
  let server = await launchServer(['serve'], env);

  return {
    url,
    env,
    suppliers,
    supplier: suppliers[0],
    async signUp(
      deposit: number,
      codeSentTo = async (phone: string) => sms.lastCodeFor(toE164(phone))
    ) {
      const { call } = httpClient(url);
      const phone = randomPhone();
      await call('POST', '/auth/otp', { phone });
      const code = await codeSentTo(phone);
      const { token } = await call('POST', '/auth/verify', { phone, code });
      const user = customerClient(url, token, phone);
      await user.call('POST', '/me/profile', { name: 'Siti Contoh', pin: PIN });
      const { id, method, payAmount: amount } = await user.deposit(deposit);
      const payment = { id, method, amount, paidAt: new Date() };
      await postPayment(url, setting('PAYMENT_HOOK_SECRET'), payment);
      return user;
    },
    async restartOn(otherDatabaseUrl: string) {
      await server.stop();
      env.DATABASE_URL = otherDatabaseUrl;
      server = await launchServer(['serve'], env);
    },
    async stop() {
      await server.stop('SIGKILL');
      await Promise.all([
        ...suppliers.map((it) => it.stop()),
        sms.setOpen(false),
      ]);
      stopProxy();
    },
  };
}
