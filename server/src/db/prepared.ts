import { CompiledQuery } from 'kysely';
import type { Kysely, PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import type { Tables } from './tables';

const statementNames = new Map<string, string>();

/** SQL on the hot path: each connection parses and plans it once. */
export function prepared<Parameters extends unknown[], Result = never>(
  text: string
) {
  statementNames.set(text, `s${statementNames.size}`);
  return async (db: Kysely<Tables>, ...values: Parameters) =>
    (await db.executeQuery<Result>(CompiledQuery.raw(text, values))).rows;
}

/**
 * An array parameter whose length the planner cannot see. Seeing a short one, it
 * would plan the statement afresh on every call.
 */
export function list(
  position: number,
  type: 'uuid' | 'text' | 'bigint'
): string {
  return `(select $${position}::${type}[])::${type}[]`;
}

/** Kysely cannot name a statement, so the pool it is given does. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      let isSuspect = false;
      const query = async (text: string, values: unknown[]) => {
        try {
          const name = statementNames.get(text);
          return await client.query(name ? { name, text } : text, values);
        } catch (error) {
          // Without an answer from the server, the connection's state is unknown.
          isSuspect ||= !(error instanceof Error && 'severity' in error);
          throw error;
        }
      };
      return {
        query,
        release: () => client.release(isSuspect),
      } as unknown as PostgresPoolClient;
    },
  };
}
