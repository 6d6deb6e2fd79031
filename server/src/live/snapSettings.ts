import { createPrivateKey, createPublicKey } from 'node:crypto';
import type { KeyObject } from 'node:crypto';
import { BANK_METHODS } from '@topup/contract';
import type { BankMethod } from '@topup/contract';
import { PROFILES } from '../banks/snap/profiles';
import type { SnapSettings } from '../banks/snap/settings';
import type { DepositSettings } from '../deposits/methods';
import {
  fileContents,
  matching,
  outsideUrl,
  refuse,
  secret,
  text,
} from './environment';
import type { Environment, Parser } from './environment';

function rsaKey(
  read: (pem: string) => KeyObject,
  kind: string
): Parser<string> {
  return (path) => {
    const pem = fileContents(path).toString();
    try {
      if (read(pem).asymmetricKeyType === 'rsa') return pem;
    } catch {
      // Refused below.
    }
    return refuse(`must name an RSA ${kind} key in PEM, with no password`);
  };
}

const prefixOf = (bank: BankMethod) =>
  bank.toUpperCase().replace('BANK', 'SNAP');

function readBank(env: Environment, bank: BankMethod): SnapSettings {
  const name = (ending: string) => `${prefixOf(bank)}_${ending}`;
  const has = (...endings: string[]) => env.has(...endings.map(name));
  const required = (ending: string, parse = text) =>
    env.required(name(ending), parse);
  const channel = (ending: string, usual?: string) =>
    usual && !has(ending)
      ? usual
      : required(ending, matching(/^\S{1,5}$/, 'up to 5 characters'));

  const settings: SnapSettings = {
    bank,
    url: required('URL', outsideUrl),
    clientId: required('CLIENT_ID'),
    clientSecret: required('CLIENT_SECRET'),
    privateKey: required(
      'PRIVATE_KEY_FILE',
      rsaKey(createPrivateKey, 'private')
    ),
  };
  if (has('STATEMENT_PARTNER_ID')) {
    settings.statements = {
      partnerId: required('STATEMENT_PARTNER_ID'),
      channelId: channel(
        'STATEMENT_CHANNEL_ID',
        PROFILES[bank].statementChannel
      ),
    };
  }
  if (has('QRIS_MERCHANT_ID', 'QRIS_TERMINAL_ID')) {
    const merchantId = required('QRIS_MERCHANT_ID');
    settings.qris = {
      merchantId,
      terminalId: required('QRIS_TERMINAL_ID'),
      partnerId: env.optional(name('QRIS_PARTNER_ID'), text) ?? merchantId,
      channelId: channel('QRIS_CHANNEL_ID', PROFILES[bank].qrisChannel),
    };
  }
  if (has('NOTIFY_KEY_FILE', 'NOTIFY_CLIENT_ID', 'NOTIFY_CLIENT_SECRET')) {
    settings.inbound = {
      publicKey: required('NOTIFY_KEY_FILE', rsaKey(createPublicKey, 'public')),
      clientId: required('NOTIFY_CLIENT_ID'),
      clientSecret: required('NOTIFY_CLIENT_SECRET', secret),
    };
  }
  if (!settings.statements && !settings.qris) {
    env.problems.push(
      `${name('URL')} needs ${name('STATEMENT_PARTNER_ID')} or ${name('QRIS_MERCHANT_ID')}`
    );
  }
  return settings;
}

export function readSnap(
  env: Environment,
  banks: DepositSettings['banks']
): SnapSettings[] {
  const all = BANK_METHODS.filter((bank) =>
    env.has(`${prefixOf(bank)}_URL`, `${prefixOf(bank)}_CLIENT_ID`)
  ).map((bank) => readBank(env, bank));
  for (const { bank, statements } of all) {
    if (!statements || banks[bank]) continue;
    env.problems.push(
      `${prefixOf(bank)}_STATEMENT_PARTNER_ID needs ${bank.toUpperCase()}_ACCOUNT`
    );
  }
  if (all.filter(({ qris }) => qris).length > 1) {
    env.problems.push('Only one bank can have a QRIS_MERCHANT_ID');
  }
  return all;
}
