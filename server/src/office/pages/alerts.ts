import { html } from '@remix-run/html-template';
import { closeAlert } from '../../alerts/closeAlert';
import { alertsFor, mayHandle } from '../../books/alertsFor';
import type { OpenAlert } from '../../books/alertsFor';
import { acceptContradiction } from '../../fulfilment/byHand';
import { parseSerial } from '../../util/identifiers';
import { jakartaTime } from '../../util/time';
import { OwnersOnly } from '../access';
import type { ActionName, Actions, Page, Visit } from '../page';
import { perform, performOnSale } from '../perform';
import { ALERT_ADVICE } from '../strings/alertAdvice';
import { ALERT_STRINGS } from '../strings/alerts';
import { actionForm } from '../view/forms';
import {
  facts,
  hint,
  identifier,
  orderLink,
  paged,
  section,
} from '../view/parts';

const CLOSED = 'alert closed';
const ACCEPTED = 'later report accepted';

function claimText(visit: Visit, { claim, isOfBill }: OpenAlert) {
  const words = ALERT_STRINGS[visit.language];
  if (!claim) return null;
  if (claim.verdict === 'failed') return words.failed;
  // A bill's SN lists what the seller paid.
  return claim.sn && (visit.isOwner || !isOfBill)
    ? html`${words.succeededWithSn} ${identifier(claim.sn)}`
    : words.succeeded;
}

export function alertSection(visit: Visit, alert: OpenAlert) {
  const words = ALERT_STRINGS[visit.language];
  const { claim } = alert;
  const [heading, advice] = ALERT_ADVICE[visit.language][alert.kind];
  const form = (action: ActionName, button: string) =>
    actionForm(visit, { action, button, target: String(alert.id) });
  return section(
    heading,
    hint(advice),
    facts({
      [words.raised]: jakartaTime(alert.createdAt),
      [words.order]: alert.reference ? orderLink(alert.reference) : null,
      [words.detail]: alert.detail,
      [words.laterReport]: claimText(visit, alert),
    }),
    claim && form(ACCEPTED, words.accept),
    form(CLOSED, claim ? words.reject : words.close)
  );
}

const alertIdOf = ({ form }: Visit) => parseSerial(form.target) ?? 0;

export const alertActions: Actions = {
  [ACCEPTED]: (visit) =>
    performOnSale(visit, (act) => acceptContradiction(act, alertIdOf(visit))),
  [CLOSED]: (visit) =>
    perform(visit, async (trx) => {
      const { kind, sale } = await closeAlert(
        trx,
        alertIdOf(visit),
        visit.now()
      );
      if (!mayHandle(visit.staff.role, kind)) throw new OwnersOnly();
      const subject = sale && String(sale.reference);
      return { userId: sale?.userId, subject, detail: { kind } };
    }),
};

export const alertsPage: Page = {
  path: '/alerts',
  isOpenToSupport: true,
  async render(visit) {
    const words = ALERT_STRINGS[visit.language];
    const { items, pager } = await paged(
      visit,
      alertsFor(visit.db, visit.staff.role)
    );
    const alerts = items.map((alert) => alertSection(visit, alert));
    return {
      title: words.title,
      body: html`${alerts.length > 0 ? alerts : hint(words.none)} ${pager}`,
    };
  },
  supportActions: alertActions,
};
