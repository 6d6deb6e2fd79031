import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { SnapSettings } from '../../../server/src/banks/snap/settings';
import { LOOPBACK } from '../serveLocally';
import {
  asymmetric,
  digestOf,
  isAsymmetric,
  newKeyPair,
  symmetric,
} from './snapCrypto';
import {
  generate,
  money,
  query,
  Rejection,
  stamp,
  statement,
  stateOf,
} from './snapServices';
import type { Code, Flavour, SnapRequest, Vault } from './snapServices';

/** From BCA's and BRI's developer pages. */
const FLAVOURS = {
  bca: {
    prefix: '/openapi',
    statementPath: '/v1.0/bank-statement',
    notifyPath: '/v1.0/qr-mpm-notify',
    encoding: 'base64',
    channels: { statement: '95051', qris: '95251' },
  },
  bri: {
    prefix: '/snap',
    statementPath: '/v2.0/bank-statement',
    notifyPath: '/v1.1/qr/qr-mpm-notify',
    encoding: 'hex',
    channels: { statement: '00009', qris: '00009' },
  },
} as const;

const TOKEN_PATH = '/v1.0/access-token/b2b';
const TOKEN_LIFE_MS = 900_000;
const CLOCK_TOLERANCE_MS = 300_000;

/** `hang` does the work and never answers. */
export type BankDay = 'fine' | 'hang' | 'busy' | 'timeout' | 'error_page';

export type SnapStandIn = Awaited<ReturnType<typeof startSnapStandIn>>;

/** A bank that checks every header and signature, ends tokens, repeats its notices and has bad days. */
export async function startSnapStandIn(flavour: Flavour, now: () => Date) {
  const { prefix, statementPath, notifyPath, encoding, channels } =
    FLAVOURS[flavour];
  const [sellerKeys, bankKeys] = [newKeyPair(), newKeyPair()];
  const client = { id: randomUUID(), secret: randomUUID() };
  const asCaller = {
    id: `${flavour}-notifier`,
    secret: randomBytes(32).toString('hex'),
  };
  const vault: Vault = {
    flavour,
    now,
    merchantId: '000002094',
    accounts: new Map(),
    codes: [],
    rowsMax: 9000,
  };
  const partners = { statement: 'CORP0001', qris: vault.merchantId };
  const tokens = new Map<string, number>();
  const externalIds = new Set<string>();
  const services = {
    [prefix + statementPath]: ['14', 'statement', statement],
    [`${prefix}/v1.0/qr/qr-mpm-generate`]: ['47', 'qris', generate],
    [`${prefix}/v1.0/qr/qr-mpm-query`]: ['51', 'qris', query],
  } as const;
  const unauthorized = (why: string) =>
    new Rejection(401, '00', `Unauthorized. [${why}]`);

  function issueToken(header: (name: string) => string, body: string) {
    if (header('x-client-key') !== client.id)
      throw unauthorized('Unknown client');
    const signed = `${client.id}|${header('x-timestamp')}`;
    if (!isAsymmetric(sellerKeys.publicKey, signed, header('x-signature')))
      throw unauthorized('Signature');
    if (JSON.parse(body).grantType !== 'client_credentials')
      throw new Rejection(400, '00', 'Bad Request');
    const accessToken = randomUUID();
    tokens.set(accessToken, +now() + TOKEN_LIFE_MS);
    bank.tokensIssued += 1;
    return flavour === 'bca'
      ? {
          responseCode: '2007300',
          responseMessage: 'Successful',
          accessToken,
          tokenType: 'bearer',
          expiresIn: '900',
        }
      : { accessToken, tokenType: 'BearerToken', expiresIn: '899' };
  }

  function answer({ url: path = '', headers }: IncomingMessage, body: string) {
    const header = (name: string) => String(headers[name] ?? '');
    const timestamp = header('x-timestamp');
    if (
      !/^[\d-]{10}T[\d:]{8}\+07:00$/.test(timestamp) ||
      Math.abs(Date.parse(timestamp) - +now()) > CLOCK_TOLERANCE_MS
    ) {
      throw new Rejection(400, '01', 'Invalid Field Format X-TIMESTAMP');
    }
    if (path === prefix + TOKEN_PATH) return issueToken(header, body);
    const service = services[path];
    if (!service) throw new Rejection(404, '00', 'Not Found');
    const [code, kind, work] = service;
    const token = header('authorization').replace('Bearer ', '');
    if ((tokens.get(token) ?? 0) <= +now())
      throw new Rejection(401, '01', 'Invalid Token (B2B)');
    const parts = [path, token, digestOf(body), timestamp];
    if (header('x-signature') !== symmetric(client.secret, parts, encoding))
      throw unauthorized('Signature');
    if (
      header('x-partner-id') !== partners[kind] ||
      header('channel-id') !== channels[kind]
    )
      throw unauthorized('Unknown client');
    const externalId = header('x-external-id');
    if (
      !(
        flavour === 'bri' && kind === 'statement' ? /^\d{9}$/ : /^\d{1,36}$/
      ).test(externalId)
    ) {
      throw new Rejection(400, '01', 'Invalid Field Format X-EXTERNAL-ID');
    }
    if (externalIds.has(externalId)) throw new Rejection(409, '00', 'Conflict');
    externalIds.add(externalId);
    if (bank.day === 'busy')
      throw new Rejection(429, '00', 'Too Many Requests');
    if (bank.day === 'timeout') throw new Rejection(504, '00', 'Timeout');
    const fields = work(vault, JSON.parse(body) as SnapRequest);
    return {
      responseCode: `200${code}00`,
      responseMessage: 'Successful',
      ...fields,
    };
  }

  const server = createServer(async (request, response) => {
    const body = await text(request);
    const service = services[request.url ?? '']?.[0] ?? '73';
    const send = (status: number, json: object) =>
      response
        .writeHead(status, { 'content-type': 'application/json' })
        .end(JSON.stringify(json));
    if (bank.day === 'error_page')
      return response.writeHead(502).end('<h1>502 Bad Gateway</h1>');
    try {
      const fields = answer(request, body);
      if (bank.day !== 'hang' || service === '73') send(200, fields);
    } catch (error) {
      const { status = 500, caseCode = '00', message } = error as Rejection;
      send(status, {
        responseCode: `${status}${service}${caseCode}`,
        responseMessage: message,
      });
    }
  });
  await once(server.listen(0, LOOPBACK), 'listening');

  async function call(
    url: string,
    body: string,
    headers: Record<string, string>
  ) {
    const response = await fetch(url, {
      method: 'POST',
      body,
      headers: { 'content-type': 'application/json', ...headers },
    });
    return (await response.json()) as {
      responseCode: string;
      accessToken?: string;
    };
  }

  /** Gives the answer's code. `tamper` changes the body after it is signed. */
  async function notify(
    serverUrl: string,
    code: Code,
    tamper = (body: string) => body
  ) {
    const timestamp = stamp(now());
    const signing = {
      'x-client-key': asCaller.id,
      'x-timestamp': timestamp,
      'x-signature': asymmetric(
        bankKeys.privateKey,
        `${asCaller.id}|${timestamp}`
      ),
    };
    const grant = '{"grantType":"client_credentials"}';
    const { accessToken = '' } = await call(
      serverUrl + prefix + TOKEN_PATH,
      grant,
      signing
    );
    const path = prefix + notifyPath;
    const isBca = flavour === 'bca';
    const more = isBca
      ? { additionalInfo: { transactionDate: stamp(code.paidAt ?? now()) } }
      : {};
    const fields = {
      ...stateOf(vault, code),
      transactionStatusDesc: 'as  it stands',
      amount: money(code.amount),
      ...more,
    };
    const body = JSON.stringify(fields, null, 2);
    const parts = [path, accessToken, digestOf(body), timestamp];
    const { responseCode } = await call(serverUrl + path, tamper(body), {
      'authorization': `Bearer ${accessToken}`,
      'x-timestamp': timestamp,
      // BRI's page describes the token's signature here, which leaves the body out.
      'x-signature': isBca
        ? symmetric(asCaller.secret, parts, encoding)
        : signing['x-signature'],
      'x-partner-id': `000885${vault.merchantId}`,
      'x-external-id': code.referenceNo,
      'channel-id': channels.qris,
    });
    return responseCode;
  }

  const settings: Required<Omit<SnapSettings, 'timeoutMs'>> = {
    bank: `bank_${flavour}`,
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    clientId: client.id,
    clientSecret: client.secret,
    privateKey: sellerKeys.privateKey,
    statements: {
      partnerId: partners.statement,
      channelId: channels.statement,
    },
    qris: {
      partnerId: partners.qris,
      channelId: channels.qris,
      merchantId: vault.merchantId,
      terminalId: 'A1026229',
    },
    inbound: {
      publicKey: bankKeys.publicKey,
      clientId: asCaller.id,
      clientSecret: asCaller.secret,
    },
  };

  const bank = {
    /** What a seller would be given, and would set. */
    settings,
    vault,
    day: 'fine' as BankDay,
    tokensIssued: 0,
    endTokens: () => tokens.clear(),
    notify,
    /** A payer scans the code. The bank takes one payment for it, and none after its time. */
    payCode(qrContent: string): Code {
      const code = vault.codes.find((it) => it.qrContent === qrContent);
      if (!code || code.paidAt || code.endsAt < now())
        throw new Error('The bank refuses this code');
      code.paidAt = now();
      return code;
    },
    stop: () => void server.close().closeAllConnections(),
  };
  return bank;
}
