import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { customerClient } from '../sandbox/src/testing/client';
import { launchSandbox, spawnTopup } from '../sandbox/src/testing/launch';

const env = { DATA_DIR: mkdtempSync(join(tmpdir(), 'topup-data-')) };
afterAll(() => rmSync(env.DATA_DIR, { recursive: true }));

async function launch() {
  const sandbox = await launchSandbox({ env });
  onTestFinished(() => sandbox.stop('SIGKILL'));
  return sandbox;
}

async function run(...args) {
  const { exited, output } = spawnTopup(args, env);
  return [await exited, output()];
}

test('data survives a kill, an order under way still settles, and the audit passes', async () => {
  const first = await launch();
  const { token, phone, buy } = await first.signUp({ balance: 100_000 });
  const order = await buy();
  await first.advance(3600);
  const movedTo = await first.now();
  await first.stop('SIGKILL');

  const second = await launch();
  const user = customerClient(second.url, token, phone);
  expect((await user.settled(order.id)).status).toBe('success');
  expect(await user.balance()).toBe(75_000);
  expect((await second.now()) > movedTo).toBe(true);
  await second.stop();
  expect(await run('audit')).toEqual([0, expect.stringMatching(/^ok /)]);
});

test('a second copy on the same folder is refused, for every command', async () => {
  await launch();
  const refused = [
    1,
    expect.stringMatching(/^Another copy is already using .*\n$/),
  ];
  expect(await run('sandbox')).toEqual(refused);
  expect(await run('audit')).toEqual(refused);
});
