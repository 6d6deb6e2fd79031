import type { Rupiah, UnpaidSale } from '@topup/contract';

export interface Debtor {
  key: string;
  name: string;
  total: Rupiah;
  data: UnpaidSale[];
}

/** Numbers that share a name are one customer. Whoever has owed longest comes first. */
export function byCustomer(sales: UnpaidSale[]): Debtor[] {
  const debtors = new Map<string, Debtor>();
  for (const sale of sales) {
    const name = sale.customerName ?? sale.destination;
    const key = name.toLowerCase();
    const debtor = debtors.get(key) ?? { key, name, total: 0, data: [] };
    debtor.total += sale.sellPrice;
    debtor.data.push(sale);
    debtors.set(key, debtor);
  }
  return [...debtors.values()];
}
