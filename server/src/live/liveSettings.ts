import { isAscii } from 'node:buffer';
import { createSecureContext } from 'node:tls';
import { BANK_METHODS } from '@topup/contract';
import { checkMethods, offeredMethods } from '../deposits/methods';
import type { DepositSettings } from '../deposits/methods';
import type { Settings } from '../settings';
import type { SmsSettings } from '../sms/sendSms';
import {
  addressList,
  Environment,
  fileContents,
  matching,
  oneOf,
  onOrOff,
  outsideUrl,
  postgresUrl,
  refuse,
  secret,
  text,
  wholeNumber,
} from './environment';
import { readSuppliers } from './supplierSettings';

export interface LiveSettings {
  settings: Settings;
  databaseUrl: string;
  logLevel: string;
  /** Without one, there is no /metrics. */
  metricsToken?: string;
}

function hookSecret(value: string): string {
  const key = Buffer.from(value.slice('whsec_'.length), 'base64');
  // Random bytes are not text, as a made-up secret such as the sandbox's is.
  return key.length >= 24 &&
    value === `whsec_${key.toString('base64')}` &&
    !isAscii(key)
    ? value
    : refuse(
        'must be whsec_ and 24 or more random bytes: whsec_$(openssl rand -base64 32)'
      );
}

function readSms(env: Environment): SmsSettings {
  const limit = wholeNumber(1, 1e7);
  return {
    url: env.required('SMS_URL', outsideUrl),
    username: env.required('SMS_USERNAME', text),
    password: env.required('SMS_PASSWORD', text),
    sender: env.optional('SMS_SENDER', text),
    dailyBudget: env.optional('SMS_DAILY_BUDGET', limit) ?? 2000,
    hourlyPerAddress: env.optional('SMS_HOURLY_PER_ADDRESS', limit) ?? 60,
  };
}

function readBanks(env: Environment): DepositSettings['banks'] {
  const accountNumber = (value: string) =>
    matching(/^\d{6,20}$/, '6 to 20 digits')(value.replace(/[\s.-]/g, ''));
  const banks: DepositSettings['banks'] = {};
  for (const method of BANK_METHODS) {
    const name = method.toUpperCase();
    if (!env.has(`${name}_ACCOUNT`, `${name}_HOLDER`)) continue;
    banks[method] = {
      accountNumber: env.required(`${name}_ACCOUNT`, accountNumber),
      accountHolder: env.required(`${name}_HOLDER`, text),
    };
  }
  return banks;
}

function readDeposits(env: Environment): DepositSettings {
  const deposits: DepositSettings = {
    banks: readBanks(env),
    hookSecret: env.required('PAYMENT_HOOK_SECRET', hookSecret),
  };
  if (env.has('STORE_CHAIN', 'STORE_CODE_PREFIX')) {
    const prefix = matching(/^[A-Za-z0-9]{1,10}$/, '1 to 10 letters or digits');
    deposits.store = {
      chain: env.required('STORE_CHAIN', text),
      codePrefix: env.required('STORE_CODE_PREFIX', prefix),
    };
  }
  const uniqueAmounts = env.optional('QRIS_UNIQUE_AMOUNTS', onOrOff) ?? false;
  deposits.qris = env.optional('QRIS_STATIC_CODE', (staticCode) => {
    const qris = { staticCode, uniqueAmounts };
    checkMethods({ banks: {}, hookSecret: '', qris });
    return qris;
  });
  if (offeredMethods(deposits).length === 0 && !env.has('QRIS_STATIC_CODE')) {
    env.problems.push(
      'A deposit method is missing: set BANK_BCA_ACCOUNT and BANK_BCA_HOLDER (or another bank’s), QRIS_STATIC_CODE, or STORE_CHAIN and STORE_CODE_PREFIX'
    );
  }
  return deposits;
}

function readCertificate(env: Environment): Settings['tls'] {
  if (!env.has('TLS_CERT_FILE', 'TLS_KEY_FILE')) {
    if (!env.has('TRUSTED_PROXIES')) {
      env.problems.push(
        'TLS is missing: set TLS_CERT_FILE and TLS_KEY_FILE, or name the proxy that ends TLS in TRUSTED_PROXIES'
      );
    }
    return undefined;
  }
  const cert = env.required('TLS_CERT_FILE', fileContents);
  const key = env.required('TLS_KEY_FILE', fileContents);
  if (!cert || !key) return undefined;
  try {
    createSecureContext({ cert, key });
  } catch {
    env.problems.push(
      'TLS_CERT_FILE and TLS_KEY_FILE must be a PEM certificate and its key'
    );
  }
  return { cert, key };
}

/** Throws a SetupError that names every missing or wrong setting. */
export function readLiveSettings(variables: NodeJS.ProcessEnv): LiveSettings {
  const env = new Environment(variables);
  const databaseUrl = env.required('DATABASE_URL', postgresUrl);
  const tls = readCertificate(env);
  const levels = oneOf('debug', 'info', 'warn', 'error');
  const live: LiveSettings = {
    databaseUrl,
    logLevel: env.optional('LOG_LEVEL', levels) ?? 'info',
    metricsToken: env.optional('METRICS_TOKEN', secret),
    settings: {
      mode: 'live',
      // Without its own certificate, it stays out of everyone's reach but the proxy's.
      host: env.optional('HOST', text) ?? (tls ? '0.0.0.0' : '127.0.0.1'),
      port: env.optional('PORT', wholeNumber(0, 65_535)) ?? (tls ? 8443 : 3000),
      tls,
      trustedProxies: env.optional('TRUSTED_PROXIES', addressList) ?? [],
      secret: env.required('APP_SECRET', secret),
      runsWorkers: env.optional('WORKERS', onOrOff) ?? true,
      sellerName: env.required('SELLER_NAME', text),
      supportContact: env.required('SUPPORT_CONTACT', text),
      suppliers: readSuppliers(env),
      sms: readSms(env),
      deposits: readDeposits(env),
    },
  };
  env.refuseIfFaulty('Live mode cannot start:');
  return live;
}
