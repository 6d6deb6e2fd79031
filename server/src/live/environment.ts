import { isAscii } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { parseRupiah } from '@topup/contract';
import { SetupError } from '../util/errors';

/** Reads one setting's text, and throws an Error that completes "NAME …". */
export type Parser<Value> = (text: string) => Value;

export function refuse(problem: string): never {
  throw new Error(problem);
}

/** Reads settings, keeping every problem so that all are named at once. Never quotes a value. */
export class Environment {
  readonly problems: string[] = [];

  constructor(private readonly variables: NodeJS.ProcessEnv) {}

  /** True when any of them is set. */
  has(...names: string[]): boolean {
    return names.some((name) => this.variables[name]?.trim());
  }

  optional<Value>(name: string, parse: Parser<Value>): Value | undefined {
    const value = this.variables[name]?.trim();
    if (!value) return undefined;
    try {
      return parse(value);
    } catch (error) {
      const separator = error instanceof SetupError ? ': ' : ' ';
      this.problems.push(name + separator + (error as Error).message);
      return undefined;
    }
  }

  /** The value is sound only if `problems` is empty afterwards. */
  required<Value>(name: string, parse: Parser<Value>): Value {
    if (!this.has(name)) this.problems.push(`${name} is missing`);
    return this.optional(name, parse) as Value;
  }

  refuseIfFaulty(heading: string): void {
    const lines = this.problems.map((problem) => `  - ${problem}`);
    if (lines.length > 0) throw new SetupError([heading, ...lines].join('\n'));
  }
}

export const text: Parser<string> = (value) => value;

export function matching(pattern: RegExp, shape: string): Parser<string> {
  return (value) => (pattern.test(value) ? value : refuse(`must be ${shape}`));
}

export function oneOf<const Choice extends string>(
  ...choices: Choice[]
): Parser<Choice> {
  return (value) =>
    choices.find((choice) => choice === value.toLowerCase()) ??
    refuse(`must be one of: ${choices.join(', ')}`);
}

export const onOrOff: Parser<boolean> = (value) =>
  oneOf('on', 'off')(value) === 'on';

export const logLevel = oneOf('debug', 'info', 'warn', 'error');

export function wholeNumber(min: number, max: number): Parser<number> {
  return (value) => {
    const number = parseRupiah(value);
    return number !== null && number >= min && number <= max
      ? number
      : refuse(`must be a whole number from ${min} to ${max}`);
  };
}

const SECRET_MIN_LENGTH = 32;
const SECRET_MIN_VARIETY = 10;

export const secret: Parser<string> = (value) =>
  value.length >= SECRET_MIN_LENGTH && new Set(value).size >= SECRET_MIN_VARIETY
    ? value
    : refuse(
        `must be at least ${SECRET_MIN_LENGTH} random characters: openssl rand -hex 32`
      );

/** A Standard Webhooks secret. */
export function hookSecret(value: string): string {
  const key = Buffer.from(value.slice('whsec_'.length), 'base64');
  // Random bytes are not text, as a made-up secret such as the sandbox's is.
  return key.length >= 24 &&
    value === `whsec_${key.toString('base64')}` &&
    !isAscii(key)
    ? value
    : refuse(
        'must be whsec_ and 24 or more random bytes: whsec_$(openssl rand -base64 32)'
      );
}

export const fileContents: Parser<Buffer> = (path) => {
  try {
    return readFileSync(path);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    return refuse(`names a file that cannot be read (${code})`);
  }
};

function isLoopback(host: string): boolean {
  return isIP(host) === 4
    ? host.startsWith('127.')
    : ['localhost', '[::1]'].includes(host);
}

export const outsideUrl: Parser<string> = (value) => {
  const url = URL.canParse(value) ? new URL(value) : null;
  const isPrivate = url?.protocol === 'http:' && isLoopback(url.hostname);
  return url?.protocol === 'https:' || isPrivate
    ? value
    : refuse('must be an https:// address, or http:// on loopback');
};

export const postgresUrl: Parser<string> = (value) => {
  // A socket's address may name a user and no host, which URL does not take.
  const address = value.replace('@/', '@localhost/');
  if (!/^postgres(ql)?:\/\//.test(address) || !URL.canParse(address)) {
    refuse('must be a postgres:// address');
  }
  const { hostname, searchParams } = new URL(address);
  const host = searchParams.get('host') ?? decodeURIComponent(hostname);
  const isLocal = host === '' || host.startsWith('/') || isLoopback(host);
  return isLocal || searchParams.has('sslmode')
    ? value
    : refuse('names another machine, so it needs ?sslmode=verify-full');
};

function isAddressOrRange(entry: string): boolean {
  const [, address = '', bits] = /^([^/]+)(?:\/(\d+))?$/.exec(entry) ?? [];
  const family = isIP(address);
  const bitsMax = family === 4 ? 32 : 128;
  const length = Number(bits ?? bitsMax);
  // A range of length 0 is everyone.
  return family !== 0 && length >= 1 && length <= bitsMax;
}

export const addressList: Parser<string[]> = (value) => {
  const entries = value.split(/[\s,;]+/).filter(Boolean);
  return entries.length > 0 && entries.every(isAddressOrRange)
    ? entries
    : refuse('must list IP addresses or CIDR ranges, separated by commas');
};
