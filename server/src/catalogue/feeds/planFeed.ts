import { isPricedByFee } from '../priceList/checkSellable';
import type { CurrentCatalogue } from '../priceList/currentCatalogue';
import { keyOf } from '../priceList/matchRow';
import { planChanges, withOutcome } from '../priceList/planChanges';
import type { Plan, PlannedProduct } from '../priceList/planChanges';
import { withdrawn } from '../priceList/planKnown';
import { readPriceList } from '../priceList/readPriceList';
import type { PriceList } from '../priceList/readPriceList';

const LOST_SHARE_MAX = 0.3;
const COST_RATIO_MAX = 1.5;
const COST_CHANGE_ALWAYS_TAME = 500;
const FEE_CHANGE_MAX = 5000;
const WILD_COSTS_NAMED = 5;

export interface FeedPlan extends Plan {
  /** The codes of the offers that this feed has, for the next to be compared with. */
  codes: string[];
  /** Why a person should look before it is applied. */
  doubt: string | null;
}

/** The documents together are the supplier's whole list. */
export async function readFeed(documents: Uint8Array[]): Promise<PriceList> {
  const lists: PriceList[] = [];
  for (const document of documents)
    lists.push(await readPriceList(document, { isFeed: true }));
  return {
    rows: lists.flatMap(({ rows }) => rows),
    notes: [...new Set(lists.flatMap(({ notes }) => notes))],
    isPublished: true,
  };
}

function hasWildCost(
  { entry, before }: PlannedProduct,
  { categories }: CurrentCatalogue
): boolean {
  if (!entry.offer || !before?.offer) return false;
  const low = Math.min(entry.offer.cost, before.offer.cost);
  const high = Math.max(entry.offer.cost, before.offer.cost);
  if (high - low <= COST_CHANGE_ALWAYS_TAME) return false;
  const category = categories.find(
    ({ code }) => code === entry.product.categoryCode
  );
  return category && isPricedByFee(entry.product, category)
    ? high - low > FEE_CHANGE_MAX
    : high > low * COST_RATIO_MAX;
}

function wildCosts(plan: Plan, current: CurrentCatalogue): string | null {
  const wild = plan.listed.filter((change) => hasWildCost(change, current));
  if (wild.length === 0) return null;
  const named = wild
    .slice(0, WILD_COSTS_NAMED)
    .map(
      ({ entry, before }) =>
        `${entry.product.code} from ${before?.offer?.cost} to ${entry.offer?.cost}`
    );
  const more =
    wild.length > named.length
      ? `, and ${wild.length - named.length} more`
      : '';
  return `Costs change wildly: ${named.join(', ')}${more}.`;
}

/** `earlierCodes` are those of the last feed that was applied. Such an offer that this one lacks goes out of stock. */
export async function planFeed(
  list: PriceList,
  current: CurrentCatalogue,
  earlierCodes: string[]
): Promise<FeedPlan> {
  const plan = await planChanges(list, current, { isFeed: true });
  const uncosted = new Set(
    list.rows
      .filter(({ values, fees }) => !fees && values.cost === 0)
      .map(({ values }) => keyOf(values.code))
  );
  const offers = plan.listed.flatMap(({ entry }) => entry.offer ?? []);
  const named = new Set(offers.map(({ supplierCode }) => keyOf(supplierCode)));
  const codes = offers
    .filter(
      ({ supplierCode, inStock }) =>
        inStock || !uncosted.has(keyOf(supplierCode))
    )
    .map(({ supplierCode }) => keyOf(supplierCode));
  const earlier = new Set(earlierCodes);
  const gone = current.products.filter(
    ({ offer }) =>
      offer &&
      earlier.has(keyOf(offer.supplierCode)) &&
      !named.has(keyOf(offer.supplierCode))
  );
  const lostCount =
    earlier.size - codes.filter((code) => earlier.has(code)).length;

  let doubt = wildCosts(plan, current);
  if (list.rows.length === 0) doubt = 'It is empty.';
  else if (lostCount > 1 && lostCount > earlier.size * LOST_SHARE_MAX) {
    doubt = `It is much shorter: it lacks ${lostCount} of the ${earlier.size} offers that the last one had.`;
  }
  return {
    ...plan,
    listed: [
      ...plan.listed,
      ...gone.map((entry) => withOutcome(withdrawn(entry, current))),
    ],
    unlistedCount: plan.unlistedCount - gone.length,
    codes,
    doubt,
  };
}
