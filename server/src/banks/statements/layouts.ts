import type { BankMethod } from '@topup/contract';

export type Column =
  | 'account'
  | 'currency'
  | 'date'
  | 'text'
  | 'id'
  | 'amount'
  | 'credit'
  | 'debit'
  | 'opening'
  | 'balance';

export interface Layout {
  name: string;
  method: BankMethod;
  /** Each column's headings, in lower case and without punctuation. `text` takes every column that has one. */
  columns: Partial<Record<Column, string[]>>;
  /** Columns that a file must have to be of this layout. */
  required: Column[];
  /** CR or DB follows the amount in a column of its own, and commas in the text are not quoted. */
  hasMarkColumn?: boolean;
  /** The bank never writes 05/01, so a spreadsheet did, in an order of its own. */
  hasPlainDates?: boolean;
}

const BCA_COLUMNS = {
  text: ['keterangan', 'description'],
  amount: ['jumlah', 'amount'],
  balance: ['saldo', 'balance'],
};

export const LAYOUTS: Layout[] = [
  {
    name: 'BCA personal',
    method: 'bank_bca',
    columns: {
      ...BCA_COLUMNS,
      date: ['tanggal', 'date'],
      id: ['cabang', 'branch'],
    },
    required: ['date', 'text', 'id', 'amount', 'balance'],
    hasMarkColumn: true,
  },
  {
    name: 'BCA business',
    method: 'bank_bca',
    columns: {
      ...BCA_COLUMNS,
      date: ['tanggaltransaksi', 'transactiondate'],
      id: ['cabang', 'branch'],
    },
    required: ['date', 'text', 'id', 'amount', 'balance'],
  },
  {
    name: 'Mandiri, by day',
    method: 'bank_mandiri',
    columns: {
      account: ['accountno'],
      date: ['date'],
      text: ['description', 'description1', 'description2'],
      id: ['referenceno'],
      debit: ['debit'],
      credit: ['credit'],
    },
    required: ['account', 'date', 'text', 'debit', 'credit'],
  },
  {
    name: 'Mandiri, with times',
    hasPlainDates: true,
    method: 'bank_mandiri',
    columns: {
      account: ['accountno'],
      currency: ['ccy'],
      date: ['postdate'],
      text: ['remarks', 'additionaldesc'],
      credit: ['creditamount'],
      debit: ['debitamount'],
      balance: ['closebalance'],
    },
    required: ['account', 'date', 'text', 'debit', 'credit'],
  },
  {
    name: 'BNI',
    method: 'bank_bni',
    columns: {
      date: ['postdate'],
      id: ['journalno'],
      text: ['description'],
      debit: ['debit'],
      credit: ['credit'],
    },
    required: ['date', 'id', 'text', 'debit', 'credit'],
  },
  {
    name: 'BRI',
    hasPlainDates: true,
    method: 'bank_bri',
    columns: {
      account: ['norek'],
      date: ['tgltran'],
      id: ['seq'],
      text: ['desktran'],
      opening: ['saldoawalmutasi'],
      debit: ['mutasidebet'],
      credit: ['mutasikredit'],
      balance: ['saldoakhirmutasi'],
    },
    required: ['account', 'date', 'text', 'debit', 'credit'],
  },
];

export type Label =
  | 'account'
  | 'currency'
  | 'period'
  | 'opening'
  | 'credits'
  | 'debits'
  | 'closing';

/** What the rows above and below BCA's table say. */
export const LABELS: Record<string, Label> = {
  norekening: 'account',
  nomorrekening: 'account',
  accountno: 'account',
  accountnumber: 'account',
  matauang: 'currency',
  kodematauang: 'currency',
  currency: 'currency',
  currencycode: 'currency',
  periode: 'period',
  period: 'period',
  saldoawal: 'opening',
  startingbalance: 'opening',
  kredit: 'credits',
  credit: 'credits',
  mutasikredit: 'credits',
  debet: 'debits',
  debit: 'debits',
  mutasidebet: 'debits',
  saldoakhir: 'closing',
  endingbalance: 'closing',
};

export function wordOf(heading: string): string {
  return heading.toLowerCase().replace(/[^a-z0-9]/g, '');
}
