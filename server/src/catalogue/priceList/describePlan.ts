import type { Plan, PlannedProduct } from './planChanges';

export function changesOf(plan: Plan): PlannedProduct[] {
  return plan.listed.filter(({ outcome }) => outcome !== 'unchanged');
}

export function summarisePlan({ listed, unlistedCount }: Plan): string {
  const counts = { added: 0, changed: 0, unchanged: 0 };
  for (const { outcome } of listed) counts[outcome] += 1;
  return `${counts.added} added, ${counts.changed} changed, ${counts.unchanged} unchanged, ${unlistedCount} not in the list and left alone`;
}

export function describeChange(change: PlannedProduct): string {
  const { name, categoryCode, operator, cost, basePrice } = change.product;
  if (change.outcome === 'added') {
    const shelf = operator ? `${categoryCode}, ${operator}` : categoryCode;
    return `${name} (${shelf}), cost ${cost}, price ${basePrice}`;
  }
  const shown = (text: string) => text || '(empty)';
  return change.differences
    .map((d) => `${d.heading} ${shown(d.before)} → ${shown(d.after)}`)
    .join('; ');
}
