import { sql } from 'kysely';
import type { Database } from '../db/database';

export function feedPartsOf(db: Database, supplierId: number) {
  return db
    .selectFrom('feedParts')
    .select(['part', 'triedAt', 'readAt', 'fault', 'faultySince'])
    .where('supplierId', '=', supplierId)
    .orderBy('part')
    .execute();
}

export interface FeedPart {
  supplierId: number;
  part: string;
}

/** Of the processes that saw this part last tried at `seen`, one gets to try it. */
export async function claimPart(
  db: Database,
  key: FeedPart,
  seen: Date | undefined,
  triedAt: Date
): Promise<boolean> {
  const claimed = await db
    .insertInto('feedParts')
    .values({ ...key, triedAt })
    .onConflict((conflict) =>
      conflict
        .columns(['supplierId', 'part'])
        .doUpdateSet({ triedAt })
        .where('feedParts.triedAt', '=', seen ?? new Date(0))
    )
    .returning('part')
    .executeTakeFirst();
  return claimed !== undefined;
}

export async function keepReading(
  db: Database,
  key: FeedPart,
  body: Uint8Array,
  at: Date
): Promise<void> {
  const reading = {
    triedAt: at,
    readAt: at,
    body,
    fault: null,
    faultySince: null,
  };
  await db
    .insertInto('feedParts')
    .values({ ...key, ...reading })
    .onConflict((conflict) =>
      conflict.columns(['supplierId', 'part']).doUpdateSet(reading)
    )
    .execute();
}

/** Gives the time since which every try has failed. */
export async function keepFault(
  db: Database,
  key: FeedPart,
  fault: string,
  at: Date
): Promise<Date> {
  const { faultySince } = await db
    .insertInto('feedParts')
    .values({ ...key, triedAt: at, fault, faultySince: at })
    .onConflict((conflict) =>
      conflict.columns(['supplierId', 'part']).doUpdateSet({
        triedAt: at,
        fault,
        faultySince: sql`coalesce(feed_parts.faulty_since, ${at})`,
      })
    )
    .returning('faultySince')
    .executeTakeFirstOrThrow();
  return faultySince ?? at;
}

/** The latest reading of each of these parts that has ever been read, in their order. */
export async function latestBodies(
  db: Database,
  supplierId: number,
  parts: string[]
): Promise<Uint8Array[]> {
  const rows = await db
    .selectFrom('feedParts')
    .select(['part', 'body'])
    .where('supplierId', '=', supplierId)
    .execute();
  return parts.flatMap(
    (part) => rows.find((row) => row.part === part)?.body ?? []
  );
}
