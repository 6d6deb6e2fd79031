import { SELL_PRICE_MAX } from '@topup/contract';
import type { Row } from '../../db/tables';
import { bidsOf } from './currentCatalogue';
import type { StoredEntry } from './currentCatalogue';
import type { Product } from './fields';
import { Fault } from './problems';

type Category = Row<'categories'>;

/** The price and cost of a biller or an open amount are fees on top of something else. */
export function isPricedByFee(product: Product, category: Category): boolean {
  return category.needsInquiry || product.openAmount !== null;
}

export function checkSellable(
  entry: StoredEntry,
  category: Category,
  before?: StoredEntry
): void {
  const { product, offer } = entry;
  const { code, basePrice, openAmount } = product;
  // A cost may rise past a price, but a price that is typed below every cost is a slip.
  if (basePrice !== before?.product.basePrice && !product.followsMarkup) {
    const cost = Math.min(...bidsOf(entry).map((bid) => bid.cost));
    if (Number.isFinite(cost) && basePrice < cost) {
      throw new Fault(
        `the price of ${code} (${basePrice}) is below its cost (${cost}).`
      );
    }
  }
  if (basePrice > SELL_PRICE_MAX) {
    throw new Fault(`the price of ${code} is over ${SELL_PRICE_MAX}.`);
  }
  if (basePrice === 0 && !isPricedByFee(product, category)) {
    throw new Fault(`the price of ${code} is 0, which would give it away.`);
  }
  // Outside Bills, a biller would pay a whole bill for the price of its fee.
  if (!category.needsInquiry && offer?.inquiryCode) {
    throw new Fault(
      `${code} has an inquiry_code (Kode Cek), but ${category.code} is not a category of bills.`
    );
  }
  if (category.needsInquiry && offer && !offer.inquiryCode) {
    throw new Fault(
      `${code} is a biller, so it needs the supplier's inquiry_code (Kode Cek).`
    );
  }
  if (openAmount && category.needsInquiry) {
    throw new Fault(`${code} is a biller, so it takes no open amount.`);
  }
  if (
    openAmount &&
    Math.ceil(openAmount.min / openAmount.step) * openAmount.step >
      openAmount.max
  ) {
    throw new Fault(
      `no amount of ${code} lies between its min_amount and its max_amount.`
    );
  }
}
