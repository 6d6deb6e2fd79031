import { html } from '@remix-run/html-template';
import { readSaleRecord } from '../../books/saleRecords';
import { shownSn } from '../../fulfilment/sn';
import { parseSerial } from '../../util/identifiers';
import { jakartaTime } from '../../util/time';
import type { Page } from '../page';
import { ORDER_RECORD_STRINGS } from '../strings/order';
import { STATUS_STRINGS } from '../strings/statuses';
import {
  facts,
  identifier,
  ownerColumn,
  paged,
  section,
  table,
  userLink,
} from '../view/parts';
import { alertActions, alertSection } from './alerts';
import { orderActions, orderForms } from './orderActions';
import { orderBadge } from './orders';

export const orderPage: Page = {
  path: '/orders/:id',
  isOpenToSupport: true,
  async render(visit) {
    const words = ORDER_RECORD_STRINGS[visit.language];
    const { sale, attempts, alerts, messages } = await readSaleRecord(
      visit.db,
      parseSerial(visit.id) ?? 0,
      visit.staff.role
    );
    const { isOwner, language } = visit;
    const said = await paged(visit, messages);
    return {
      title: words.titleOf(sale.reference),
      body: html`${[
        facts({
          [words.status]: orderBadge(visit, sale),
          [words.user]: userLink(visit, sale),
          [words.product]: `${sale.productName} (${sale.productCode})`,
          [words.destination]: identifier(sale.destination),
          [words.zone]: identifier(sale.zoneId),
          [words.price]: visit.rupiah(sale.price),
          [words.listedCost]: isOwner ? visit.rupiah(sale.listedCost) : null,
          SN: identifier(isOwner ? sale.sn : shownSn(sale)),
          [words.cause]:
            sale.failReason &&
            STATUS_STRINGS[language].failReason[sale.failReason],
          [words.supplierRef]: identifier(sale.supplierRef),
          [words.placed]: jakartaTime(sale.createdAt),
          [words.settled]: sale.settledAt && jakartaTime(sale.settledAt),
          [words.corrected]: sale.correctedAt && jakartaTime(sale.correctedAt),
        }),
        alerts.map((alert) => alertSection(visit, alert)),
        section(
          words.attempts,
          table(attempts, '', [
            [words.supplier, (row) => row.supplier],
            [words.code, (row) => identifier(row.supplierCode)],
            ['refID', (row) => identifier(String(row.reference))],
            [
              words.sent,
              (row) =>
                row.firstSentAt ? jakartaTime(row.firstSentAt) : words.never,
            ],
            [words.state, (row) => words.attemptStates[row.status]],
            [words.resends, (row) => row.resends, 'figure'],
            ownerColumn(visit, [
              words.charged,
              (row) => row.cost && visit.rupiah(row.cost),
              'figure',
            ]),
          ])
        ),
        section(
          words.messages,
          table(said.items, words.noMessages, [
            [words.time, (row) => jakartaTime(row.createdAt)],
            [words.supplier, (row) => row.supplier],
            [words.from, (row) => words.sources[row.source]],
            [words.readAs, (row) => words.verdicts[row.verdict]],
            // A supplier's text gives its price and the seller's balance.
            ownerColumn(visit, [words.text, (row) => identifier(row.text)]),
          ]),
          said.pager
        ),
        orderForms(visit, sale),
      ]}`,
    };
  },
  supportActions: { ...alertActions, ...orderActions },
};
