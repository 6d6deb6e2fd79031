import { BANK_NAMES, formatRupiah, isBankMethod } from '@topup/contract';
import type { DepositMethod, Language, Rupiah } from '@topup/contract';
import { ACTION_STRINGS } from '../strings/actions';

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

/** The audit log may hold a name that this release no longer writes. */
export function actionText(action: string, language: Language): string {
  const known: Partial<Record<string, string>> = ACTION_STRINGS[language];
  return known[action] ?? sentence(action);
}
