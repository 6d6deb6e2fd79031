import { DEMO_PRODUCTS } from '../../catalogue/demoCatalogue';
import type { DemoProduct } from '../../catalogue/demoProduct';

/** The demo categories that it lists, in its own words. */
const CATEGORIES: Partial<Record<string, string>> = {
  credit: 'Pulsa',
  data: 'Data',
  electricity_token: 'PLN',
  e_wallet: 'E-Money',
  bills: 'Pascabayar',
};

function rowOf(product: DemoProduct, inStock: boolean) {
  const row = {
    product_name: product.name,
    category: product.openAmount
      ? 'Pascabayar'
      : CATEGORIES[product.categoryCode],
    brand: product.openAmount
      ? 'E-MONEY'
      : (product.operator ?? 'PLN').toUpperCase(),
    seller_name: 'PT CONTOH',
    buyer_sku_code: product.code.toLowerCase(),
    buyer_product_status: true,
    seller_product_status: inStock && product.inStock,
    desc: product.description || '-',
  };
  if (row.category === 'Pascabayar') {
    return {
      ...row,
      admin: 3000,
      commission: product.openAmount ? 3000 - product.cost : 1500,
    };
  }
  return {
    ...row,
    type: 'Umum',
    price: product.cost,
    unlimited_stock: true,
    stock: 0,
    multi: true,
    start_cut_off: product.closedHours?.from ?? '0:0',
    end_cut_off: product.closedHours?.until ?? '0:0',
  };
}

export function priceList(isPostpaid: boolean, inStock: boolean) {
  return DEMO_PRODUCTS.filter(({ categoryCode }) => CATEGORIES[categoryCode])
    .map((product) => rowOf(product, inStock))
    .filter(({ category }) => (category === 'Pascabayar') === isPostpaid);
}
