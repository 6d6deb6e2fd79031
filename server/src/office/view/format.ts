import { BANK_NAMES, formatRupiah, isBankMethod } from '@topup/contract';
import type { DepositMethod, Rupiah } from '@topup/contract';

const JAKARTA = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Asia/Jakarta',
  dateStyle: 'short',
  timeStyle: 'short',
});

export function rupiah(amount: Rupiah): string {
  return formatRupiah(amount, 'en');
}

/** 2027-01-06 */
export function jakartaDate(at: Date): string {
  return JAKARTA.format(at).slice(0, 10);
}

export function jakartaTime(at: Date): string {
  return `${JAKARTA.format(at)} WIB`;
}

/** Reads "2027-01-06T14:30" as Jakarta's time. Null unless that moment exists. */
export function parseJakartaTime(text: string): Date | null {
  const at = new Date(`${text}+07:00`);
  const exists = !Number.isNaN(at.getTime());
  return exists && jakartaDate(at) === text.slice(0, 10) ? at : null;
}

export function methodName(method: DepositMethod): string {
  if (isBankMethod(method)) return BANK_NAMES[method];
  return method === 'qris' ? 'QRIS' : 'Store cash';
}

export function sentence(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
