import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Rupiah } from '@topup/contract';

/** Refunded serials that go again as part of their batch. */
export interface Retry {
  batchId: string;
  /** The batch's, where the shop has set one. */
  sellPrice?: Rupiah;
}

export interface PurchaseParams {
  categoryCode: string;
  productCode: string;
  /** Normalised. More than one makes a batch. */
  destinations: string[];
  zoneId?: string;
  amount?: Rupiah;
  inquiryId?: string;
  retry?: Retry;
}

export interface DestinationValues {
  destination: string;
  zoneId: string;
}

export type Routes = {
  SignIn: undefined;
  /** In its 08… form. */
  Code: { phone: string };
  NewProfile: undefined;
  Home: undefined;
  Products: { categoryCode: string; filledIn?: DestinationValues };
  BillInquiry: {
    categoryCode: string;
    billerCode?: string;
    customerId?: string;
  };
  Confirm: PurchaseParams;
  Status: { transactionId: string };
  Watchlist: undefined;
  TopUp: { purchaseTotal: Rupiah } | undefined;
  Deposit: { depositId: string };
  Deposits: undefined;
  Statement: undefined;
  History: undefined;
  Receipt: { transactionId: string };
  Prices: undefined;
  Unpaid: undefined;
  DayClose: undefined;
  Shop: undefined;
  VoucherActivation: { categoryCode: string };
  VoucherSerials: { categoryCode: string; productCode: string };
  Batch: { batchId: string };
  Profile: undefined;
  ChangePin: undefined;
  ForgotPin: undefined;
  DeleteAccount: undefined;
  AccountDeleted: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
