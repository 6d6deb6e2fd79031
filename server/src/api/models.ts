import {
  DEPOSIT_METHODS,
  DEPOSIT_STATUSES,
  DESTINATION_KINDS,
  ERROR_STATUS,
  FAIL_REASONS,
  HOLD_REASONS,
  LEDGER_TYPES,
  PIN_RESET_STATES,
  SERIAL_FAULTS,
  TRANSACTION_STATUSES,
} from '@topup/contract';
import type * as Api from '@topup/contract';
import { z } from 'zod';
import { id, instant, rupiah } from './fields';

const string = z.string();
const stringOrNull = string.nullable();
const boolean = z.boolean();
const count = z.int();

/** Names a schema in the OpenAPI document, and checks it against the contract's type. */
function model<Type>(name: string, schema: z.ZodType<Type, Type>) {
  return schema.meta({ id: name });
}

export const user = model<Api.User>(
  'User',
  z.object({
    id,
    phone: string,
    name: string,
    hasProfile: boolean,
    balance: rupiah,
    owed: rupiah,
    balanceVersion: count,
    pinLockedUntil: instant.nullable(),
    isFrozen: boolean,
    pinReset: z.enum(PIN_RESET_STATES),
    shopName: string,
    receiptFooter: string,
    createdAt: instant,
  })
);

const categoryText = z.object({
  name: string,
  destinationLabel: string,
  destinationHint: string,
  notice: string,
});

export const category = model<Api.Category>(
  'Category',
  categoryText.extend({
    code: string,
    translations: z.partialRecord(z.enum(['en', 'id']), categoryText),
    needsInquiry: boolean,
    destinationKind: z.enum(DESTINATION_KINDS),
    destinationPattern: string,
    detectsOperator: boolean,
    hasNameLookup: boolean,
    lookupOperators: z.array(string).nullable(),
  })
);

const callPackage = z.object({
  sameNetworkMinutes: count,
  allNetworkMinutes: count,
  smsCount: count,
  validityDays: count,
});

export const product = model<Api.Product>(
  'Product',
  z.object({
    code: string,
    categoryCode: string,
    operator: stringOrNull,
    group: stringOrNull,
    name: string,
    description: string,
    basePrice: rupiah,
    active: boolean,
    inStock: boolean,
    destinationKind: z.enum(DESTINATION_KINDS).nullable(),
    destinationPattern: stringOrNull,
    zonePattern: stringOrNull,
    closedHours: z.object({ from: string, until: string }).nullable(),
    openAmount: z.object({ min: rupiah, max: rupiah, step: rupiah }).nullable(),
    callPackage: callPackage.nullable(),
  })
);

export const savedPrice = model<Api.SavedPrice>(
  'SavedPrice',
  z.object({
    productCode: string,
    productName: string,
    categoryCode: string,
    sellPrice: rupiah,
    isFee: boolean,
    basePrice: rupiah,
  })
);

const bill = z.object({
  customerName: string,
  period: string,
  months: count,
  amount: rupiah,
  penalty: rupiah,
  adminFee: rupiah,
  total: rupiah,
  tariff: stringOrNull,
  power: stringOrNull,
  meterReading: stringOrNull,
  members: count.nullable(),
});

export const billInquiry = model<Api.BillInquiry>(
  'BillInquiry',
  bill.extend({
    id,
    userId: id,
    billerCode: string,
    customerId: string,
    expiresAt: instant,
  })
);

const sale = z.object({
  id,
  userId: id,
  reference: string,
  productCode: string,
  productName: string,
  productDescription: string,
  categoryCode: string,
  operator: stringOrNull,
  callPackage: callPackage.nullable(),
  destination: string,
  zoneId: stringOrNull,
  amount: rupiah.nullable(),
  price: rupiah,
  sellPrice: rupiah,
  status: z.enum(TRANSACTION_STATUSES),
  sn: stringOrNull,
  snIsRedeemable: boolean,
  token: stringOrNull,
  meter: z
    .object({
      name: stringOrNull,
      tariff: stringOrNull,
      power: stringOrNull,
      kwh: z.number().nullable(),
    })
    .nullable(),
  supplierRef: stringOrNull,
  failReason: z.enum(FAIL_REASONS).nullable(),
  inquiryId: id.nullable(),
  bill: bill.nullable(),
  batchId: id.nullable(),
  awaitsCode: z.boolean(),
  flaggedAt: instant.nullable(),
  correctedAt: instant.nullable(),
  isUnpaid: boolean.optional(),
  problems: z
    .array(
      z.object({
        text: string,
        reportedAt: instant,
        answer: stringOrNull,
        answeredAt: instant.nullable(),
      })
    )
    .optional(),
  createdAt: instant,
  updatedAt: instant,
});

export const transaction = model<Api.Transaction>('Transaction', sale);

const batchFigures = z.object({
  batch: z.record(z.enum(TRANSACTION_STATUSES), count).nullable(),
  batchSales: rupiah.optional(),
});

export const listedSale = model<Api.ListedSale>(
  'ListedSale',
  sale.extend(batchFigures.partial().shape)
);

export const transactionList = model<Api.TransactionList>(
  'TransactionList',
  z.object({ transactions: z.array(transaction) })
);

export const serialProblem = model<Api.SerialProblem>(
  'SerialProblem',
  z.object({ destination: string, fault: z.enum(SERIAL_FAULTS) })
);

export const recentDestination = model<Api.RecentDestination>(
  'RecentDestination',
  z.object({
    destination: string,
    zoneId: stringOrNull,
    productCode: string,
    operator: stringOrNull,
    customerName: stringOrNull,
  })
);

const totals = z.object({ count, cost: rupiah, sales: rupiah, profit: rupiah });

export const salesReport = model<Api.SalesReport>('SalesReport', totals);

export const dayClose = model<Api.DayClose>(
  'DayClose',
  totals.extend({
    openingBalance: rupiah,
    deposits: rupiah,
    adjustments: rupiah,
    pendingCost: rupiah,
    carried: rupiah,
    closingBalance: rupiah,
    unpaid: rupiah,
  })
);

export const sellingRule = model<Api.SellingRule>(
  'SellingRule',
  z.object({
    scope: string,
    amount: rupiah,
    percent: z.number(),
    roundTo: rupiah,
  })
);

export const customerName = model<Api.CustomerName>(
  'CustomerName',
  z.object({ destination: string, name: string })
);

export const unpaidSale = model<Api.UnpaidSale>(
  'UnpaidSale',
  sale
    .pick({
      id: true,
      productName: true,
      destination: true,
      sellPrice: true,
      status: true,
      createdAt: true,
    })
    .extend({ customerName: stringOrNull })
);

export const deposit = model<Api.Deposit>(
  'Deposit',
  z.object({
    id,
    userId: id,
    method: z.enum(DEPOSIT_METHODS),
    reference: string,
    requestedAmount: rupiah,
    uniqueCode: count,
    payAmount: rupiah,
    creditedAmount: rupiah.nullable(),
    accountNumber: stringOrNull,
    accountHolder: stringOrNull,
    payCode: stringOrNull,
    qrString: stringOrNull,
    payeeName: stringOrNull,
    status: z.enum(DEPOSIT_STATUSES),
    isAutomatic: boolean,
    creditedPayments: z.array(z.object({ amount: rupiah })),
    heldPayments: z.array(
      z.object({ amount: rupiah, reason: z.enum(HOLD_REASONS) })
    ),
    createdAt: instant,
    expiresAt: instant,
    paidAt: instant.nullable(),
  })
);

export const ledgerEntry = model<Api.LedgerEntry>(
  'LedgerEntry',
  z.object({
    id,
    userId: id,
    type: z.enum(LEDGER_TYPES),
    amount: rupiah,
    refId: id,
    refKind: z.enum(['transaction', 'deposit']).nullable(),
    productName: stringOrNull,
    destination: stringOrNull,
    zoneId: stringOrNull,
    depositMethod: z.enum(DEPOSIT_METHODS).nullable(),
    explanation: stringOrNull,
    balanceAfter: rupiah,
    createdAt: instant,
  })
);

export const overview = model<Api.Overview>(
  'Overview',
  z.object({
    user,
    recent: z.array(batchFigures.extend({ transaction })),
    corrected: z.array(transaction),
    answered: z.array(transaction),
    pendingCount: count,
    waitingDeposits: z.array(deposit),
  })
);

export const error = model<Api.ErrorBody>(
  'Error',
  z.object({
    error: z.object({
      code: z.enum(Object.keys(ERROR_STATUS) as Api.ErrorCode[]),
      message: string,
      field: string.optional(),
      triesLeft: count.optional(),
      minutesLeft: count.optional(),
      retryAfterSeconds: count.optional(),
      transactionId: id.optional(),
      price: rupiah.optional(),
      balance: rupiah.optional(),
      shortfall: rupiah.optional(),
      nearestAmount: rupiah.optional(),
      problems: z.array(serialProblem).optional(),
    }),
  })
);

/** A route's `response`: its answer, or a coded error. */
export function answers<Schema extends z.ZodType>(schema: Schema) {
  return { '200': schema, '4xx': error, '5xx': error };
}
