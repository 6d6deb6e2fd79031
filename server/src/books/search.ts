import {
  cleanPasted,
  DEPOSIT_METHODS,
  parseMobile,
  toE164,
  withoutSeparators,
} from '@topup/contract';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import type { Database } from '../db/database';
import { handKey } from '../payments/byHand';
import { readToken } from '../suppliers/text/readMeter';
import { isUuid, parseSerial } from '../util/identifiers';

// Each way of matching has an index of its own, and the indexed expressions here must equal the migration's.

const TYPED_MAX_LENGTH = 400;
const SN_FIELD_MIN_LENGTH = 6;

/** The ways in which what was typed may be stored. */
function readingsOf(typed: string) {
  const text = cleanPasted(typed.slice(0, TYPED_MAX_LENGTH));
  const compact = withoutSeparators(text).toUpperCase();
  const local = parseMobile(text);
  return {
    text,
    compact,
    spellings: [text, compact, local ?? compact].filter(Boolean),
    phone: local && toE164(local),
    number: parseSerial(compact.replace(/^R?#/, '')),
    id: isUuid(text) ? text : null,
  };
}

/** An array, so that the planner looks each id up instead of reading the table. */
function anyOf(...queries: RawBuilder<unknown>[]) {
  return sql<string>`any(array(${sql.join(queries, sql` union all `)}))`;
}

/** By the receipt's number, or the reference of one of its attempts. */
function salesNumbered(number: number | null) {
  return sql`
    select id from sales where reference = ${number}
    union all select sale_id from attempts where reference = ${number}`;
}

/** Newest first: by any reference, the destination, the SN or one of its fields. */
export function findSales(db: Database, typed: string) {
  const { text, compact, spellings, number, id } = readingsOf(typed);
  // A token's SN also has fields that thousands share, such as a name or a tariff.
  const field =
    /\d/.test(compact) && compact.length >= SN_FIELD_MIN_LENGTH
      ? compact
      : null;
  const code = sql`sn_fingerprint(${readToken(text)?.token ?? text})`;
  const ids = anyOf(
    salesNumbered(number),
    sql`select ${id}::uuid`,
    sql`select id from sales where destination = any(${spellings}::text[])`,
    sql`select id from sales where supplier_ref = any(${spellings}::text[])`,
    sql`select sale_id from sn_owners where fingerprint = ${code}`,
    // Only the first sale with an SN owns it.
    sql`select sale_id from alerts join sales on sales.id = sale_id
      where kind = 'sn_repeated' and sn_fingerprint(sn) = ${code}`,
    ...(field
      ? [
          sql`select id from sales where sn ~ '[/:=]' and sn_fields(sn) @> array[${field}::text]`,
        ]
      : [])
  );
  return db
    .selectFrom('sales')
    .selectAll()
    .where('id', '=', ids)
    .orderBy('createdAt', 'desc')
    .orderBy('reference', 'desc');
}

/** By phone number, the starts of a name's words, or the reference of something of theirs. */
export function findUsers(db: Database, typed: string) {
  const { text, compact, phone, number, id } = readingsOf(typed);
  const starts = (text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).map(
    (word) => `${word}:*`
  );
  const named = sql`select id from users
    where name_words(name, shop_name) @@ to_tsquery('simple', ${starts.join(' & ')})`;
  const ids = anyOf(
    sql`select ${id}::uuid`,
    sql`select id from users where phone = ${phone} and deletion_requested_at is null`,
    sql`select id from users where phone = ${phone} and deletion_requested_at is not null and erased_at is null`,
    sql`select user_id from sales where id = ${anyOf(salesNumbered(number))}`,
    sql`select user_id from deposits where reference = ${compact}`,
    sql`select user_id from payouts where reference = ${compact}`,
    ...(starts.length > 0 ? [named] : [])
  );
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', ids)
    .orderBy('createdAt', 'desc')
    .orderBy('id');
}

export function findDeposits(db: Database, typed: string) {
  const { compact, id } = readingsOf(typed);
  return db
    .selectFrom('deposits')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('deposits')
    .select('name')
    .where((eb) => eb('reference', '=', compact).or('deposits.id', '=', id));
}

/** By its deposit's reference, or what a source calls it. */
export function findPayments(db: Database, typed: string) {
  const { compact, spellings, id } = readingsOf(typed);
  const keys = [
    ...spellings,
    ...DEPOSIT_METHODS.map((method) => handKey(method, compact)),
  ];
  const ids = anyOf(
    sql`select ${id}::uuid`,
    sql`select payment_id from sightings where key = any(${keys}::text[])`,
    sql`select payment_id from sightings where reference = any(${spellings}::text[])`,
    sql`select p.id from deposits d join payments p on p.deposit_id = d.id where d.reference = ${compact}`
  );
  return db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', ids)
    .orderBy('receivedAt', 'desc')
    .orderBy('id');
}
