import { BANK_NAMES, isBankMethod } from '@topup/contract';
import type { DepositMethod } from '@topup/contract';
import type { DepositStrings } from '../../../strings/deposit';
import type { IconName } from '../../common';

export function methodName(
  method: DepositMethod,
  strings: DepositStrings
): string {
  if (isBankMethod(method)) return strings.transferTo(BANK_NAMES[method]);
  return method === 'qris' ? 'QRIS' : strings.storeCash;
}

export function methodIcon(method: DepositMethod): IconName {
  if (isBankMethod(method)) return 'bank';
  return method === 'qris' ? 'qr' : 'store';
}
