import { z } from 'zod';
import { storable } from '../../util/storable';
import { parseSen } from '../money';

/** An optional field may be absent, empty or null. */
function optional<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess(
    (value) => (value === '' || value === null ? undefined : value),
    schema.optional()
  );
}

const text = z
  .union([z.string(), z.number()])
  .transform((it) => storable(String(it)));

/** Gives sen. */
const money = z
  .object({ value: optional(text), currency: optional(z.literal('IDR')) })
  .transform(({ value }) => (value === undefined ? undefined : parseSen(value)))
  .pipe(z.number().optional());

/** A time without a zone is Jakarta's. */
const time = z
  .string()
  .regex(/^\d{4}-\d\d-\d\d/)
  .transform((it) => {
    const whole = it.length === 10 ? `${it}T00:00:00` : it.replace(' ', 'T');
    return new Date(
      /(Z|[+-]\d\d:?\d\d)$/.test(whole) ? whole : `${whole}+07:00`
    );
  })
  .pipe(z.date());

export const generated = z.object({
  referenceNo: text.pipe(z.string().min(1)),
  qrContent: z.string().min(1),
});

/** The answer to a query, and a notification. */
export const qrisState = z
  .object({
    originalReferenceNo: optional(text),
    originalPartnerReferenceNo: optional(text),
    latestTransactionStatus: z.string().regex(/^\d\d$/),
    amount: optional(money),
    paidTime: optional(time).catch(undefined),
    additionalInfo: optional(
      z.object({ transactionDate: optional(time).catch(undefined) })
    ),
  })
  .transform((it) => ({
    bankReference: it.originalReferenceNo,
    partnerReference: it.originalPartnerReferenceNo,
    status: it.latestTransactionStatus,
    sen: it.amount,
    paidAt: it.paidTime ?? it.additionalInfo?.transactionDate,
  }));

export type QrisState = z.infer<typeof qrisState>;

const entries = optional(
  z.object({ numberOfEntries: optional(z.coerce.number()) })
);

export const statementAnswer = z.object({
  totalCreditEntries: entries,
  hasMore: optional(text),
  detailData: optional(
    z.array(
      z.object({
        amount: money.pipe(z.number()),
        transactionDate: time,
        remark: optional(text),
        transactionId: optional(text),
        type: z.string().regex(/^(credit|debit)$/i),
      })
    )
  ),
});
