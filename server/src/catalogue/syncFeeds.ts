import { HOUR_MS, MINUTE_MS } from '@topup/contract';
import { raiseAlert } from '../alerts/raiseAlert';
import type { DbAndClock } from '../db/database';
import {
  downloadFeed,
  FeedFault,
  feedSourceOf,
} from '../suppliers/downloadFeed';
import type { FeedSource } from '../suppliers/downloadFeed';
import type { SupplierSettings } from '../suppliers/settings';
import { SetupError } from '../util/errors';
import { jakartaTime, later } from '../util/time';
import {
  claimPart,
  feedPartsOf,
  keepFault,
  keepReading,
  latestBodies,
} from './feedParts';
import { applyFeed } from './feeds/applyFeed';
import type { FeedResult } from './feeds/applyFeed';
import { FILE_MAX_BYTES } from './priceList/limits';

interface Feeder {
  id: number;
  settings: SupplierSettings;
}

const SYNC_EVERY_MS = 15 * MINUTE_MS;
const TELL_STAFF_AFTER_MS = HOUR_MS;

/** Gives why it could not be read, if it could not. */
async function readPart(
  { db, now }: DbAndClock,
  { id, settings }: Feeder,
  source: FeedSource,
  part: string
) {
  const key = { supplierId: id, part };
  try {
    await keepReading(
      db,
      key,
      await downloadFeed(source, part, FILE_MAX_BYTES),
      now()
    );
    return undefined;
  } catch (error) {
    if (!(error instanceof FeedFault)) throw error;
    const since = await keepFault(db, key, error.message, now());
    if (later(since, TELL_STAFF_AFTER_MS) <= now()) {
      await raiseAlert(
        db,
        { kind: 'feed_unreadable', detail: `Supplier ${settings.name}` },
        now()
      );
    }
    return error.message;
  }
}

async function applyLatest(
  parts: DbAndClock,
  supplierId: number,
  source: FeedSource,
  dryRun = false
) {
  const documents = await latestBodies(
    parts.db,
    supplierId,
    Object.keys(source.parts)
  );
  return applyFeed(parts, { supplierId, documents }, { dryRun });
}

/** To be called often. It reads one part at a time, as the supplier's limit allows. */
export async function syncIfDue(
  parts: DbAndClock,
  feeder: Feeder
): Promise<void> {
  const source = feeder.settings.readsFeed && feedSourceOf(feeder.settings);
  if (!source) return;
  const at = parts.now();
  const tries = await feedPartsOf(parts.db, feeder.id);
  if (tries.some(({ triedAt }) => later(triedAt, source.gapMs) > at)) return;
  const due = Object.keys(source.parts)
    .map((part) => ({
      part,
      triedAt: tries.find((it) => it.part === part)?.triedAt,
    }))
    .find(({ triedAt }) => !triedAt || later(triedAt, SYNC_EVERY_MS) <= at);
  if (!due) return;
  const key = { supplierId: feeder.id, part: due.part };
  if (!(await claimPart(parts.db, key, due.triedAt, at))) return;
  const fault = await readPart(parts, feeder, source, due.part);
  if (!fault) await applyLatest(parts, feeder.id, source);
}

/** Asks for every part. For one that the supplier will not give, its latest reading stands. */
export async function syncNow(
  parts: DbAndClock,
  feeder: Feeder,
  dryRun: boolean
): Promise<FeedResult> {
  const { name } = feeder.settings;
  const source = feedSourceOf(feeder.settings);
  if (!source) {
    throw new SetupError(
      `${name} has no price feed. Set its FEED_URL, or load a file with topup catalogue import.`
    );
  }
  const startedAt = parts.now();
  for (const part of Object.keys(source.parts))
    await readPart(parts, feeder, source, part);

  const tries = (await feedPartsOf(parts.db, feeder.id)).filter(
    ({ part }) => part in source.parts
  );
  const notes = tries.flatMap(({ part, fault, readAt }) => {
    const fate = readAt
      ? `Its reading of ${jakartaTime(readAt)} stands.`
      : 'It has never been read.';
    return fault
      ? `The ${part} part of the feed could not be read. ${fault} ${fate}`
      : [];
  });
  // Within the supplier's limit there could be no newer one, as after a dry run.
  const isCurrent = tries.some(
    ({ fault, readAt }) =>
      !fault || (readAt && later(readAt, source.gapMs) > startedAt)
  );
  if (!isCurrent)
    throw new SetupError([...notes, 'Nothing was changed.'].join('\n'));
  const { outcome, lines } = await applyLatest(
    parts,
    feeder.id,
    source,
    dryRun
  );
  return { outcome, lines: [...notes, ...lines] };
}
