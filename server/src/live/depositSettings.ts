import { BANK_METHODS } from '@topup/contract';
import { accountKey } from '../banks/accountKey';
import { checkMethods, offeredMethods } from '../deposits/methods';
import type { BankAccount, DepositSettings } from '../deposits/methods';
import { NOTICE_DAILY_LIMIT } from '../payments/receiveNotice';
import type { NoticeSettings } from '../payments/receiveNotice';
import {
  hookSecret,
  matching,
  onOrOff,
  refuse,
  secret,
  text,
  wholeNumber,
} from './environment';
import type { Environment } from './environment';
import { readSnap } from './snapSettings';

const ACCOUNTS_PER_BANK_MAX = 9;

function readAccounts(env: Environment, bank: string): BankAccount[] {
  const accounts: BankAccount[] = [];
  const accountNumber = (value: string) => {
    const digits = value.replace(/[\s.-]/g, '');
    const isKnown = (it: BankAccount) =>
      accountKey(it.accountNumber) === accountKey(digits);
    if (accounts.some(isKnown)) refuse('repeats another account');
    return matching(/^\d{6,20}$/, '6 to 20 digits')(digits);
  };
  for (let number = 1; number <= ACCOUNTS_PER_BANK_MAX; number += 1) {
    const name = number === 1 ? bank : `${bank}_${number}`;
    if (!env.has(`${name}_ACCOUNT`, `${name}_HOLDER`)) continue;
    accounts.push({
      // A faulty one is named among the problems, and the rest is still read.
      accountNumber: env.required(`${name}_ACCOUNT`, accountNumber) ?? '',
      accountHolder: env.required(`${name}_HOLDER`, text),
    });
  }
  return accounts;
}

export function readBanks(env: Environment): DepositSettings['banks'] {
  const banks: DepositSettings['banks'] = {};
  for (const method of BANK_METHODS) {
    const accounts = readAccounts(env, method.toUpperCase());
    if (accounts.length > 0) banks[method] = accounts;
  }
  return banks;
}

function packageNames(value: string): string[] {
  const names = value.split(/[\s,;]+/).filter(Boolean);
  return names.every((name) => /^\w+(\.\w+)+$/.test(name))
    ? names
    : refuse(
        'must list package names, such as id.co.bri.brimo, separated by commas'
      );
}

export function readNotices(env: Environment): NoticeSettings | undefined {
  if (!env.has('NOTICE_HOOK_SECRET', 'NOTICE_APPS')) return undefined;
  return {
    secret: env.required('NOTICE_HOOK_SECRET', secret),
    apps: env.optional('NOTICE_APPS', packageNames) ?? [],
    dailyLimit:
      env.optional('NOTICE_DAILY_LIMIT', wholeNumber(0, 1e9)) ??
      NOTICE_DAILY_LIMIT,
  };
}

export function readDeposits(env: Environment): DepositSettings {
  const banks = readBanks(env);
  const deposits: DepositSettings = {
    banks,
    hookSecret: env.required('PAYMENT_HOOK_SECRET', hookSecret),
    notices: readNotices(env),
    snap: readSnap(env, banks),
  };
  if (env.has('STORE_CHAIN', 'STORE_CODE_PREFIX')) {
    const prefix = matching(/^[A-Za-z0-9]{1,10}$/, '1 to 10 letters or digits');
    deposits.store = {
      chain: env.required('STORE_CHAIN', text),
      codePrefix: env.required('STORE_CODE_PREFIX', prefix),
    };
  }
  const uniqueAmounts = env.optional('QRIS_UNIQUE_AMOUNTS', onOrOff) ?? false;
  const staticCode = env.optional('QRIS_STATIC_CODE', (code) => {
    const qris = { staticCode: code, uniqueAmounts };
    checkMethods({ banks: {}, hookSecret: '', qris });
    return code;
  });
  if (staticCode || deposits.snap?.some(({ qris }) => qris)) {
    deposits.qris = { staticCode, uniqueAmounts };
  }
  if (offeredMethods(deposits).length === 0 && !env.has('QRIS_STATIC_CODE')) {
    env.problems.push(
      'A deposit method is missing: set BANK_BCA_ACCOUNT and BANK_BCA_HOLDER (or another bank’s), QRIS_STATIC_CODE, or STORE_CHAIN and STORE_CODE_PREFIX'
    );
  }
  return deposits;
}
