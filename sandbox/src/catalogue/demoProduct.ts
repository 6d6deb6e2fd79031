import type { ListedProduct } from '../../../server/src/catalogue/priceList/fields';

export type DemoProduct = ListedProduct;

type Outline = Partial<DemoProduct> &
  Pick<DemoProduct, 'code' | 'categoryCode' | 'name' | 'basePrice'>;

const MARGIN = 0.015;

export function demoProduct(outline: Outline): DemoProduct {
  return {
    operator: null,
    group: null,
    description: '',
    cost: Math.floor((outline.basePrice * (1 - MARGIN)) / 5) * 5,
    active: true,
    inStock: true,
    destinationKind: null,
    destinationPattern: null,
    zonePattern: null,
    closedHours: null,
    callPackage: null,
    openAmount: null,
    inquiryCode: null,
    rpIncludesFee: null,
    ...outline,
  };
}

/** As Indonesian product names write it. */
export function thousands(count: number): string {
  return count < 1000 ? `${count}.000` : `${count / 1000}.000.000`;
}
