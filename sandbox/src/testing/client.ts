import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  DEPOSIT_MAX,
  HOUR_MS,
  IDEMPOTENCY_HEADER,
  nextJakartaMidnightMs,
  SECOND_MS,
  SERVER_TIME_HEADER,
} from '@topup/contract';
import type * as Api from '@topup/contract';
import type { SupplierMode } from '../supplier/badDays';

export const PIN = '482913';

// Tests read whichever fields they assert on.
// eslint-disable-next-line @typescript-eslint/no-explicit-any
type Json = any;

export interface Answer {
  status: number;
  headers: Headers;
  body: Json;
  /** The error's code, or "ok". */
  code: Api.ErrorCode | 'ok';
}

type Extra = Record<string, string>;

/** `send` returns any answer; `call` returns the body and throws on a refusal. */
export function httpClient(url: string, token?: string) {
  async function send(
    method: string,
    path: string,
    body?: unknown,
    extra: Extra = {}
  ): Promise<Answer> {
    const response = await fetch(url + path, {
      method,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...extra,
      },
    });
    const text = await response.text();
    const { status, headers } = response;
    const isJson = headers.get('content-type')?.includes('json');
    const parsed = text && isJson ? JSON.parse(text) : text || undefined;
    return { status, headers, body: parsed, code: parsed?.error?.code ?? 'ok' };
  }
  async function call(...request: Parameters<typeof send>): Promise<Json> {
    return bodyOf(await send(...request));
  }
  return { send, call };
}

export function bodyOf({ code, body }: Answer): Json {
  if (code !== 'ok') throw new Error(`${code}: ${body.error.message}`);
  return body;
}

export function withKey(key: string = randomUUID()): Extra {
  return { [IDEMPOTENCY_HEADER]: key };
}

/** A Telkomsel number that no script of the stand-in supplier matches. */
export function randomPhone(): string {
  return `0812${randomInt(100, 1000)}${randomInt(10_000, 90_000)}`;
}

/** Polls until `probe` gives something truthy. */
export async function eventually<Value>(
  probe: () => Promise<Value> | Value,
  timeoutMs = 30 * SECOND_MS
): Promise<NonNullable<Exclude<Value, false>>> {
  for (const end = Date.now() + timeoutMs; Date.now() < end; await sleep(25)) {
    const value = await probe();
    if (value) return value as NonNullable<Exclude<Value, false>>;
  }
  throw new Error(`Still waiting for ${probe}`);
}

export type Customer = ReturnType<typeof customerClient>;

/** What a signed-in user can do. An order defaults to TSELDATA25 for a new number. */
export function customerClient(url: string, token: string, phone: string) {
  const { send, call } = httpClient(url, token);
  const order = (fields: Partial<Api.OrderRequest> = {}, key?: string) =>
    send(
      'POST',
      '/orders',
      {
        productCode: 'TSELDATA25',
        destination: randomPhone(),
        pin: PIN,
        ...fields,
      },
      withKey(key)
    );
  const transaction = (id: string): Promise<Api.Transaction> =>
    call('GET', `/transactions/${id}`);
  const deposit = (
    amount: number,
    method: Api.DepositMethod = 'bank_bca'
  ): Promise<Api.Deposit> =>
    call('POST', '/deposits', { amount, method }, withKey());
  return {
    token,
    phone,
    send,
    call,
    order,
    transaction,
    deposit,
    me: (): Promise<Api.User> => call('GET', '/me'),
    balance: async (): Promise<number> => (await call('GET', '/me')).balance,
    buy: async (fields?: Partial<Api.OrderRequest>): Promise<Api.Transaction> =>
      bodyOf(await order(fields)),
    settled: (id: string) =>
      eventually(async () => {
        const latest = await transaction(id);
        return latest.status !== 'pending' && latest;
      }),
    /** Adds exactly this amount, through QRIS deposits. */
    async fund(amount: number): Promise<void> {
      for (let left = amount; left > 0; left -= DEPOSIT_MAX) {
        await sandboxClient(url).pay(
          await deposit(Math.min(left, DEPOSIT_MAX), 'qris')
        );
      }
    },
  };
}

export type SandboxClient = ReturnType<typeof sandboxClient>;

/** Drives a sandbox over HTTP, as an outside check would. */
export function sandboxClient(url: string) {
  const { send, call } = httpClient(url);
  const codeFor = async (phone: string): Promise<string> =>
    (await call('GET', `/sandbox/sms?phone=${encodeURIComponent(phone)}`)).code;
  const advance = (advanceSeconds: number) =>
    call('POST', '/sandbox/clock', { advanceSeconds });
  const now = async () =>
    new Date(
      (await send('GET', '/health')).headers.get(SERVER_TIME_HEADER) ?? NaN
    );

  async function signIn(phone = randomPhone()): Promise<Customer> {
    await call('POST', '/auth/otp', { phone });
    const { token } = await call('POST', '/auth/verify', {
      phone,
      code: await codeFor(phone),
    });
    return customerClient(url, token, phone);
  }

  /** Moves the clock to this many seconds after the next midnight in Jakarta. */
  async function advanceToMidnight(offsetSeconds: number): Promise<void> {
    const nowMs = (await now()).getTime();
    await advance(
      (nextJakartaMidnightMs(nowMs) - nowMs) / SECOND_MS + offsetSeconds
    );
  }

  return {
    url,
    send,
    call,
    now,
    codeFor,
    advance,
    advanceToMidnight,
    signIn,
    async signUp({
      phone = randomPhone(),
      name = 'Siti Contoh',
      balance = 0,
    } = {}) {
      const customer = await signIn(phone);
      await customer.call('POST', '/me/profile', { name, pin: PIN });
      await customer.fund(balance);
      return customer;
    },
    pay: (
      { method, payAmount, reference }: Api.Deposit,
      changes: object = {}
    ) =>
      call('POST', '/sandbox/payments', {
        method,
        amount: payAmount,
        reference,
        ...changes,
      }),
    setSupplier: (
      mode: SupplierMode,
      more: { wording?: string; balance?: number } = {}
    ) => call('POST', '/sandbox/supplier', { mode, ...more }),
    sendResult: (
      transactionId: string,
      status: 'success' | 'failed',
      more: { sn?: string; cost?: number; notify?: boolean } = {}
    ) =>
      call('POST', '/sandbox/supplier/results', {
        transactionId,
        status,
        ...more,
      }),
    purchases: async (): Promise<Json[]> =>
      (await call('GET', '/sandbox/supplier/orders')).items,
    /** Inquiries and checks end at midnight in Jakarta, which a test must not meet by chance. */
    async avoidMidnight(): Promise<void> {
      const nowMs = (await now()).getTime();
      if (nextJakartaMidnightMs(nowMs) - nowMs < 2 * HOUR_MS)
        await advanceToMidnight(1);
    },
  };
}
