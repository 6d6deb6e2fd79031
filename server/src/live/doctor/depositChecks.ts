import { BANK_METHODS, BANK_NAMES } from '@topup/contract';
import { NOTICE_APPS } from '../../banks/notices/apps';
import type { SnapSettings } from '../../banks/snap/settings';
import { SnapBank } from '../../banks/snap/snapBank';
import type { DepositSettings } from '../../deposits/methods';
import { qrisMerchantName } from '../../deposits/qris';
import { randomDigits } from '../../util/secrets';
import { jakartaDate } from '../../util/time';
import { failed, note, ok } from './check';
import type { Check, Result } from './check';

const REFERENCE_DIGITS = 20;

async function trySnap(
  bank: SnapBank,
  { banks }: DepositSettings
): Promise<Result> {
  const { bank: method, statements, qris } = bank.settings;
  const done: string[] = [];
  for (const { accountNumber } of (statements && banks[method]) ?? []) {
    await bank.creditsOn(accountNumber, jakartaDate(new Date()));
    done.push(`It gave today’s statement of ${accountNumber}.`);
  }
  if (qris) {
    // "Not found" comes only after the login and signature have passed.
    const none = randomDigits(REFERENCE_DIGITS);
    await bank.queryQris({ partnerReference: none, bankReference: none });
    done.push('It answered a question about QRIS.');
  }
  return ok(done.join(' '));
}

function snapCheck(settings: SnapSettings, deposits: DepositSettings): Check {
  return {
    name: `SNAP at ${BANK_NAMES[settings.bank]}`,
    run: () => trySnap(new SnapBank(settings, () => new Date()), deposits),
  };
}

function examineApps(apps: string[]): Result {
  const unknown = apps.filter((app) => !NOTICE_APPS.has(app));
  if (unknown.length > 0)
    return failed(
      `NOTICE_APPS names what has no known wording: ${unknown.join(', ')}.`
    );
  return note(
    apps.length > 0
      ? 'Their apps are known. Only a deposit can try the phone.'
      : 'NOTICE_APPS is empty, so none credits.'
  );
}

export function depositChecks(deposits: DepositSettings): Check[] {
  const { banks, qris, notices, store, snap = [] } = deposits;
  const checks = snap.map((settings) => snapCheck(settings, deposits));
  const add = (name: string, result: Result) =>
    checks.push({ name, run: () => result });
  const untried = (payee: string) =>
    note(`Users will pay ${payee}. Only a deposit can try that.`);

  for (const method of BANK_METHODS) {
    for (const { accountNumber, accountHolder } of banks[method] ?? [])
      add(BANK_NAMES[method], untried(`${accountNumber}, ${accountHolder}`));
  }
  if (store) add('Store cash', untried(`at ${store.chain}`));
  if (qris?.staticCode) {
    // Reading the settings has already made a deposit's code from it.
    const merchant = qrisMerchantName(qris.staticCode);
    add('QRIS', ok(`The code is whole, in rupiah, and pays ${merchant}.`));
  }
  if (notices) add('Notifications', examineApps(notices.apps));
  return checks;
}
