import { formatRupiah } from '@topup/contract';
import type { Language, User } from '@topup/contract';
import { batchStrings } from '../../../strings/batch';
import { formatDateTime } from '../../../utils/dates';
import { BATCH_STATES, sumOf } from '../../../utils/batchTally';
import type { Batch } from '../../../utils/batchTally';
import type { SlipContent } from '../../receipt';

type Shop = Pick<User, 'shopName' | 'receiptFooter'>;

/** For the customer, so it holds selling prices and never the shop's cost. */
function summarise(batch: Batch, language: Language) {
  const strings = batchStrings[language];
  const { first, success, all } = batch;
  const sales = sumOf(success, 'sellPrice');
  return {
    heading: [
      first.productName,
      formatDateTime(first.createdAt, language),
      strings.activatedOf(success.length, all.length),
    ],
    total: { label: strings.sales, value: formatRupiah(sales, language) },
    lists: BATCH_STATES.filter((state) => batch[state].length > 0).map(
      (state) => [
        `${strings.states[state]} (${batch[state].length}):`,
        ...batch[state].map(({ destination }) => destination),
      ]
    ),
  };
}

export function batchSummary(
  batch: Batch,
  { shopName, receiptFooter }: Shop,
  language: Language
): string {
  const { heading, total, lists } = summarise(batch, language);
  return [
    [shopName, ...heading, `${total.label}: ${total.value}`],
    ...lists,
    [receiptFooter],
  ]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

export function batchSlip(
  batch: Batch,
  { shopName, receiptFooter }: Shop,
  language: Language
): SlipContent {
  const { heading, total, lists } = summarise(batch, language);
  const centred = (lines: string[]) => [{ centred: lines.join('\n') }];
  return [
    [{ centred: shopName, isBold: true }, ...centred(heading)],
    ...lists.map(centred),
    [{ ...total, isBold: true }],
    centred([receiptFooter]),
  ];
}
