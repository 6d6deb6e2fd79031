import { SECOND_MS } from '@topup/contract';
import { z } from 'zod';
import { randomDigits } from '../../util/secrets';
import { storable } from '../../util/storable';
import type { Clock } from '../../util/time';
import { PROFILES } from './profiles';
import type { SnapSettings } from './settings';
import { hmacOf, rsaSign, snapTime, tokenText } from './signatures';

const TOKEN_MARGIN_MS = 30 * SECOND_MS;
const MESSAGE_MAX_LENGTH = 120;

/** The bank did not answer, or did not do what was asked. Its message is for staff. */
export class SnapFault extends Error {
  constructor(
    message: string,
    /** Such as 4041401. */
    readonly code = ''
  ) {
    super(storable(message, MESSAGE_MAX_LENGTH));
  }
}

const envelope = z.object({
  responseCode: z.string().nullish(),
  responseMessage: z.string().nullish(),
});

const tokenAnswer = z.object({
  accessToken: z.string().min(1),
  expiresIn: z.coerce.number().catch(900),
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

interface Call<Answer> {
  path: string;
  identity: { partnerId: string; channelId: string };
  body: object;
  answer: z.ZodType<Answer>;
  timeoutMs: number;
}

/** Signed calls to one bank, with a token that is renewed as it ends. */
export class SnapConnection {
  #token: { value: string; endsMs: number } | undefined;

  constructor(
    private readonly settings: SnapSettings,
    private readonly now: Clock
  ) {}

  async call<Answer>(call: Call<Answer>): Promise<Answer> {
    const signal = AbortSignal.timeout(
      this.settings.timeoutMs ?? call.timeoutMs
    );
    try {
      return await this.#callWith(await this.#validToken(signal), call, signal);
    } catch (error) {
      // A bank can end a token early, as when another process takes a new one.
      if (!(error instanceof SnapFault && /^401(?!73)/.test(error.code)))
        throw error;
      this.#token = undefined;
      return this.#callWith(await this.#validToken(signal), call, signal);
    }
  }

  #urlOf(path: string): URL {
    return new URL(this.settings.url.replace(/\/+$/, '') + path);
  }

  async #validToken(signal: AbortSignal): Promise<string> {
    const at = this.now();
    if (this.#token && +at < this.#token.endsMs) return this.#token.value;
    const { bank, clientId, privateKey } = this.settings;
    const timestamp = snapTime(at);
    const headers = {
      'X-CLIENT-KEY': clientId,
      'X-TIMESTAMP': timestamp,
      'X-SIGNATURE': rsaSign(tokenText(clientId, timestamp), privateKey),
    };
    const body = JSON.stringify({ grantType: 'client_credentials' });
    const url = this.#urlOf(PROFILES[bank].tokenPath);
    const { accessToken, expiresIn } = await post(
      url,
      { headers, body, signal },
      tokenAnswer
    );
    const endsMs = +at + expiresIn * SECOND_MS - TOKEN_MARGIN_MS;
    this.#token = { value: accessToken, endsMs };
    return accessToken;
  }

  #callWith<Answer>(token: string, call: Call<Answer>, signal: AbortSignal) {
    const { hmacEncoding, externalIdDigits } = PROFILES[this.settings.bank];
    const url = this.#urlOf(call.path);
    const body = JSON.stringify(call.body);
    const timestamp = snapTime(this.now());
    const signed = { path: url.pathname, body, timestamp };
    const headers = {
      'Authorization': `Bearer ${token}`,
      'X-TIMESTAMP': timestamp,
      'X-SIGNATURE': hmacOf(signed, token, this.settings.clientSecret).toString(
        hmacEncoding
      ),
      'X-PARTNER-ID': call.identity.partnerId,
      'CHANNEL-ID': call.identity.channelId,
      'X-EXTERNAL-ID': randomDigits(externalIdDigits),
    };
    return post(url, { headers, body, signal }, call.answer);
  }
}

async function post<Answer>(
  url: URL,
  { headers, ...init }: { headers: object; body: string; signal: AbortSignal },
  answer: z.ZodType<Answer>
): Promise<Answer> {
  let status: number;
  let json: unknown;
  try {
    const response = await fetch(url, {
      ...init,
      method: 'POST',
      redirect: 'error',
      headers: { ...headers, 'Content-Type': 'application/json' },
    });
    status = response.status;
    json = parseJson(await response.text());
  } catch {
    throw new SnapFault(
      init.signal.aborted ? 'No answer in time' : 'No connection'
    );
  }
  const said = envelope.safeParse(json).data;
  const code = said?.responseCode || String(status);
  if (status >= 300 || !code.startsWith('200')) {
    throw new SnapFault(`${code} ${said?.responseMessage ?? ''}`.trim(), code);
  }
  const read = answer.safeParse(json);
  if (read.success) return read.data;
  const field = read.error.issues[0]?.path.join('.');
  throw new SnapFault(
    `An answer that cannot be read${field ? `, at ${field}` : ''}`
  );
}
