import { markupText } from './markup';
import type { LeftOutRow, Plan, PlannedProduct } from './planChanges';

export function changesOf(plan: Plan): PlannedProduct[] {
  return plan.listed.filter(({ outcome }) => outcome !== 'unchanged');
}

export function changesAnything(plan: Plan): boolean {
  return (
    changesOf(plan).length + plan.lookups.length > 0 || plan.newRule !== null
  );
}

export function summarisePlan({
  listed,
  leftOut,
  unlistedCount,
}: Plan): string {
  const counts = { added: 0, changed: 0, unchanged: 0 };
  for (const { outcome } of listed) counts[outcome] += 1;
  const unsold = leftOut.length > 0 ? `, ${leftOut.length} left out` : '';
  return `${counts.added} added, ${counts.changed} changed, ${counts.unchanged} unchanged, ${unlistedCount} not in the list and left alone${unsold}`;
}

export function describeChange(change: PlannedProduct): string {
  const { product, offer } = change.entry;
  const { code, name, categoryCode, operator, basePrice } = product;
  if (change.outcome === 'added') {
    const shelf = operator ? `${categoryCode}, ${operator}` : categoryCode;
    const theirs =
      offer && offer.supplierCode !== code
        ? `, supplier's code ${offer.supplierCode}`
        : '';
    const stock = offer?.inStock ? '' : ', out of stock';
    return `${name} (${shelf}), cost ${offer?.cost ?? 'none'}, price ${basePrice}${theirs}${stock}`;
  }
  const shown = (text: string) => text || '(empty)';
  return change.differences
    .map((d) => `${d.heading} ${shown(d.before)} → ${shown(d.after)}`)
    .join('; ');
}

/** What applying the plan does besides changing products. */
export function sideEffectsOf({ lookups, newRule, supplier }: Plan): string[] {
  const lines = lookups.map(
    ({ supplierCode, operator, categoryCode }) =>
      `${supplierCode} becomes the name check for ${operator ?? categoryCode}.`
  );
  if (newRule) {
    lines.push(
      `The mark-up (${markupText(newRule)}) becomes the saved rule, since there is none.`
    );
  }
  if (!supplier.isInUse) {
    lines.push(
      `The offers of ${supplier.name} are used once a supplier of that name is in the settings.`
    );
  }
  return lines;
}

export interface Question {
  word: string;
  reason: string;
  rows: LeftOutRow[];
}

/** The words that staff can place, those that hold back the most rows first. */
export function questionsOf({ leftOut }: Plan): Question[] {
  const questions = new Map<string, Question>();
  for (const row of leftOut) {
    const { word, reason } = row;
    if (!word) continue;
    const question = questions.get(word) ?? { word, reason, rows: [] };
    question.rows.push(row);
    questions.set(word, question);
  }
  return [...questions.values()].sort((a, b) => b.rows.length - a.rows.length);
}

const LINES_IN_BRIEF = 20;

function briefly(lines: string[], isWhole: boolean): string[] {
  if (isWhole || lines.length <= LINES_IN_BRIEF) return lines;
  return [
    ...lines.slice(0, LINES_IN_BRIEF),
    `… and ${lines.length - LINES_IN_BRIEF} more, which --dry-run lists.`,
  ];
}

export function changeLines(plan: Plan, isWhole: boolean): string[] {
  const line = (change: PlannedProduct) =>
    `${change.outcome.padEnd(7)} ${change.entry.product.code}: ${describeChange(change)}`;
  return briefly(changesOf(plan).map(line), isWhole);
}

/** All that a command says beside the changes. No row is dropped unseen. */
export function remarkLines(plan: Plan): string[] {
  return [
    ...plan.notes,
    ...plan.leftOut.map(
      ({ place, code, name, reason }) =>
        `${place}: ${`${code} ${name}`.trim()} is left out: ${reason}.`
    ),
    ...plan.warnings.map((warning) => `Warning: ${warning}`),
    ...sideEffectsOf(plan),
  ];
}
