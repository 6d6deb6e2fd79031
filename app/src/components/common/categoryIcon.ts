import type { IconName } from './iconPaths';

const CATEGORY_ICONS: Record<string, IconName> = {
  data: 'wifi',
  credit: 'phone',
  credit_transfer: 'transfer',
  internet_voucher: 'ticket',
  voucher_activation: 'sim',
  electricity_token: 'bolt',
  call_sms: 'call',
  e_wallet: 'wallet',
  e_money: 'card',
  game_voucher: 'game',
  bills: 'bill',
};

/** The seller can add a category that this release has never heard of. */
export function categoryIcon(categoryCode: string): IconName {
  return CATEGORY_ICONS[categoryCode] ?? 'grid';
}
