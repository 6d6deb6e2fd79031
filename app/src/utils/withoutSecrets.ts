const FROM_QUOTED_DATA = /["{][^]*/;
const TOKEN_LIKE = /[\w+/=.-]{32,}/g;
const DIGITS = /[\d\uff10-\uff19]+/g;
const STACK_FRAME = /^\s+at .+:\d+:\d+\)?$/;

function mask(text: string): string {
  return text
    .replace(FROM_QUOTED_DATA, '[hidden]')
    .replace(TOKEN_LIKE, '[hidden]')
    .replace(DIGITS, '#');
}

/**
 * A copy of whatever was thrown that is safe to send away. PINs, codes and
 * phone numbers can be spelled in many ways, so no digit of the message is
 * kept. Neither is data that it quotes, or anything attached to the error.
 */
export function withoutSecrets(thrown: unknown): Error {
  if (!(thrown instanceof Error)) {
    return new Error(`Something other than an Error: ${typeof thrown}`);
  }
  const safe = new Error(mask(thrown.message));
  safe.name = mask(thrown.name);
  const frames = (thrown.stack ?? '')
    .replace(thrown.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));
  safe.stack = [`${safe.name}: ${safe.message}`, ...frames].join('\n');
  return safe;
}
