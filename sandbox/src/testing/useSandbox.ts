import { afterAll, beforeAll, expect } from 'vitest';
import { auditMoney } from '../../../server/src/ledger/audit';
import { createLog } from '../../../server/src/log';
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

/** One sandbox for a file's tests, which must leave the money rules intact. */
export function useSandbox(options?: Partial<SandboxOptions>): TestSandbox {
  const sandbox = {} as TestSandbox;
  beforeAll(
    async () => void Object.assign(sandbox, await startTestSandbox(options))
  );
  afterAll(async () => {
    const findings = await auditMoney(sandbox.context.db);
    await sandbox.stop();
    expect(findings.filter(({ breaches }) => breaches > 0)).toEqual([]);
  });
  return sandbox;
}
