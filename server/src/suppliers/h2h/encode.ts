import { hash } from 'node:crypto';
import type { SupplierSettings } from '../../settings';

export type Credentials = Pick<
  SupplierSettings,
  'memberId' | 'pin' | 'password'
>;

function sign(...fields: string[]): string {
  return hash('sha1', ['OtomaX', ...fields].join('|'), 'base64url');
}

export function signOrder(
  { memberId, pin, password }: Credentials,
  order: { product: string; dest: string; refID: string }
): string {
  return sign(memberId, order.product, order.dest, order.refID, pin, password);
}

export function signBalance(
  credentials: Credentials,
  style: SupplierSettings['balanceSignature']
): string {
  const { memberId, pin, password } = credentials;
  return style === 'check_balance'
    ? sign('CheckBalance', memberId, pin, password)
    : signOrder(credentials, { product: '', dest: '', refID: '' });
}
