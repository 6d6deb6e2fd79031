import { SECOND_MS } from '@topup/contract';
import { Agent, request } from 'undici';
import type { SupplierSettings } from '../settings';
import { signBalance, signOrder } from './h2h/encode';

export interface SupplierCall {
  productCode: string;
  destination: string;
  zoneId?: string | null;
  reference: number;
  /** Asks about an earlier call under the same reference. */
  isCheck: boolean;
}

export type Exchange =
  | { kind: 'answered'; body: string }
  /** The request may have arrived. */
  | { kind: 'unanswered' }
  /** No connection was made, so it cannot have. */
  | { kind: 'never_sent' };

const CONNECT_TIMEOUT_MS = 4 * SECOND_MS;
const BALANCE_TIMEOUT_MS = 8 * SECOND_MS;
const REPLY_MAX_BYTES = 64 * 1024;

/** Speaks H2H, the plain HTTP protocol that Indonesian top-up servers share. */
export class Supplier {
  readonly #settings: SupplierSettings;
  readonly #connectFaults = new WeakSet<object>();
  readonly #agent = new Agent({
    connect: { timeout: CONNECT_TIMEOUT_MS },
    maxResponseSize: REPLY_MAX_BYTES,
    // Short, so that an order is not written to a connection about to be closed.
    keepAliveTimeout: SECOND_MS,
    keepAliveMaxTimeout: SECOND_MS,
  }).on('connectionError', (_origin, _targets, error) => {
    this.#connectFaults.add(error);
  });

  constructor(settings: SupplierSettings) {
    this.#settings = settings;
  }

  call(
    { productCode, destination, zoneId, reference, isCheck }: SupplierCall,
    timeoutMs = this.#settings.timeoutMs
  ): Promise<Exchange> {
    const order = {
      product: productCode,
      dest: zoneId
        ? destination + this.#settings.zoneSeparator + zoneId
        : destination,
      refID: String(reference),
    };
    return this.#get('trx', timeoutMs, {
      qty: '1',
      ...order,
      sign: signOrder(this.#settings, order),
      ...(isCheck && { check: '1' }),
    });
  }

  balance(): Promise<Exchange> {
    return this.#get('balance', BALANCE_TIMEOUT_MS, {
      sign: signBalance(this.#settings, this.#settings.balanceSignature),
    });
  }

  close(): Promise<void> {
    return this.#agent.destroy();
  }

  async #get(
    path: string,
    timeoutMs: number,
    fields: Record<string, string>
  ): Promise<Exchange> {
    const { url, memberId } = this.#settings;
    const query = new URLSearchParams({ memberID: memberId, ...fields });
    // AbortSignal.timeout would keep each call's timer alive long after its answer.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), timeoutMs);
    try {
      const { statusCode, body } = await request(
        `${url.replace(/\/+$/, '')}/${path}?${query}`,
        {
          dispatcher: this.#agent,
          // This GET buys something, so the library must never repeat it.
          idempotent: false,
          signal: deadline.signal,
        }
      );
      const text = await body.text();
      return statusCode === 200
        ? { kind: 'answered', body: text }
        : { kind: 'unanswered' };
    } catch (error) {
      const neverConnected = this.#connectFaults.has(error as object);
      return { kind: neverConnected ? 'never_sent' : 'unanswered' };
    } finally {
      clearTimeout(timer);
    }
  }
}
