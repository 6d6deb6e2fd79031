import { formatRupiah } from '@topup/contract';
import { FILE_MAX_BYTES } from '../../catalogue/priceList/limits';
import { downloadFeed, feedSourceOf } from '../../suppliers/downloadFeed';
import type { Fault } from '../../suppliers/port';
import type { SupplierSettings } from '../../suppliers/settings';
import { Supplier } from '../../suppliers/supplier';
import { failed, note, ok } from './check';
import type { Check, Result } from './check';

const FAULTS: Record<Fault, string> = {
  no_connection: 'There is no connection to its URL, or its TLS is not sound.',
  no_answer: 'It gave no answer in time.',
  error_page: 'It answered with an error page. Check its URL and ORDER_PATH.',
  login_refused:
    'It refused the login. Check its MEMBER_ID, PIN and PASSWORD, and that it allows this machine’s address.',
  deposit_empty: 'Your deposit there is empty.',
};

async function examineLine(supplier: Supplier): Promise<Result> {
  const { dialect, settings } = supplier;
  const { fault } = await supplier.probe('probe');
  if (fault) return failed(FAULTS[fault]);
  if (!dialect.hasBalance)
    return ok(
      'It answers, and does not refuse the login. It has no balance route.'
    );

  const { balance, fault: balanceFault } = await supplier.probe('balance');
  if (balance === undefined) {
    const cause =
      balanceFault && balanceFault !== 'error_page'
        ? FAULTS[balanceFault]
        : 'Its answer held none.';
    const hint =
      settings.dialect === 'h2h'
        ? ' Check its BALANCE_PATH, which may be none, and BALANCE_SIGNATURE.'
        : '';
    return failed(`Your balance could not be read. ${cause}${hint}`);
  }
  const text = `It takes the login, and your balance is ${formatRupiah(balance, 'en')}.`;
  return balance < settings.lowBalance
    ? note(`${text} That is low.`)
    : ok(text);
}

export function supplierChecks(settings: SupplierSettings): Check[] {
  const name = `Supplier ${settings.name}`;
  const checks: Check[] = [
    {
      name,
      run() {
        const supplier = new Supplier(0, settings, () => new Date());
        return examineLine(supplier).finally(() => supplier.close());
      },
    },
  ];
  // A dialect's own feed shares the login, and allows so few readings that one would cost the server its next.
  const source = settings.feedUrl && feedSourceOf(settings);
  if (source) {
    checks.push({
      name: `${name}, FEED_URL`,
      async run() {
        const { length } = await downloadFeed(source, 'list', FILE_MAX_BYTES);
        return ok(
          `It gave ${length} bytes. See them with topup catalogue sync --dry-run.`
        );
      },
    });
  }
  return checks;
}
