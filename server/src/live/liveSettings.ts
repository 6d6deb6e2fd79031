import type { Settings } from '../settings';
import type { SmsSettings } from '../sms/sendSms';
import { readAlarms } from './alarmSettings';
import { readCertificate } from './certificate';
import { readDeposits } from './depositSettings';
import {
  addressList,
  Environment,
  logLevel,
  onOrOff,
  outsideUrl,
  postgresUrl,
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
  /** Reads the certificate's files again. Throws a SetupError unless they are a sound pair. */
  rereadCertificate(): Settings['tls'];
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

/** Throws a SetupError that names every missing or wrong setting. */
export function readLiveSettings(variables: NodeJS.ProcessEnv): LiveSettings {
  const env = new Environment(variables);
  const databaseUrl = env.required('DATABASE_URL', postgresUrl);
  const tls = readCertificate(env);
  const live: LiveSettings = {
    databaseUrl,
    logLevel: env.optional('LOG_LEVEL', logLevel) ?? 'info',
    metricsToken: env.optional('METRICS_TOKEN', secret),
    rereadCertificate() {
      const later = new Environment(variables);
      const renewed = readCertificate(later);
      later.refuseIfFaulty('The certificate in use stays:');
      return renewed;
    },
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
      alarms: readAlarms(env),
    },
  };
  env.refuseIfFaulty('Live mode cannot start:');
  return live;
}
