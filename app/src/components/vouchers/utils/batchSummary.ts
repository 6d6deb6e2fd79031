import { formatRupiah } from '@topup/contract';
import type { Language } from '@topup/contract';
import { batchStrings } from '../../../strings/batch';
import { formatDateTime } from '../../../utils/dates';
import { BATCH_STATES } from '../../../utils/batchTally';
import type { Batch } from '../../../utils/batchTally';

/** For the customer, so it holds selling prices and never the shop's cost. */
export function batchSummary(
  batch: Batch,
  shopName: string,
  language: Language
): string {
  const strings = batchStrings[language];
  const { first, success, all } = batch;
  const sales = success.reduce((sum, { sellPrice }) => sum + sellPrice, 0);
  const heading = [
    shopName,
    first.productName,
    formatDateTime(first.createdAt, language),
    strings.activatedOf(success.length, all.length),
    `${strings.sales}: ${formatRupiah(sales, language)}`,
  ];
  const lists = BATCH_STATES.filter((state) => batch[state].length > 0).map(
    (state) => [
      `${strings.states[state]} (${batch[state].length}):`,
      ...batch[state].map(({ destination }) => destination),
    ]
  );
  return [heading, ...lists]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .join('\n\n');
}
