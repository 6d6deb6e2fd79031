import type { Report, Subject } from '../port';
import { DELIVERED, refused, UNKNOWN, WORKING } from '../text/codes';
import type { CodeMeaning } from '../text/codes';
import type { Envelope } from '../text/envelope';
import { readListedPrice, readSum } from '../text/figures';
import { readAccountReport, readReport } from '../text/readReport';
import type { IrsSettings } from './encode';

/** For a reply's `rc` and a callback's `statuscode`. `success: true` means only accepted. */
const CODES: Partial<Record<number, CodeMeaning>> = {
  1: DELIVERED,
  2: { verdict: 'failed' },
  14: refused('login_refused'),
  27: WORKING,
  68: WORKING,
};

const INQUIRY_DONE = /\bINQ ?SUKSES\b/i;
const PAYMENT_DONE = /\bPAY ?SUKSES\b/i;

/** An inquiry's labels, in those that bills are read by. */
const LABELS: [RegExp, string][] = [
  [/\bNOMINAL:/i, 'TAG:'],
  [/\bJUMLAH:/i, 'TOTAL:'],
  [/\bADMIN:[A-Z ]+\//i, 'ADMIN:'],
];

/** Its codes must all agree. */
function meaningOf({ refusalCodes }: IrsSettings, { fields }: Envelope) {
  const written = [
    fields.get('rc'),
    fields.get('statuscode'),
    fields.get('status')?.match(/^\d+$/)?.[0],
  ];
  const [code, other] = new Set(
    written.flatMap((it) => (it ? Number(it) : []))
  );
  if (code === undefined) return undefined;
  const meaning =
    CODES[code] ?? (refusalCodes.includes(code) ? refused('other') : UNKNOWN);
  const isDenied = meaning === DELIVERED && fields.get('success') === 'false';
  return other !== undefined || isDenied ? UNKNOWN : meaning;
}

function inquiryDetails({ text, sn }: Envelope): string | undefined {
  const details = /\bNAMA ?:.*/is.exec(text)?.[0] ?? sn;
  return LABELS.reduce(
    (it, [theirs, ours]) => it?.replace(theirs, ours),
    details
  );
}

export function readAccount(settings: IrsSettings, envelope: Envelope): Report {
  const report = readAccountReport(envelope);
  const isRefused = meaningOf(settings, envelope)?.refusal === 'login_refused';
  return isRefused ? { ...report, fault: 'login_refused' } : report;
}

export function readOrder(
  settings: IrsSettings,
  envelope: Envelope,
  subject: Subject
): Report {
  // An inquiry and its payment share a product, so only this word tells them apart.
  const [ours, other] = subject.isQuestion
    ? [INQUIRY_DONE, PAYMENT_DONE]
    : [PAYMENT_DONE, INQUIRY_DONE];
  if (other.test(envelope.text)) return readAccountReport(envelope);

  const { text } = envelope;
  const meaning = meaningOf(settings, envelope);
  const sn = subject.isQuestion ? inquiryDetails(envelope) : envelope.sn;
  // On a failure, `sn` may hold the cause.
  const remark = meaning?.verdict === 'failed' ? envelope.sn : envelope.remark;
  const report = readReport(
    { ...envelope, text: text.replace(ours, 'SUKSES.'), sn, remark },
    { meaning },
    subject
  );
  const isOnlyAccepted =
    report.verdict === 'success' &&
    !meaning &&
    !report.sn &&
    envelope.fields.has('success');
  if (isOnlyAccepted) return { ...report, verdict: 'pending' };
  // It may mean that the deposit is short, and then every order would be left in doubt.
  const isUnexplained =
    report.evidence === 'none' && envelope.fields.get('success') === 'false';
  const fault = report.fault ?? (isUnexplained ? 'error_page' : undefined);
  const worded: Report = { ...report, fault, text: text || report.text };
  if (!INQUIRY_DONE.test(text)) return worded;
  return {
    ...worded,
    cost: readSum(text).charge,
    comingCost: readListedPrice(text),
  };
}
