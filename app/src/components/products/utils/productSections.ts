import {
  MOBILE_OPERATORS,
  operatorsServed,
  productSearchText,
  productSearchWords,
} from '@topup/contract';
import type { Product } from '@topup/contract';

export type ProductListEntry =
  { key: string; heading: string } | { key: string; product: Product };

export interface ProductSection {
  heading: string | null;
  products: Product[];
}

export function searchProducts(products: Product[], typed: string): Product[] {
  const words = productSearchWords(typed);
  if (words.length === 0) return products;
  return products.filter(
    ({ name, description, group, operator, code, basePrice }) => {
      const text = productSearchText(
        [name, description, group, operator, code, basePrice].join(' ')
      );
      return words.every((word) => text.includes(word));
    }
  );
}

/** In the order that each heading first appears, with the products under none last. */
export function groupProducts(
  products: Product[],
  headingOf: (product: Product) => string | null
): ProductSection[] {
  const groups = new Map<string | null, Product[]>();
  for (const product of products) {
    const heading = headingOf(product);
    const group = groups.get(heading);
    if (group) group.push(product);
    else groups.set(heading, [product]);
  }
  return [...groups]
    .map(([heading, members]) => ({ heading, products: members }))
    .sort((a, b) => Number(a.heading === null) - Number(b.heading === null));
}

/** A section without a heading needs one only to part it from others. */
export function toListEntries(
  sections: ProductSection[],
  otherHeading: string
): ProductListEntry[] {
  const filled = sections.filter(({ products }) => products.length > 0);
  return filled.flatMap(({ heading, products }, index) => {
    const rows = products.map((product) => ({ key: product.code, product }));
    return heading === null && filled.length === 1
      ? rows
      : [
          { key: `heading ${index}`, heading: heading ?? otherHeading },
          ...rows,
        ];
  });
}

/** Mobile operators come in their customary order, ahead of any others. */
export function operatorsOf(products: Product[]): string[] {
  const present = new Set(
    products.flatMap(({ operator }) => operatorsServed(operator))
  );
  const mobile = MOBILE_OPERATORS.filter((name) => present.has(name));
  return [...new Set([...mobile, ...present])];
}

/** Those for this operator, and those for none in particular. */
export function productsFor(
  products: Product[],
  operator: string | null
): Product[] {
  return products.filter(
    (one) =>
      one.operator === null ||
      operatorsServed(one.operator).includes(operator ?? '')
  );
}
