import type { Verdict } from '../port';
import { DELIVERED, failed, refused, UNKNOWN, WORKING } from '../text/codes';
import type { CodeMeaning, Coding } from '../text/codes';
import type { Envelope } from '../text/envelope';

const DUPLICATE_CODE = 46;

/** A code that is not here gives no verdict. */
const STATUS_CODES: Partial<Record<number, CodeMeaning>> = {
  0: WORKING,
  1: WORKING,
  2: WORKING,
  3: WORKING,
  4: WORKING,
  20: DELIVERED,
  22: WORKING,
  40: failed('rejected'),
  41: refused('login_refused'),
  42: refused('other'),
  43: refused('deposit_empty'),
  44: refused('other'),
  45: failed('out_of_stock'),
  47: failed('unavailable'),
  49: refused('login_refused'),
  50: failed('rejected'),
  52: failed('wrong_destination'),
  53: failed('out_of_area'),
  54: failed('out_of_area'),
  55: failed('timeout'),
  56: failed('wrong_destination'),
  58: failed('wrong_destination'),
  59: failed('unavailable'),
  61: failed('rejected'),
  69: failed('product_closed'),
  200: WORKING,
};

/** Another dialect's, which some suppliers send beside the message. */
const FOREIGN_CODES: Partial<Record<string, Verdict>> = {
  1: 'success',
  2: 'failed',
};

export function codingOf({ status = '', fields }: Envelope): Coding {
  const code = /^\d+$/.test(status) ? Number(status) : undefined;
  const foreign = fields.get('statuscode');
  return {
    meaning: code === undefined ? undefined : (STATUS_CODES[code] ?? UNKNOWN),
    isDuplicate: code === DUPLICATE_CODE || fields.get('double') === 'true',
    hearsay: foreign ? (FOREIGN_CODES[foreign] ?? 'unknown') : undefined,
  };
}
