import { html } from '@remix-run/html-template';
import { readSaleRecord } from '../../books/saleRecords';
import { parseSerial } from '../../util/identifiers';
import { jakartaTime } from '../../util/time';
import type { Page } from '../page';
import { rupiah, sentence } from '../view/format';
import {
  facts,
  identifier,
  paged,
  section,
  table,
  userLink,
} from '../view/parts';
import { alertActions, alertSection } from './alerts';
import { orderActions, orderForms, reasonText } from './orderActions';
import { orderBadge } from './orders';

export const orderPage: Page = {
  path: '/orders/:id',
  async render(visit) {
    const { sale, attempts, alerts, messages } = await readSaleRecord(
      visit.db,
      parseSerial(visit.id) ?? 0
    );
    const said = await paged(visit, messages);
    return {
      title: `Order ${sale.reference}`,
      body: html`${[
        facts({
          'Status': orderBadge(sale, visit.now()),
          'User': userLink(visit, sale),
          'Product': `${sale.productName} (${sale.productCode})`,
          'Destination': identifier(sale.destination),
          'Zone': identifier(sale.zoneId),
          'Price': rupiah(sale.price),
          'Listed cost': rupiah(sale.listedCost),
          'SN': identifier(sale.sn),
          'Cause': sale.failReason && reasonText(sale.failReason),
          'Supplier’s reference': identifier(sale.supplierRef),
          'Placed': jakartaTime(sale.createdAt),
          'Settled': sale.settledAt && jakartaTime(sale.settledAt),
          'Corrected': sale.correctedAt && jakartaTime(sale.correctedAt),
        }),
        alerts.map((alert) => alertSection(visit, alert)),
        section(
          'Attempts',
          table(attempts, '', [
            ['Supplier', (row) => row.supplier],
            ['Code', (row) => identifier(row.supplierCode)],
            ['refID', (row) => identifier(String(row.reference))],
            [
              'Sent',
              (row) =>
                row.firstSentAt ? jakartaTime(row.firstSentAt) : 'Never',
            ],
            ['State', (row) => sentence(row.status)],
            ['Resends', (row) => row.resends, 'figure'],
            ['Charged', (row) => row.cost && rupiah(row.cost), 'figure'],
          ])
        ),
        section(
          'Supplier’s messages',
          table(said.items, 'The supplier has said nothing.', [
            ['Time', (row) => jakartaTime(row.createdAt)],
            ['Supplier', (row) => row.supplier],
            ['From', (row) => row.source],
            ['Read as', (row) => row.verdict],
            ['Text', (row) => identifier(row.text)],
          ]),
          said.pager
        ),
        orderForms(visit, sale),
      ]}`,
    };
  },
  actions: { ...alertActions, ...orderActions },
};
