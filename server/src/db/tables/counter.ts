import type { SellerSite, SellingRule } from '@topup/contract';

export interface CounterTables {
  sellingRules: {
    userId: string;
    scope: string;
    rule: Omit<SellingRule, 'scope'>;
  };
  customerNames: {
    userId: string;
    destination: string;
    name: string;
    searchText: string;
  };
  site: { content: SellerSite };
}
