import type { Account, HttpCall, Subject, SupplierRequest } from '../port';
import { fullDestination } from '../wire';

export interface IrsSettings extends Account {
  username: string;
  /** Further values of `rc` by which this supplier turns an order away. */
  refusalCodes: number[];
}

const KINDS = { openAmount: '1', inquiry: '5', payment: '6' };

/** A wallet's owner is told only along with an amount, which is never paid. */
const NAME_CHECK_AMOUNT = 10_000;

function kindFields({ isQuestion, expects, amount }: Subject) {
  if (isQuestion) return { jenis: KINDS.inquiry };
  if (expects === 'bill') return { jenis: KINDS.payment };
  return amount ? { jenis: KINDS.openAmount, amount: String(amount) } : null;
}

function orderFields(settings: IrsSettings, subject: Subject) {
  const destination = fullDestination(settings, subject);
  const isWallet = subject.expects === 'owner' && destination.startsWith('08');
  return {
    kodeproduk: subject.productCode,
    tujuan: isWallet ? `${NAME_CHECK_AMOUNT}@${destination}` : destination,
    counter: String(subject.repeatNumber ?? 1),
    idtrx: String(subject.reference),
    ...kindFields(subject),
  };
}

export function encode(
  settings: IrsSettings,
  request: SupplierRequest
): HttpCall {
  const query = new URLSearchParams({
    id: settings.memberId,
    pin: settings.pin,
    user: settings.username,
    pass: settings.password,
    // Its only request is an order, so nothing but a send may name a product.
    ...(request.kind === 'send'
      ? orderFields(settings, request.subject)
      : { kodeproduk: '', tujuan: '', idtrx: '' }),
  });
  return { path: `${settings.orderPath ?? '/api/h2h'}?${query}` };
}
