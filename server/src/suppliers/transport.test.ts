import { expect, onTestFinished, test } from 'vitest';
import { serveLocally } from '../../../sandbox/src/serveLocally';
import { dialect } from './testing/hear';
import { Transport } from './transport';

const ORDER = {
  reference: 700001,
  productCode: 'S10',
  destination: '081200000001',
};
const SUCCESS = 'R#700001 S10.081200000001 SUKSES. SN: 1';
const FAILURE = 'R#700001 S10.081200000001 GAGAL';

async function lineTo(handle) {
  const server = await serveLocally(handle);
  const transport = new Transport(server.url);
  onTestFinished(() => transport.close().then(() => server.setOpen(false)));
  const call = (timeoutMs = 30_000) =>
    transport.exchange({ path: '/trx' }, timeoutMs, (body) =>
      dialect.readReply(body, { kind: 'send', subject: ORDER })
    );
  return { server, call };
}

test('a call that times out may have arrived, and one that cannot connect has not', async () => {
  const { server, call } = await lineTo(() => new Promise(() => {}));
  await server.setOpen(false);
  expect(await call()).toMatchObject({
    evidence: 'never_sent',
    fault: 'no_connection',
  });
  await server.setOpen(true);
  expect(await call(50)).toMatchObject({
    evidence: 'none',
    fault: 'no_answer',
  });
});

test.each([
  [200, `<html><body>${FAILURE}</body></html>`, 'none', 'error_page'],
  [200, 'Server sedang maintenance', 'none', 'error_page'],
  [500, FAILURE, 'none', 'error_page'],
  [503, 'Pin Salah', 'none', 'error_page'],
  [404, 'Not Found', 'none', 'error_page'],
  [302, '', 'none', 'error_page'],
  [400, SUCCESS, 'none', undefined],
  [429, FAILURE, 'throttled', undefined],
  [401, '', 'none', 'login_refused'],
  [403, 'IP tidak sesuai', 'refusal', 'login_refused'],
])(
  '%i with %j rests on %s, and is the fault %s',
  async (status, text, ...right) => {
    const { call } = await lineTo(() => ({ status, text }));
    const { evidence, fault } = await call();
    expect([evidence, fault]).toEqual(right);
  }
);
