import { isDeepStrictEqual } from 'node:util';
import type { Markup } from '../../db/tables';
import { inSlices } from '../../sheets/inSlices';
import type { CurrentCatalogue, ListSupplier } from './currentCatalogue';
import { FIELDS, fieldText, HEADINGS, toFields } from './fields';
import type { Entry } from './fields';
import { FAULTY_SHARE_MAX } from './limits';
import { markupText } from './markup';
import { keyOf, rowMatcher } from './matchRow';
import { nameOf } from './placing/impliedFields';
import { rowPlacer } from './placing/placeRow';
import type { Knowledge } from './placing/locateRow';
import type { Lookup } from './placing/questions';
import { planRow } from './planRow';
import type { PlannedRow } from './planning';
import { savedRule } from './pricing';
import { Fault, LeftOut, PriceListError } from './problems';
import type { PriceList } from './readPriceList';
import type { ListedRow } from './readRow';

export interface Difference {
  heading: string;
  before: string;
  after: string;
}

export interface PlannedProduct extends PlannedRow {
  outcome: 'added' | 'changed' | 'unchanged';
  differences: Difference[];
}

export interface LeftOutRow extends LeftOut {
  place: string;
  code: string;
  name: string;
}

export interface Plan {
  supplier: ListSupplier;
  /** In the list's order. */
  listed: PlannedProduct[];
  leftOut: LeftOutRow[];
  /** Name checks that the supplier was not known to have. */
  lookups: Lookup[];
  /** The list's mark-up, when it becomes the saved rule because there is none. */
  newRule: Markup | null;
  /** Products that the list does not name. They stay as they are. */
  unlistedCount: number;
  warnings: string[];
  notes: string[];
}

export interface PlanOptions {
  markup?: Markup | null;
  fallback?: Knowledge['fallback'];
  /** A feed gives the terms of known offers, and describes only new products. */
  isFeed?: boolean;
}

function differences(before: Entry, after: Entry): Difference[] {
  const [was, is] = [toFields(before), toFields(after)];
  const ruleText = ({ product: { ownMarkup } }: Entry) =>
    ownMarkup ? markupText(ownMarkup) : '';
  return [
    ...FIELDS.filter((field) => was[field] !== is[field]).map((field) => ({
      heading: HEADINGS[field],
      before: fieldText(was[field]),
      after: fieldText(is[field]),
    })),
    {
      heading: 'own mark-up',
      before: ruleText(before),
      after: ruleText(after),
    },
  ].filter((difference) => difference.before !== difference.after);
}

export function withOutcome({ entry, before }: PlannedRow): PlannedProduct {
  if (!before) return { entry, outcome: 'added', differences: [] };
  const changes = differences(before, entry);
  const outcome = changes.length > 0 ? 'changed' : 'unchanged';
  return { entry, before, outcome, differences: changes };
}

function newLookups(found: Lookup[], known: readonly Lookup[]): Lookup[] {
  const key = ({ categoryCode, operator }: Lookup) =>
    `${categoryCode} ${operator}`;
  const seen = new Set(known.map(key));
  return found.filter(
    (lookup) => !seen.has(key(lookup)) && seen.add(key(lookup))
  );
}

const termsOf = ({ values: { name, cost, inStock } }: ListedRow) => [
  name,
  cost,
  inStock,
];

/** What the list would do to the catalogue. Throws every problem at once, in the list's order. */
export async function planChanges(
  { rows, notes, isPublished }: PriceList,
  stored: CurrentCatalogue,
  { markup = null, fallback = {}, isFeed = false }: PlanOptions = {}
): Promise<Plan> {
  const newRule = savedRule(stored.rules, null) ? null : markup;
  const rules = newRule
    ? [...stored.rules, { categoryCode: null, markup: newRule }]
    : stored.rules;
  const current = { ...stored, rules };
  const { supplier } = current;
  const placer = rowPlacer({ ...current, fallback });
  const firstRows = new Map<string, ListedRow>();
  const disputed = new Set<string>();
  await inSlices(rows, (row) => {
    if (row.problems.length > 0) return;
    const key = keyOf(row.values.code);
    const first = firstRows.get(key);
    if (!first) firstRows.set(key, row);
    else if (!isDeepStrictEqual(termsOf(first), termsOf(row)))
      disputed.add(key);
    placer.noteInquiry(row);
  });
  const matcher = await rowMatcher(current, firstRows);
  const isStrict = supplier.isFirst && !isPublished;
  const planning = { current, markup, isFeed, isStrict, matcher, placer };
  const productsNamed = new Map<string, string>();

  function planOnce(row: ListedRow): PlannedRow | LeftOut {
    const { code } = row.values;
    const first = firstRows.get(keyOf(code));
    if (isPublished && disputed.has(keyOf(code))) {
      return new LeftOut('its code is on several rows that disagree');
    }
    if (first !== row && isPublished)
      return new LeftOut('a repeat of an earlier row');
    if (first !== row)
      throw new Fault(`the code ${code} is repeated (${first?.place}).`);
    const planned = planRow(row, planning);
    if (planned instanceof LeftOut || !planned.before) return planned;
    const ours = planned.entry.product.code;
    const earlier = productsNamed.get(ours);
    if (earlier)
      throw new Fault(`the product ${ours} is repeated (${earlier}).`);
    productsNamed.set(ours, row.place);
    return planned;
  }

  const listed: PlannedProduct[] = [];
  const leftOut: LeftOutRow[] = [];
  const warnings: string[] = [];
  const faults: string[][] = [];
  let oddCodes = 0;
  await inSlices(rows, (row) => {
    const { place, values, problems } = row;
    if (problems.length > 0) {
      // Some suppliers let their members choose any text for a code.
      if (!values.code && values.cost) oddCodes += 1;
      return void faults.push(problems);
    }
    try {
      const planned = planOnce(row);
      if (planned instanceof LeftOut) {
        leftOut.push({
          ...planned,
          place,
          code: values.code,
          name: nameOf(row) ?? '',
        });
        return;
      }
      listed.push(withOutcome(planned));
      if (planned.warning) warnings.push(`${place}: ${planned.warning}`);
    } catch (error) {
      if (!(error instanceof Fault)) throw error;
      faults.push([`${place}: ${error.message}`]);
    }
  });
  const faultsBorne =
    isPublished && listed.length > 0
      ? oddCodes + rows.length * FAULTY_SHARE_MAX
      : 0;
  if (faults.length > faultsBorne) {
    throw new PriceListError(faults.flat());
  }
  return {
    supplier,
    listed,
    leftOut,
    lookups: newLookups(placer.lookups, current.lookups),
    newRule: listed.some(({ entry }) => entry.product.followsMarkup)
      ? newRule
      : null,
    unlistedCount: current.products.length - productsNamed.size,
    warnings: [
      ...faults.flat().map((fault) => `${fault} The row is left out.`),
      ...warnings,
    ],
    notes,
  };
}
