import { createLog } from '../../../server/src/util/log';
import { createDatabase } from '../../../system/testing/postgres';
import { startSandbox } from '../sandbox';
import type { Sandbox, SandboxOptions } from '../sandbox';
import { sandboxClient } from './client';
import type { SandboxClient } from './client';

export type TestSandbox = Sandbox & SandboxClient;

/** In this process: in memory, or in a new database at TEST_DATABASE_URL. */
export async function startTestSandbox(
  options: Partial<SandboxOptions> = {}
): Promise<TestSandbox> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  const sandbox = await startSandbox({
    location: serverUrl ? { url: await createDatabase(serverUrl) } : {},
    log: createLog('error'),
    ...options,
  });
  const client = sandboxClient(sandbox.url);
  await client.avoidMidnight();
  return { ...sandbox, ...client };
}
