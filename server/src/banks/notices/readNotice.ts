import { cleanPasted, tidyLine } from '@topup/contract';
import type { DepositMethod, Rupiah } from '@topup/contract';
import { parseSen, wholeRupiah } from '../money';
import { parseWhen } from '../statements/cells';
import { NOTICE_APPS } from './apps';

export interface Notice {
  app: string;
  title: string;
  text: string;
}

export interface NoticedPayment {
  method: DepositMethod;
  amount: Rupiah;
  /** As written, so perhaps masked. */
  account?: string;
  paidAt?: Date;
  id?: string;
  payer?: string;
}

const tidy = (text: string) => tidyLine(cleanPasted(text));

/** Null unless it is this app's own wording for money coming in, in whole rupiah. */
export function readNotice({
  app,
  title,
  text,
}: Notice): NoticedPayment | null {
  const known = NOTICE_APPS.get(app);
  const slots = known?.wordings
    .filter((wording) => wording.title.test(tidy(title)))
    .map((wording) => wording.text.exec(tidy(text))?.groups)
    .find(Boolean);
  const amount = wholeRupiah(parseSen(slots?.amount ?? ''));
  if (!known || !slots || !amount) return null;
  const when = parseWhen(slots.time ?? '', '');
  return {
    method: known.method,
    amount,
    account: slots.account,
    paidAt: when?.time ? new Date(`${when.day}T${when.time}+07:00`) : undefined,
    id: slots.id,
    payer: slots.payer?.trim(),
  };
}
