import { MINUTE_MS, SECOND_MS } from '@topup/contract';
import { keyedHash, secretsMatch } from '../../util/secrets';
import type { SnapSettings } from './settings';
import {
  decodeSignature,
  hmacOf,
  isRsaSigned,
  tokenlessText,
  tokenText,
} from './signatures';

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;
export const TOKEN_LIFE_SECONDS = 900;

type Inbound = NonNullable<SnapSettings['inbound']>;

export interface InboundCall {
  path: string;
  body: string;
  header(name: string): string;
}

/** Answered with this status and case, around the service's number. */
export class SnapRefusal extends Error {
  constructor(
    readonly status: number,
    readonly caseCode: string,
    message: string
  ) {
    super(message);
  }
}

const unauthorized = (why: string) =>
  new SnapRefusal(401, '00', `Unauthorized. [${why}]`);

/** Checks the bank's calls to us. A token is signed, not stored, so every process accepts it. */
export class SnapGate {
  constructor(
    private readonly inbound: Inbound,
    private readonly serverSecret: string
  ) {}

  issueToken(call: InboundCall, now: Date): string {
    const { timestamp, signature } = readSigning(call, now);
    const { clientId, publicKey } = this.inbound;
    if (call.header('x-client-key') !== clientId)
      throw unauthorized('Unknown client');
    if (!isRsaSigned(tokenText(clientId, timestamp), signature, publicKey)) {
      throw unauthorized('Signature');
    }
    return this.#tokenUntil(+now + TOKEN_LIFE_SECONDS * SECOND_MS);
  }

  /** Gives whether the signature covers the body. BRI's names only the caller and the time. */
  admit(call: InboundCall, now: Date): { isBodySigned: boolean } {
    const { timestamp, signature } = readSigning(call, now);
    const { clientId, clientSecret, publicKey } = this.inbound;
    const signed = { path: call.path, body: call.body, timestamp };
    if (isRsaSigned(tokenlessText(signed), signature, publicKey)) {
      return { isBodySigned: true };
    }
    if (isRsaSigned(tokenText(clientId, timestamp), signature, publicKey)) {
      return { isBodySigned: false };
    }
    const token = call.header('authorization').replace(/^Bearer\s+/i, '');
    const endsMs = Number(token.split('.')[0]);
    if (
      token &&
      !(endsMs > +now && secretsMatch(token, this.#tokenUntil(endsMs)))
    ) {
      throw new SnapRefusal(401, '01', 'Invalid Token (B2B)');
    }
    const expected = hmacOf(signed, token, clientSecret).toString('hex');
    if (token && secretsMatch(signature.toString('hex'), expected)) {
      return { isBodySigned: true };
    }
    throw unauthorized('Signature');
  }

  #tokenUntil(endsMs: number): string {
    const parts = ['SNAP token', this.inbound.clientId, String(endsMs)];
    return `${endsMs}.${keyedHash(this.serverSecret, ...parts)}`;
  }
}

function readSigning({ header }: InboundCall, now: Date) {
  const timestamp = header('x-timestamp');
  const offMs = Math.abs(Date.parse(timestamp) - +now);
  if (Number.isNaN(offMs)) {
    throw new SnapRefusal(400, '01', 'Invalid Field Format X-TIMESTAMP');
  }
  if (offMs > CLOCK_TOLERANCE_MS) throw unauthorized('Timestamp');
  return { timestamp, signature: decodeSignature(header('x-signature')) };
}
