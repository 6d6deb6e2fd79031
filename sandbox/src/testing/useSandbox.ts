import { afterAll, beforeAll, expect } from 'vitest';
import { auditMoney } from '../../../server/src/books/audit';
import type { SandboxOptions } from '../sandbox';
import { startTestSandbox } from './startTestSandbox';
import type { TestSandbox } from './startTestSandbox';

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
