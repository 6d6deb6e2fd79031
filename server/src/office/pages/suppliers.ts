import { html } from '@remix-run/html-template';
import { readSupplierStates } from '../../books/supplierState';
import type { SupplierState } from '../../books/supplierState';
import type { Fault } from '../../suppliers/port';
import { jakartaTime } from '../../util/time';
import type { Page, Visit } from '../page';
import { rupiah } from '../view/format';
import { badge, hint, link, message, section, table } from '../view/parts';

const FAULTS: Record<Fault, string> = {
  no_connection: 'Unreachable',
  no_answer: 'Not answering orders',
  error_page: 'Answering with errors',
  login_refused: 'Refusing our login',
  deposit_empty: 'Out of deposit',
};

export function supplierBadge({
  position,
  isPaused,
  workers,
  fault,
}: SupplierState) {
  if (position === null) return badge('Not in the settings', 'waiting');
  if (isPaused) return badge('Paused', 'waiting');
  const trouble =
    workers === 0 ? 'No worker is running' : fault && FAULTS[fault];
  return trouble
    ? badge(`${trouble}: it gets no orders`, 'bad')
    : badge('Answering', 'good');
}

export function balanceText({ balance }: SupplierState): string {
  return balance === null ? 'Not known' : rupiah(balance);
}

function lowBalanceWarning(
  { settings }: Visit,
  { name, balance }: SupplierState
) {
  const low = settings.suppliers.find((it) => it.name === name)?.lowBalance;
  if (low === undefined || balance === null || balance >= low) return null;
  return message(
    'bad',
    `The balance at ${name} is low: under ${rupiah(low)}. Top it up, or its orders will fail.`
  );
}

function overview(visit: Visit, states: SupplierState[]) {
  return [
    states.map((state) => lowBalanceWarning(visit, state)),
    table(states, '', [
      ['Name', (row) => link(`/suppliers/${row.id}`, row.name ?? '(no name)')],
      ['State', supplierBadge],
      ['Balance', balanceText, 'figure'],
      ['Last checked', (row) => row.checkedAt && jakartaTime(row.checkedAt)],
    ]),
  ];
}

export async function suppliersSection(visit: Visit) {
  const states = await readSupplierStates(visit.db);
  return section(
    'Suppliers',
    overview(
      visit,
      states.filter(({ position }) => position !== null)
    )
  );
}

export const suppliersPage: Page = {
  path: '/suppliers',
  render: async (visit) => ({
    title: 'Suppliers',
    body: html`${[
      hint(
        'A sale goes to the cheapest offer whose supplier is answering. Open a supplier to pause it, or to see its price feed and look-ups.'
      ),
      overview(visit, await readSupplierStates(visit.db)),
    ]}`,
  }),
};
