import { demoSettings } from '../../../../sandbox/src/demoSettings';
import { weigh } from '../../fulfilment/weigh';
import type { Hearing } from '../../fulfilment/weigh';
import { h2h } from '../h2h/dialect';
import type { Reading, Report } from '../port';

export const SETTINGS = demoSettings({ supplierUrl: '', smsUrl: '' }).supplier;

export const dialect = h2h(SETTINGS);

/** What the judge lets stand of an H2H message about an order that was sent once. */
export function hear(
  source: 'send' | 'check' | 'callback',
  reading: Reading,
  body: string,
  query = `refid=${reading.reference}`
) {
  const report = (
    source === 'callback'
      ? dialect.openCallback({ query, body })?.read(reading)
      : dialect.readReply(body, reading)
  ) as Report;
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
