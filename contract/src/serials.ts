import type { SerialProblem } from './api/orders';
import { normaliseDestination, parseDestination } from './destination';
import type { DestinationRule } from './destination';

export interface SortedSerials {
  valid: string[];
  problems: SerialProblem[];
}

/** Splits a batch into its usable serials and those that are malformed or repeated. */
export function sortSerials(
  typed: readonly string[],
  rule: DestinationRule
): SortedSerials {
  const valid = new Set<string>();
  const problems: SerialProblem[] = [];
  for (const entry of typed) {
    const destination = normaliseDestination(entry, rule.kind);
    if (parseDestination(entry, rule) === null) {
      problems.push({ destination, fault: 'malformed' });
    } else if (valid.has(destination)) {
      problems.push({ destination, fault: 'repeated' });
    } else {
      valid.add(destination);
    }
  }
  return { valid: [...valid], problems };
}
