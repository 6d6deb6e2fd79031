import { afterAll, beforeAll } from 'vitest';
import { startPostgres } from './postgres';
import type { Postgres } from './postgres';

/** One PostgreSQL server for a file's tests. */
export function usePostgres(): Postgres {
  const postgres = {} as Postgres;
  beforeAll(async () => void Object.assign(postgres, await startPostgres()));
  afterAll(() => postgres.stop());
  return postgres;
}
