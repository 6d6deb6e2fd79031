import { beforeEach } from 'vitest';
import type { Deposit } from '@topup/contract';
import { forwardNotice } from '../../../../sandbox/src/bank/transfers';
import { NOTICE_SECRET } from '../../../../sandbox/src/demoSettings';
import type { SandboxOptions } from '../../../../sandbox/src/sandbox';
import type { Customer } from '../../../../sandbox/src/testing/client';
import { useSandbox } from '../../../../sandbox/src/testing/useSandbox';
import { signInToOffice } from '../../office/testing/staffClient';
import { jakartaTime } from '../../util/time';

export const HOUR = 3600;
export const DAY = 24 * HOUR;

/** A sandbox, and each way that its staff and its banks report money. Each test starts at 09:00 in Jakarta. */
export function useCounter(options?: Partial<SandboxOptions>) {
  const sandbox = useSandbox(options);
  beforeEach(() => sandbox.advanceToMidnight(9 * HOUR));
  /** A session lasts 12 hours, which a test can pass. */
  const office = () => signInToOffice(sandbox.url);
  const paymentsOf = (amount: number) =>
    sandbox.context.db
      .selectFrom('payments')
      .selectAll()
      .where('amount', '=', amount)
      .orderBy('receivedAt')
      .orderBy('paidAt')
      .execute();

  return {
    sandbox,
    office,
    paymentsOf,
    /** Each payment of this amount: `credited`, `dismissed`, or why it waits. */
    outcomesOf: async (amount: number) =>
      (await paymentsOf(amount)).map((it) =>
        it.status === 'unmatched' ? it.unmatchedReason : it.status
      ),
    pageOf: async (amount: number) =>
      `/payments/${(await paymentsOf(amount)).at(-1)?.id}`,
    read: (user: Customer, { id }: Deposit): Promise<Deposit> =>
      user.call('GET', `/deposits/${id}`),
    notify: async (notice: object) =>
      (await forwardNotice(sandbox.url, NOTICE_SECRET, notice)).json(),
    async load(file: string, fields = {}) {
      const staff = await office();
      const preview = await staff.upload(file, fields, '/statements');
      const form = { ...preview.form('statement imported'), reason: 'Daily' };
      return {
        preview: preview.text,
        done: (await staff.post('/statements', form)).text,
      };
    },
    async record(
      { method, payAmount }: Pick<Deposit, 'method' | 'payAmount'>,
      changes = {}
    ) {
      return (await office()).act('/payments', 'payment recorded', {
        method,
        amount: String(payAmount),
        paidAt: jakartaTime(await sandbox.now())
          .slice(0, 16)
          .replace(' ', 'T'),
        statementId: crypto.randomUUID(),
        ...changes,
      });
    },
    /** Sends a phone number, and then the form that comes back with its owner's name. */
    async creditByPhone(
      path: string,
      { phone }: Customer,
      changes = {},
      action = 'payment credited'
    ) {
      const staff = await office();
      const asked = await staff.act(path, action, { beneficiary: phone });
      return {
        asked,
        done: await staff.post(path, { ...asked.form(action), ...changes }),
      };
    },
  };
}
