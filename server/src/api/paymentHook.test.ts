import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { HOOK_SECRET } from '../../../sandbox/src/demoSettings';
import { useSandbox } from '../../../sandbox/src/testing/useSandbox';

const sandbox = useSandbox();

test("the listener page's script credits a deposit once, and only with the secret", async () => {
  const [, script] = /```js\n(.*?)```/s.exec(
    readFileSync('docs/payments.md', 'utf8')
  );
  const user = await sandbox.signUp();
  const { method, payAmount: amount } = await user.deposit(50_000);
  const payment = JSON.stringify({
    id: 'bca-8812',
    method,
    amount,
    paidAt: await sandbox.now(),
    payer: 'SITI Ç',
  });
  const report = (PAYMENT_HOOK_SECRET) =>
    promisify(execFile)(
      process.execPath,
      ['--input-type=module', '-e', script, 'report-payment.mjs', payment],
      {
        env: { TOPUP_URL: sandbox.url, PAYMENT_HOOK_SECRET },
      }
    );

  await expect(report('whsec_d3Jvbmc=')).rejects.toMatchObject({
    stdout: expect.stringContaining('signature_invalid'),
  });
  for (const { stdout } of [
    await report(HOOK_SECRET),
    await report(HOOK_SECRET),
  ]) {
    expect(JSON.parse(stdout)).toEqual({ status: 'credited' });
  }
  expect(await user.balance()).toBe(amount);
});
