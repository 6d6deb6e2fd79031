import { searchText } from '@topup/contract';
import { raiseAlert } from '../alerts/raiseAlert';
import type { Trx } from '../db/database';
import { list, prepared } from '../db/prepared';
import { recordColumns } from '../db/recordColumns';
import type { Row } from '../db/tables';
import type { Subject } from '../suppliers/port';
import { flagTimeOf } from './flags';
import { codeOf, shownSn } from './sn';

const SALE_CHANGES = recordColumns<Row<'sales'>>()({
  status: 'text',
  sn: 'text',
  supplierRef: 'text',
  failReason: 'text',
  searchText: 'text',
  flagAt: 'timestamptz',
  settledAt: 'timestamptz',
  correctedAt: 'timestamptz',
});

const ATTEMPT_CHANGES = recordColumns<Row<'attempts'>>()({
  status: 'text',
  step: 'text',
  dueAt: 'timestamptz',
  calls: 'integer',
  checks: 'integer',
  resends: 'integer',
  repeatNumber: 'integer',
  isAcknowledged: 'boolean',
  drewDuplicate: 'boolean',
  cost: 'bigint',
  firstSentAt: 'timestamptz',
});

const MESSAGE = recordColumns<Row<'supplierMessages'>>()({
  saleId: 'uuid',
  reference: 'bigint',
  source: 'text',
  text: 'text',
  verdict: 'text',
});

export type SaleChanges = Partial<
  Pick<
    Row<'sales'>,
    'status' | 'sn' | 'supplierRef' | 'failReason' | 'settledAt' | 'correctedAt'
  >
>;

export type AttemptChanges = Partial<
  Pick<Row<'attempts'>, (typeof ATTEMPT_CHANGES.keys)[number]>
>;

/** A sale and one of its attempts, both locked. */
export interface CaseFile {
  sale: Required<SaleChanges> &
    Pick<
      Row<'sales'>,
      | 'id'
      | 'userId'
      | 'reference'
      | 'productCode'
      | 'destination'
      | 'zoneId'
      | 'amount'
      | 'snKind'
      | 'bill'
      | 'price'
      | 'listedCost'
      | 'flagAt'
      | 'createdAt'
    >;
  attempt: Required<AttemptChanges> &
    Pick<
      Row<'attempts'>,
      'reference' | 'supplierId' | 'supplierCode' | 'lane'
    > & {
      /** Written before a restore, so more may have happened to it than is known. */
      isInherited: boolean;
      supplierName: string;
    };
}

export interface CaseUpdate {
  file: CaseFile;
  sale?: SaleChanges;
  attempt: AttemptChanges;
  message?: Pick<Row<'supplierMessages'>, 'source' | 'text' | 'verdict'>;
}

export const IS_INHERITED = 'lineage <> (select database_lineage())';

type Joined = CaseFile['attempt'] &
  Omit<CaseFile['sale'], 'status'> & {
    saleStatus: CaseFile['sale']['status'];
    receiptNumber: number;
  };

function lockStatement(lock: string) {
  return prepared<[number[]], Joined>(`
    select a.*, s.*, (select name from suppliers where id = a.supplier_id) as supplier_name from (
      select reference, sale_id, supplier_id, supplier_code, lane, ${ATTEMPT_CHANGES.columns},
        ${IS_INHERITED} as is_inherited
      from attempts where reference = any(${list(1, 'bigint')}) ${lock}
    ) a, lateral (
      select id, user_id, reference as receipt_number, status as sale_status, product_code,
        destination, zone_id, amount, sn_kind, bill, price, listed_cost, sn, supplier_ref, fail_reason,
        flag_at, created_at, settled_at, corrected_at
      from sales where id = a.sale_id ${lock}
    ) s
  `);
}

const LOCKS = {
  wait: lockStatement('for no key update'),
  skip: lockStatement('for no key update skip locked'),
};

/** By the attempts' references. */
export async function lockCases(
  trx: Trx,
  references: number[],
  whenLocked: keyof typeof LOCKS
): Promise<CaseFile[]> {
  return (await LOCKS[whenLocked](trx, references)).map((row) => ({
    attempt: row,
    sale: { ...row, status: row.saleStatus, reference: row.receiptNumber },
  }));
}

// The key on sn_owners makes two commits with one SN take turns, so the second sees the first.
const save = prepared<
  [string, string, number[], string, string[], string, Date],
  { id: string; code: string }
>(`
  with kept as (
    insert into supplier_messages (${MESSAGE.columns}, created_at)
    select ${MESSAGE.fields}, $7 from json_to_recordset($1) as n (${MESSAGE.types})
  ), tried as (
    update attempts a set (${ATTEMPT_CHANGES.columns}) = (${ATTEMPT_CHANGES.fields})
    from json_to_recordset($2) as n (reference bigint, ${ATTEMPT_CHANGES.types})
    where a.reference = n.reference and a.reference = any(${list(3, 'bigint')})
  ), sold as (
    update sales s set (${SALE_CHANGES.columns}) = (${SALE_CHANGES.fields}),
      updated_at = greatest($7, updated_at + interval '1 millisecond')
    from json_to_recordset($4) as n (id uuid, ${SALE_CHANGES.types})
    where s.id = n.id and s.id = any(${list(5, 'uuid')})
  ), codes as (
    select * from json_to_recordset($6) as n (id uuid, code text)
  ), owned as (
    insert into sn_owners select sn_fingerprint(code), id from codes
    on conflict do nothing returning sale_id
  )
  select id, code from codes where id not in (select sale_id from owned)
`);

const selectOwner = prepared<[string, string], { reference: number }>(`
  select reference from sn_owners join sales on id = sale_id
  where fingerprint = sn_fingerprint($1) and id <> $2 and status = 'success'
`);

/** What the supplier was asked for. */
export function subjectOf(
  sale: Pick<
    CaseFile['sale'],
    'destination' | 'zoneId' | 'amount' | 'price' | 'bill'
  >,
  attempt: Pick<
    CaseFile['attempt'],
    'reference' | 'supplierCode' | 'repeatNumber'
  >
): Subject {
  return {
    reference: attempt.reference,
    productCode: attempt.supplierCode,
    repeatNumber: attempt.repeatNumber,
    destination: sale.destination,
    zoneId: sale.zoneId,
    amount: sale.amount,
    maxCost: sale.price,
    expects: sale.bill ? 'bill' : undefined,
  };
}

/** It failed, and its sale went on to another supplier. */
export function isAbandoned({ sale, attempt }: CaseFile): boolean {
  return attempt.status === 'failed' && sale.status !== 'refunded';
}

export function isErased({ destination }: CaseFile['sale']): boolean {
  return destination === '';
}

function changedSale(before: CaseFile['sale'], changes: SaleChanges) {
  const sale = { ...before, ...changes };
  return isErased(sale)
    ? { ...sale, sn: null, searchText: '', flagAt: null }
    : Object.assign(sale, {
        searchText: searchText(sale.destination, shownSn(sale)),
        flagAt: flagTimeOf(sale),
      });
}

/** The one writer of a sale's outcome. It moves no money. */
export async function saveCases(
  trx: Trx,
  updates: CaseUpdate[],
  now: Date
): Promise<void> {
  const [messages, attempts, sales, codes] = [[], [], [], []] as [
    object[],
    CaseFile['attempt'][],
    CaseFile['sale'][],
    object[],
  ];
  for (const { file, sale: changes, attempt, message } of updates) {
    const { id } = file.sale;
    attempts.push({ ...file.attempt, ...attempt });
    if (message && !isErased(file.sale)) {
      messages.push({
        ...message,
        saleId: id,
        reference: file.attempt.reference,
      });
    }
    if (!changes) continue;
    const sale = changedSale(file.sale, changes);
    sales.push(sale);
    const code = codeOf(sale);
    if (code && code !== codeOf(file.sale)) codes.push({ id, code });
  }
  const repeated = await save(
    trx,
    JSON.stringify(messages),
    JSON.stringify(attempts, ['reference', ...ATTEMPT_CHANGES.keys]),
    attempts.map(({ reference }) => reference),
    JSON.stringify(sales, ['id', ...SALE_CHANGES.keys]),
    sales.map(({ id }) => id),
    JSON.stringify(codes),
    now
  );
  for (const { id: saleId, code } of repeated) {
    for (const { reference } of await selectOwner(trx, code, saleId)) {
      const detail = `Order ${reference} has it too`;
      await raiseAlert(trx, { kind: 'sn_repeated', saleId, detail }, now);
    }
  }
}
