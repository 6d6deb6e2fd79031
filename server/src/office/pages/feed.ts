import { html } from '@remix-run/html-template';
import { planFeedNow } from '../../catalogue/feeds/applyFeed';
import { readFeed } from '../../catalogue/feeds/planFeed';
import {
  acceptFeed,
  discardFeed,
  findDocuments,
  findFeed,
  listFeeds,
} from '../../catalogue/feeds/storedFeeds';
import {
  changesAnything,
  summarisePlan,
} from '../../catalogue/priceList/describePlan';
import {
  listSuppliers,
  supplierById,
} from '../../catalogue/priceList/listSupplier';
import type { Database } from '../../db/database';
import { lockName } from '../../db/lockName';
import { FileError } from '../../sheets/table';
import { notFound } from '../../util/errors';
import { parseSerial } from '../../util/identifiers';
import { jakartaTime } from '../../util/time';
import { explain } from '../explain';
import type { ActionName, Page, Visit } from '../page';
import { perform } from '../perform';
import { fingerprint, requireUnchanged } from '../staleForms';
import { FEED_STRINGS } from '../strings/feeds';
import { actionForm } from '../view/forms';
import { badge, facts, link, message, section, table } from '../view/parts';
import { gistOf, placeWords, planPreview, WORDS_PLACED } from './planPreview';

const APPLIED = 'feed applied';
const DISCARDED = 'feed discarded';
const TONES = { applied: 'good', held: 'bad', discarded: 'waiting' } as const;

const stateBadge = ({ language }: Visit, state: keyof typeof TONES) =>
  badge(FEED_STRINGS[language].states[state], TONES[state]);

export async function feedsSection(visit: Visit) {
  const words = FEED_STRINGS[visit.language];
  const { db } = visit;
  const suppliers = await listSuppliers(db);
  const nameOf = (id: number) => suppliers.find((it) => it.id === id)?.name;
  return section(
    words.title,
    table(await listFeeds(db), words.none, [
      [
        words.supplier,
        ({ supplierId }) =>
          link(`/price-list/feeds/${supplierId}`, nameOf(supplierId)),
      ],
      [words.lastRead, (feed) => jakartaTime(feed.receivedAt)],
      [words.state, (feed) => stateBadge(visit, feed.state)],
      [words.why, (feed) => feed.doubt],
    ])
  );
}

async function latestFeed(db: Database, id: string) {
  const supplier = await supplierById(db, parseSerial(id) ?? 0);
  const feed = supplier && (await findFeed(db, supplier.id));
  if (!supplier || !feed) throw notFound();
  const plan = async () => {
    const kept = await findDocuments(db, supplier.id);
    return planFeedNow(db, supplier, await readFeed(kept?.documents ?? []));
  };
  return { supplier, feed, plan };
}

export const feedPage: Page = {
  path: '/price-list/feeds/:id',
  async render(visit) {
    const words = FEED_STRINGS[visit.language];
    const { supplier, feed, plan } = await latestFeed(visit.db, visit.id);
    const form = (action: ActionName, button: string, shown: unknown) =>
      actionForm(visit, {
        action,
        button,
        hidden: { seen: fingerprint(shown) },
      });
    const discardForm =
      feed.state === 'held'
        ? form(DISCARDED, words.discard, feed.digest)
        : null;
    const review = await plan().then(
      async (planned) => {
        const mayApply = feed.state === 'held' || changesAnything(planned);
        const applyForm = mayApply
          ? form(APPLIED, words.apply, await gistOf(planned))
          : null;
        return planPreview(visit, planned, {}, [applyForm, discardForm]);
      },
      (error: unknown) => {
        if (!(error instanceof FileError)) throw error;
        return [message('bad', explain(error, visit).text), discardForm];
      }
    );
    const state = facts({
      [words.lastRead]: jakartaTime(feed.receivedAt),
      [words.state]: stateBadge(visit, feed.state),
      [words.why]: feed.doubt,
    });
    return {
      title: words.titleOf(supplier.name),
      body: html`${state}${review}`,
    };
  },
  actions: {
    [APPLIED]: (visit) =>
      perform(visit, async (trx) => {
        await lockName(trx, 'catalogue');
        const { supplier, plan } = await latestFeed(trx, visit.id);
        const planned = await plan();
        requireUnchanged(visit, await gistOf(planned), {
          en: 'feed or the catalogue',
          id: 'umpan harga atau katalog',
        });
        await acceptFeed(trx, supplier, planned, visit.now());
        return {
          subject: supplier.name,
          detail: { products: summarisePlan(planned) },
        };
      }),
    [DISCARDED]: (visit) =>
      perform(visit, async (trx) => {
        await lockName(trx, 'catalogue');
        const { supplier, feed } = await latestFeed(trx, visit.id);
        requireUnchanged(visit, feed.state === 'held' && feed.digest, {
          en: 'feed',
          id: 'umpan harga',
        });
        await discardFeed(trx, supplier, visit.now());
        return { subject: supplier.name };
      }),
    async [WORDS_PLACED](visit) {
      await placeWords(visit, (await latestFeed(visit.db, visit.id)).supplier);
    },
  },
};
