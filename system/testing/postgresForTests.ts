import { startPostgres } from './postgres';

/** A vitest global set-up that moves the in-process sandboxes onto real PostgreSQL. */
export default async function postgresForTests() {
  const postgres = await startPostgres();
  process.env.TEST_DATABASE_URL = postgres.url;
  return postgres.stop;
}
