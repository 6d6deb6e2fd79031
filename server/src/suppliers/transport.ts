import { SECOND_MS } from '@topup/contract';
import { Agent, request } from 'undici';
import { storable } from '../util/storable';
import type { Fault, HttpCall, Report } from './port';

const CONNECT_TIMEOUT_MS = 4 * SECOND_MS;
const REPLY_MAX_BYTES = 64 * 1024;
const PAGE_TEXT_KEPT = 200;

const TOO_MANY_REQUESTS = 429;
const UNAVAILABLE = 503;

/** Suppliers turn a request away under these, with words that say why. */
const REFUSING_STATUSES: Partial<Record<number, Fault | null>> = {
  400: null,
  401: 'login_refused',
  403: 'login_refused',
  422: null,
};

const PAGE = /^\s*<|<\/(?:html|body|h1|title)>/i;

function noVerdict(text: string, more: Partial<Report>): Report {
  return { verdict: 'unknown', evidence: 'none', text, ...more };
}

function isBelievedInError(
  { evidence, verdict, fault }: Report,
  tellsInErrors = false
) {
  if (evidence === 'refusal' || evidence === 'not_found') return true;
  const saysSomething = evidence !== 'none' || fault !== undefined;
  return tellsInErrors && saysSomething && verdict !== 'success';
}

export function requestOptions({ json }: HttpCall) {
  return json
    ? {
        method: 'POST' as const,
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(json),
      }
    : undefined;
}

export function readAnswer(
  { tellsInErrors }: HttpCall,
  status: number,
  body: string,
  read: (body: string) => Report
): Report {
  const isWords = !PAGE.test(body);
  if (isWords && status >= 200 && status < 300) return read(body);

  const text = storable(`HTTP ${status} ${body.slice(0, PAGE_TEXT_KEPT)}`);
  if (status === TOO_MANY_REQUESTS) {
    return noVerdict(text, { evidence: 'throttled', isOverloaded: true });
  }
  const report = isWords && status < 500 ? read(body) : undefined;
  if (report && isBelievedInError(report, tellsInErrors)) return report;
  const fault = isWords ? REFUSING_STATUSES[status] : undefined;
  return noVerdict(text, {
    fault: fault === null ? undefined : (fault ?? 'error_page'),
    isOverloaded: status === UNAVAILABLE,
  });
}

/** HTTP to one supplier. Whatever goes wrong comes back as a report. */
export class Transport {
  readonly #url: string;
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

  constructor(url: string) {
    this.#url = url.replace(/\/+$/, '');
  }

  async exchange(
    call: HttpCall,
    timeoutMs: number,
    read: (body: string) => Report
  ): Promise<Report> {
    // AbortSignal.timeout would keep each call's timer alive long after its answer.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), timeoutMs);
    try {
      const { statusCode, body } = await request(this.#url + call.path, {
        ...requestOptions(call),
        dispatcher: this.#agent,
        // Even a GET buys something, so the library must never repeat it.
        idempotent: false,
        signal: deadline.signal,
      });
      return readAnswer(call, statusCode, await body.text(), read);
    } catch (error) {
      return this.#connectFaults.has(error as object)
        ? noVerdict('No connection to the supplier', {
            evidence: 'never_sent',
            fault: 'no_connection',
          })
        : noVerdict('Sent, with no answer', { fault: 'no_answer' });
    } finally {
      clearTimeout(timer);
    }
  }

  close(): Promise<void> {
    return this.#agent.destroy();
  }
}
