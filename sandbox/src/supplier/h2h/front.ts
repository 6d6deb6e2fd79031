import { hash } from 'node:crypto';
import type { Credentials, Front, FrontParts } from '../front';
import { isFromToday, takeOrder } from '../orderBook';
import { answerQuestion, inItsOwnTime, isQuestion } from '../questions';
import { wordingOf } from './wordings';

type Fields = Partial<Record<string, string>>;

function isMember({ memberId, pin, password }: Credentials, fields: Fields) {
  const { memberID = '', product = '', dest = '', refID = '', sign } = fields;
  const member = memberId.toUpperCase();
  if (memberID.toUpperCase() !== member) return false;
  if (!sign) return fields.pin === pin && fields.password === password;
  const signed = `OtomaX|${member}|${product.toUpperCase()}|${dest}|${refID}|${pin}|${password}`;
  return sign === hash('sha1', signed, 'base64url');
}

export function h2hFront({
  store,
  now,
  credentials,
  callBack,
}: FrontParts): Front {
  return {
    orderPath: '/trx',
    callback: (told, state) => wordingOf(state).callback(told),
    billLabels: (state) => wordingOf(state).bill,
    async answer({ pathname, searchParams }, _, state) {
      if (!['/trx', '/balance'].includes(pathname)) return undefined;
      const { balance, supplierMode } = state;
      const wording = wordingOf(state);
      const fields: Fields = Object.fromEntries(searchParams);
      if (supplierMode === 'refuse_login' || !isMember(credentials, fields)) {
        return { text: wording.notice('R#0 GAGAL. Pin Salah', 49) };
      }
      if (pathname === '/balance') return { text: wording.balance(balance) };

      const {
        product,
        dest: destination,
        refID,
        counter = '1',
        qty = '1',
      } = fields;
      if (!product || !destination || !refID) {
        return { text: wording.notice('R#0 GAGAL. Format salah', 42) };
      }
      const call = {
        reference: Number(refID),
        product,
        destination,
        counter: Number(counter),
        amount: qty === '1' ? undefined : Number(qty),
      };
      const told = isQuestion(call)
        ? await inItsOwnTime(
            { ...answerQuestion(call, wording.bill, now()), balance },
            (answer) => callBack(wording.callback(answer))
          )
        : await takeOrder(
            store,
            call,
            {
              isCheck: fields.check === '1',
              // Like the worst real ones, it takes yesterday's reference for a new order.
              remembers: (known) => isFromToday(known, now()),
              guardsRepeats: true,
            },
            now()
          );
      const notFound = `TIDAK ADA transaksi Tujuan ${destination}. Tidak ada data.`;
      return {
        text: told ? wording.reply(told) : wording.notice(notFound, 99),
      };
    },
  };
}
