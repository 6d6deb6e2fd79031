import { PLAIN_BILL } from '../telling';
import type { Front, FrontParts } from '../front';
import type { Telling } from '../telling';
import { demoProductOf } from '../inventSn';
import { takeOrder } from '../orderBook';
import { answerQuestion, inItsOwnTime } from '../questions';
import { irsCallback, irsRefusal, irsReply } from './wording';

const ORDER_PATH = '/api/h2h';

/** It has no check, and nothing says that it knows a reference again. Only its counter stops a repeat. */
const HABITS = { isCheck: false, remembers: () => false, guardsRepeats: true };

function kindOf(product: string): string {
  const known = demoProductOf(product);
  if (known?.categoryCode === 'bills') return '6';
  return known?.openAmount ? '1' : '0';
}

function doneWord({ product }: Telling): string {
  return kindOf(product) === '6' ? 'PAYSUKSES' : '';
}

export function irsFront({
  store,
  now,
  credentials,
  callBack,
}: FrontParts): Front {
  return {
    orderPath: ORDER_PATH,
    callback: (told) => irsCallback(told, doneWord(told)),
    billLabels: () => PLAIN_BILL,
    async answer({ pathname, searchParams }, _, { supplierMode, balance }) {
      if (pathname !== ORDER_PATH) return undefined;
      const fields = Object.fromEntries(searchParams);
      const { memberId, username, pin, password } = credentials;
      const isMember =
        fields.id === memberId &&
        fields.user === username &&
        fields.pin === pin &&
        fields.pass === password;
      if (supplierMode === 'refuse_login' || !isMember)
        return { text: irsRefusal('14', 'invalid Credential') };

      const {
        kodeproduk: product,
        tujuan,
        idtrx,
        counter,
        jenis = '0',
        amount,
      } = fields;
      const badFormat = { text: irsRefusal('2', 'GAGAL, format salah') };
      if (!product || !tujuan || !idtrx || !counter) return badFormat;
      const call = {
        reference: Number(idtrx),
        product,
        destination: tujuan.replace(/^\d+@/, ''),
        counter: Number(counter),
        amount: jenis === '1' ? Number(amount) : undefined,
      };
      if (jenis === '5') {
        const told = await inItsOwnTime(
          { ...answerQuestion(call, PLAIN_BILL, now()), balance },
          (answer) => callBack(irsCallback(answer, 'INQSUKSES'))
        );
        return { text: irsReply(told, 'INQSUKSES') };
      }
      if (jenis !== kindOf(product)) return badFormat;
      const told = (await takeOrder(store, call, HABITS, now())) as Telling;
      return told.code === 43
        ? {
            text: irsRefusal(
              '0061',
              '[0061] cek balance dan transaksi ke CS/admin'
            ),
          }
        : { text: irsReply(told, doneWord(told)) };
    },
  };
}
