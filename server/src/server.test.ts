import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { startTestSandbox } from '../../sandbox/src/testing/startTestSandbox';

test('a stop closes a connection that has sent nothing, with no answer', async () => {
  const sandbox = await startTestSandbox();
  const { hostname, port } = new URL(sandbox.url);
  const spare = connect(Number(port), hostname).resume();
  await once(spare, 'connect');
  await sandbox.call('GET', '/health');
  // Left alone, the server would wait for it until this gives up.
  spare.setTimeout(50_000, () => spare.destroy(new Error('It was left open')));
  await Promise.all([once(spare, 'close'), sandbox.stop()]);
  expect(spare.readableEnded).toBe(true);
});
