import { hash } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@topup/contract';
import { jakartaDate } from '../../../../server/src/util/time';
import type { Answer } from '../../serveLocally';
import type { Purchase, SandboxState } from '../../store';
import { PLAIN_BILL } from '../telling';
import type { Front, FrontParts } from '../front';
import type { Telling } from '../telling';
import { costOf, customerName } from '../inventSn';
import { findPurchase, takeOrder } from '../orderBook';
import type { Call } from '../orderBook';
import { answerQuestion, inItsOwnTime, isQuestion } from '../questions';
import { priceList } from './priceList';
import { jsonAnswer, jsonData, jsonRefusal, jsonWebhook } from './wording';

interface Fields {
  username?: string;
  sign?: string;
  cmd?: string;
  commands?: string;
  ref_id?: string;
  buyer_sku_code?: string;
  customer_no?: string;
  amount?: number;
  max_price?: number;
}

const SIGNED: Partial<Record<string, (fields: Fields) => string | undefined>> =
  {
    '/cek-saldo': () => 'depo',
    '/price-list': () => 'pricelist',
    '/inquiry-pln': (fields) => fields.customer_no,
    '/transaction': (fields) => fields.ref_id,
  };

const PRICE_LIST_GAP_MS = 5 * MINUTE_MS;
const REMEMBERS_MS = 90 * DAY_MS;

export function jsonFront({
  store,
  now,
  credentials,
  callBack,
}: FrontParts): Front {
  const webhook = (told: Telling) =>
    jsonWebhook(told, now(), credentials.webhookSecret);
  const inquiries = new Map<number, { call: Call; date: string }>();
  let listedAtMs = -Infinity;

  function listPrices({ cmd }: Fields, { supplierMode }: SandboxState): Answer {
    if (now().getTime() - listedAtMs < PRICE_LIST_GAP_MS) {
      return jsonRefusal(
        '83',
        'Anda telah mencapai limitasi pengecekan pricelist'
      );
    }
    listedAtMs = now().getTime();
    return jsonAnswer(priceList(cmd === 'pasca', supplierMode !== 'sold_out'));
  }

  function lookUpMeter({ customer_no: number = '' }: Fields): Answer {
    const call = {
      reference: 0,
      product: 'METER',
      destination: number,
      counter: 1,
    };
    const { status, detail } = answerQuestion(call, PLAIN_BILL, now());
    if (status === 'failed')
      return jsonRefusal('02', detail ?? '', { customer_no: number });
    return jsonAnswer({
      message: 'Transaksi Sukses',
      status: 'Sukses',
      rc: '00',
      customer_no: number,
      name: customerName(number),
      segment_power: 'R1M /000000900',
    });
  }

  async function ask(
    call: Call,
    { balance }: SandboxState,
    isInquiry: boolean
  ): Promise<Answer> {
    const answer = { ...answerQuestion(call, PLAIN_BILL, now()), balance };
    if (isInquiry && answer.status === 'success') {
      inquiries.set(call.reference, { call, date: jakartaDate(now()) });
      answer.cost = costOf(
        call.product.replace(/^CEK/i, ''),
        call.destination,
        call.amount
      );
      answer.detail = null;
    }
    const told = await inItsOwnTime(answer, (it) => callBack(webhook(it)));
    return jsonAnswer(jsonData(told, now()));
  }

  async function order(call: Call, isCheck: boolean): Promise<Answer> {
    // At its worst, it processes twice what it is asked about again within a minute.
    function remembers({ boughtAt, status }: Purchase): boolean {
      const ageMs = now().getTime() - boughtAt.getTime();
      return (
        isCheck ||
        (ageMs < REMEMBERS_MS && (status !== 'pending' || ageMs >= MINUTE_MS))
      );
    }
    const told = await takeOrder(
      store,
      call,
      { isCheck, remembers, guardsRepeats: false },
      now()
    );
    return told
      ? jsonAnswer(jsonData(told, now()))
      : jsonRefusal('50', 'Data belum ada');
  }

  async function transact(
    fields: Fields,
    state: SandboxState
  ): Promise<Answer> {
    const {
      commands,
      ref_id,
      buyer_sku_code: product,
      customer_no: destination,
      amount,
    } = fields;
    if (!product || !destination || !Number(ref_id))
      return jsonRefusal('40', 'Payload Error');
    const named = { ref_id, buyer_sku_code: product, customer_no: destination };
    const call = {
      reference: Number(ref_id),
      product,
      destination,
      counter: 1,
      amount,
    };
    const known = await findPurchase(store, call.reference);
    if (
      known &&
      (known.product !== product ||
        known.destination !== destination ||
        commands === 'inq-pasca')
    ) {
      return jsonRefusal('49', 'Ref ID tidak unik', named);
    }
    switch (commands) {
      case 'inq-pasca':
        return (amount ?? 0) % 1000 === 0
          ? ask(call, state, true)
          : jsonRefusal(
              '87',
              'Transaksi E-money wajib kelipatan Rp 1.000',
              named
            );
      case 'pay-pasca': {
        const inquiry = inquiries.get(call.reference);
        return inquiry?.date === jakartaDate(now()) &&
          inquiry.call.destination === destination
          ? order({ ...call, amount: inquiry.call.amount }, false)
          : jsonRefusal('50', 'Transaksi Tidak Ditemukan', named);
      }
      case 'status-pasca':
        return order(call, true);
      default:
        if (isQuestion(call)) return ask(call, state, false);
        return !known &&
          costOf(product, destination) > (fields.max_price ?? Infinity)
          ? jsonRefusal(
              '69',
              'Harga seller lebih besar dari ketentuan harga Buyer',
              named
            )
          : order(call, false);
    }
  }

  return {
    orderPath: '/transaction',
    callback: webhook,
    billLabels: () => PLAIN_BILL,
    async answer({ pathname }, body, state) {
      const signed = SIGNED[pathname];
      if (!signed) return undefined;
      const fields = JSON.parse(body) as Fields;
      const { memberId, password } = credentials;
      if (state.supplierMode === 'refuse_login')
        return jsonRefusal('45', 'IP Anda tidak kami kenali');
      if (
        fields.username !== memberId ||
        fields.sign !== hash('md5', memberId + password + signed(fields))
      ) {
        return jsonRefusal('41', 'Signature tidak valid', { deposit: 0 });
      }
      if (pathname === '/cek-saldo')
        return jsonAnswer({ deposit: state.balance });
      if (pathname === '/price-list') return listPrices(fields, state);
      return pathname === '/inquiry-pln'
        ? lookUpMeter(fields)
        : transact(fields, state);
    },
  };
}
