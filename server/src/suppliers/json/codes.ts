import { DELIVERED, failed, refused, WORKING } from '../text/codes';
import type { CodeMeaning } from '../text/codes';

export const REFERENCE_TAKEN = 49;
export const NOT_FOUND = 50;
export const ORDERS_THROTTLED = 85;

const LOGIN = refused('login_refused');
const DEPOSIT = refused('deposit_empty');
const TURNED_AWAY = refused('other');
const REPEAT = refused('other', 'repeat_refused');

/** By `rc`. A refusal forms no transaction, and a code that is not here gives no verdict. */
export const CODES: Partial<Record<number, CodeMeaning>> = {
  0: DELIVERED,
  1: failed('timeout'),
  2: failed('rejected'),
  3: WORKING,
  40: TURNED_AWAY,
  41: LOGIN,
  42: LOGIN,
  43: TURNED_AWAY,
  44: DEPOSIT,
  45: LOGIN,
  47: REPEAT,
  [NOT_FOUND]: failed('rejected'),
  51: failed('wrong_destination'),
  52: failed('wrong_destination'),
  53: failed('out_of_stock'),
  54: failed('wrong_destination'),
  55: failed('unavailable'),
  56: TURNED_AWAY,
  57: failed('wrong_destination'),
  58: failed('product_closed'),
  59: failed('out_of_area'),
  60: failed('no_bill'),
  61: DEPOSIT,
  62: TURNED_AWAY,
  63: REPEAT,
  64: TURNED_AWAY,
  65: REPEAT,
  66: TURNED_AWAY,
  67: TURNED_AWAY,
  68: refused('other', 'out_of_stock'),
  69: TURNED_AWAY,
  70: failed('timeout'),
  71: failed('unavailable'),
  72: failed('rejected'),
  73: failed('rejected'),
  74: failed('rejected'),
  80: TURNED_AWAY,
  81: TURNED_AWAY,
  82: LOGIN,
  83: TURNED_AWAY,
  84: failed('rejected'),
  // These two do form a transaction, but a check can be throttled in the same words.
  [ORDERS_THROTTLED]: TURNED_AWAY,
  86: TURNED_AWAY,
  87: TURNED_AWAY,
  88: TURNED_AWAY,
  99: WORKING,
};
