import { demoSettings } from '../../../../sandbox/src/demoSettings';
import { weigh } from '../../fulfilment/weigh';
import type { Hearing } from '../../fulfilment/weigh';
import { h2h } from '../h2h/dialect';
import type { Report, Subject } from '../port';
import type { SupplierSettings } from '../settings';

type Source = 'send' | 'check' | 'callback';

export const SETTINGS = demoSettings({ supplierUrl: '', smsUrl: '' })
  .suppliers[0] as SupplierSettings;

export const dialect = h2h(SETTINGS);

/** What the judge lets stand of a report about an order that was sent once. */
export function judged(source: Source, report: Report) {
  const { verdict, alert } = weigh({
    report,
    source,
    twins: [],
    sale: { status: 'pending' },
    attempt: { status: 'sent', calls: source === 'check' ? 2 : 1 },
  } as unknown as Hearing);
  const dropped = verdict === 'unknown' && { sn: undefined, cost: undefined };
  return { ...report, ...dropped, verdict, alert };
}

/** The same of an H2H message. */
export function hear(
  source: Source,
  subject: Subject,
  body: string,
  query = `refid=${subject.reference}`
) {
  const report =
    source === 'callback'
      ? dialect.openCallback({ query, body, headers: {} })?.read(subject)
      : dialect.readReply(body, { kind: source, subject });
  return judged(source, report as Report);
}
