import { html } from '@remix-run/html-template';
import { readSupplierStates } from '../../books/supplierState';
import type { SupplierState } from '../../books/supplierState';
import { jakartaTime } from '../../util/time';
import type { Page, Visit } from '../page';
import { SUPPLIER_STRINGS } from '../strings/suppliers';
import {
  badge,
  hint,
  message,
  ownerColumn,
  ownerLink,
  section,
  table,
} from '../view/parts';

export function supplierBadge(
  visit: Visit,
  { position, isPaused, workers, fault }: SupplierState
) {
  const words = SUPPLIER_STRINGS[visit.language];
  if (position === null) return badge(words.notInSettings, 'waiting');
  if (isPaused) return badge(words.paused, 'waiting');
  const trouble = workers === 0 ? words.noWorker : fault && words.faults[fault];
  return trouble
    ? badge(words.getsNoOrders(trouble), 'bad')
    : badge(words.answering, 'good');
}

export function balanceText(visit: Visit, { balance }: SupplierState): string {
  const words = SUPPLIER_STRINGS[visit.language];
  return balance === null ? words.notKnown : visit.rupiah(balance);
}

function lowBalanceWarning(visit: Visit, { name, balance }: SupplierState) {
  const words = SUPPLIER_STRINGS[visit.language];
  const low = visit.settings.suppliers.find(
    (it) => it.name === name
  )?.lowBalance;
  if (low === undefined || balance === null || balance >= low) return null;
  return message('bad', words.lowBalance(name ?? '', visit.rupiah(low)));
}

function overview(visit: Visit, states: SupplierState[]) {
  const words = SUPPLIER_STRINGS[visit.language];
  return [
    visit.isOwner
      ? states.map((state) => lowBalanceWarning(visit, state))
      : null,
    table(states, '', [
      [
        words.name,
        ({ id, name }) =>
          ownerLink(visit, `/suppliers/${id}`, name ?? words.noName) ?? name,
      ],
      [words.state, (row) => supplierBadge(visit, row)],
      ownerColumn(visit, [
        words.balance,
        (row) => balanceText(visit, row),
        'figure',
      ]),
      [words.lastChecked, (row) => row.checkedAt && jakartaTime(row.checkedAt)],
    ]),
  ];
}

export async function suppliersSection(visit: Visit) {
  const words = SUPPLIER_STRINGS[visit.language];
  const states = await readSupplierStates(visit.db);
  return section(
    words.title,
    overview(
      visit,
      states.filter(({ position }) => position !== null)
    )
  );
}

export const suppliersPage: Page = {
  path: '/suppliers',
  render: async (visit) => {
    const words = SUPPLIER_STRINGS[visit.language];
    return {
      title: words.title,
      body: html`${[
        hint(words.hint),
        overview(visit, await readSupplierStates(visit.db)),
      ]}`,
    };
  },
};
