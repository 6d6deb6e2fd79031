import { BANK_NAMES, formatRupiah, isBankMethod } from '@topup/contract';
import type { DepositMethod, Rupiah } from '@topup/contract';

export function rupiah(amount: Rupiah): string {
  return formatRupiah(amount, 'en');
}

export function methodName(method: DepositMethod): string {
  if (isBankMethod(method)) return BANK_NAMES[method];
  return method === 'qris' ? 'QRIS' : 'Store cash';
}

export function sentence(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
