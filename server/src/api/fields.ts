import {
  IDEMPOTENCY_HEADER,
  PAGE_SIZE,
  PAGE_SIZE_MAX,
  parseMobile,
  SELL_PRICE_MAX,
  tidyLine,
  tidyLines,
  toE164,
} from '@topup/contract';
import { z } from 'zod';

/** Text that PostgreSQL can store: no NUL and no half of a surrogate pair. */
export function text(maxLength: number) {
  return z
    .string()
    .max(maxLength)
    .refine(
      (value) => !value.includes('\0') && value.isWellFormed(),
      'holds a character that is not text'
    );
}

function tidied(tidy: typeof tidyLine, maxLength: number, minLength = 0) {
  return z
    .string()
    .max(4 * maxLength)
    .transform(tidy)
    .pipe(text(maxLength).min(minLength));
}

export function line(maxLength: number, minLength = 0) {
  return tidied(tidyLine, maxLength, minLength);
}

export function lines(maxLength: number) {
  return tidied(tidyLines, maxLength);
}

export function digits(length: number) {
  return z
    .string()
    .regex(new RegExp(`^\\d{${length}}$`), `must be ${length} digits`);
}

/** Absent and null both mean that there is no value. */
export function optional<Schema extends z.ZodType>(schema: Schema) {
  return schema
    .nullable()
    .transform((value) => value ?? undefined)
    .optional();
}

export const id = z.guid().toLowerCase();
export const code = text(64).min(1);
export const destination = text(100);
export const rupiah = z.int();
export const instant = z.iso.datetime({ offset: true });
export const date = instant.transform((value) => new Date(value));

export const phone = destination
  .transform(parseMobile)
  .pipe(z.string('must be an Indonesian mobile number of 10 to 13 digits'))
  .transform(toE164);

export const idParams = z.object({ id });

export const keyHeaders = z.looseObject({
  [IDEMPOTENCY_HEADER]: z
    .string()
    .regex(/^[\x21-\x7e]{1,128}$/, 'must be 1 to 128 visible ASCII characters'),
});

export const sellPriceBody = z.strictObject({
  sellPrice: rupiah.min(0).max(SELL_PRICE_MAX),
});

/** A form sends an untouched filter as an empty string. */
export function filter<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess(
    (value) => (value === '' ? undefined : value),
    schema.optional()
  );
}

export const days = z.object({ from: filter(date), to: filter(date) });

export function pageQuery(sortKeyLength: number) {
  const cursor = z
    .string()
    .regex(
      new RegExp(`^\\d{1,14}(_\\d{1,15}){${sortKeyLength - 1}}$`),
      'must be the nextCursor of an earlier page'
    )
    .transform((value) => value.split('_').map(Number));
  return z.object({
    cursor: filter(cursor),
    limit: z.coerce.number().int().min(1).max(PAGE_SIZE_MAX).default(PAGE_SIZE),
  });
}

export function listOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item) });
}

export function pageOf<Item extends z.ZodType>(item: Item) {
  return listOf(item).extend({ nextCursor: z.string().nullable() });
}

export const nothing = z.object({});
