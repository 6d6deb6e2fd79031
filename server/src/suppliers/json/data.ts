import { z } from 'zod';
import { storable } from '../../util/storable';
import { asObject } from '../text/envelope';

const scalar = z.union([z.string(), z.number()]);

/** A field of another shape than documented is an absent one. */
const text = scalar
  .transform((value) => storable(String(value)).trim() || undefined)
  .optional()
  .catch(undefined);

const figure = scalar
  .transform((value) =>
    /^-?\d+(\.\d{1,2})?$/.test(String(value))
      ? Math.trunc(Number(value))
      : undefined
  )
  .pipe(z.int().optional())
  .optional()
  .catch(undefined);

const month = z.object({
  periode: text,
  denda: figure,
  meter_awal: text,
  meter_akhir: text,
});

const description = z.object({
  tarif: text,
  daya: text,
  lembar_tagihan: figure,
  jumlah_peserta: figure,
  detail: z.array(month).catch([]),
});

const data = z.object({
  ref_id: text,
  buyer_sku_code: text,
  customer_no: text,
  status: text,
  rc: figure,
  message: text,
  sn: text,
  price: figure,
  buyer_last_saldo: figure,
  deposit: figure,
  customer_name: text,
  admin: figure,
  periode: text,
  selling_price: figure,
  desc: description.optional().catch(undefined),
  name: text,
  segment_power: text,
});

const wrapped = z.object({ data });

export type Data = z.infer<typeof data>;

/** What replies and webhooks wrap in `data`. */
export function dataIn(body: string): Data | undefined {
  return wrapped.safeParse(asObject(body)).data?.data;
}
