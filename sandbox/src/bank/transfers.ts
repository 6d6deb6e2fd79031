// What a bank shows of money coming in. It shares no code with the server's readers.

export interface Transfer {
  amount: number;
  paidAt: Date;
  /** When the bank books it, if that is later. Null while it is pending. */
  bookedAt?: Date | null;
  payer?: string;
  /** The bank's own number for it. */
  id?: string;
  /** Called each time that SNAP gives its row. */
  onRead?(): void;
}

/** 2027-01-05T10:15:09 */
export function wib(at: Date): string {
  return new Date(+at + 7 * 3_600_000).toISOString().slice(0, 19);
}

function dayFirst(at: Date): string {
  return wib(at).slice(0, 10).split('-').reverse().join('/');
}

export function bcaRemark({ amount, paidAt, payer = 'SITI CONTOH' }: Transfer) {
  const day = dayFirst(paidAt).slice(0, 5).replace('/', '');
  return `TRSF E-BANKING CR ${day}/FTSCY/WS95031 ${`${amount}.00`.padStart(17)}${payer}`;
}

/** KlikBCA's export: days without times. A BI-FAST row does not name the day that it was paid. */
export function bcaStatement(
  account: string,
  transfers: (Transfer & { isBiFast?: boolean })[]
): string {
  const opening = 1_000_000;
  let balance = opening;
  const rows = transfers.map((transfer) => {
    const {
      amount,
      paidAt,
      bookedAt = paidAt,
      payer = 'SITI CONTOH',
    } = transfer;
    const text = transfer.isBiFast
      ? `BI-FAST CR TRANSFER   DR 002 ${payer}`
      : bcaRemark(transfer);
    balance += amount;
    return `'${bookedAt ? dayFirst(bookedAt) : 'PEND'},${text},'0000,${amount}.00,CR,${balance}.00`;
  });
  return [
    `No. Rekening,=,'${account}`,
    'Nama,=,PT TOKO CONTOH',
    'Mata Uang,=,IDR',
    '',
    'Tanggal,Keterangan,Cabang,Jumlah,,Saldo',
    ...rows,
    `Saldo Awal,=,${opening}.00`,
    `Kredit,=,${balance - opening}.00`,
    'Debet,=,',
    `Saldo Akhir,=,${balance}.00`,
    '',
  ].join('\r\n');
}

/** BRI's export, which has times. */
export function briStatement(account: string, transfers: Transfer[]): string {
  let balance = 1_000_000;
  const rows = transfers.map((transfer, at) => {
    const {
      amount,
      paidAt,
      bookedAt,
      payer = 'SITI CONTOH',
      id = '',
    } = transfer;
    const time = wib(bookedAt ?? paidAt).replace('T', ' ');
    const text = `NBMB ${payer} TO PT TOKO CONTOH`;
    const before = balance;
    balance += amount;
    const clock = Number(time.slice(11).replaceAll(':', ''));
    return [
      at + 1,
      account,
      time,
      time,
      clock,
      '410027',
      `${text} ESB:NBMB:${id}`,
    ]
      .concat(`${before}.00`, '.00', `${amount}.00`, `${balance}.00`)
      .concat('Cr', '8888000', '2', '8500', text, '', '')
      .map((cell) => `"${cell}"`)
      .join();
  });
  return [
    'ID,NOREK,TGL_TRAN,TGL_EFEKTIF,JAM_TRAN,SEQ,DESK_TRAN,SALDO_AWAL_MUTASI,MUTASI_DEBET,MUTASI_KREDIT,SALDO_AKHIR_MUTASI,GLSIGN,TRUSER,KODE_TRAN,KODE_TRAN_TELLER,TRREMK,TLBDS1,TLBDS2',
    ...rows,
    '',
  ].join('\n');
}

const dotted = (amount: number) => amount.toLocaleString('de');

/** What each app shows for money coming in. */
export const NOTIFICATIONS = {
  bank_bca: ({ amount, payer = '**TI ***NTOH' }: Transfer) => ({
    app: 'com.bca.mybca.omni.android',
    title: 'Catatan Finansial',
    text: `Pemasukan sebesar IDR ${amount.toLocaleString('en')}.00 dari ${payer} di kategori Transfer Rekening.`,
  }),
  bank_bri: (
    { amount, paidAt, payer = 'SITI CONTOH' }: Transfer,
    account = ''
  ) => ({
    app: 'id.co.bri.brimo',
    title: 'BRImo',
    text: `Sobat BRI! Dana Rp${dotted(amount)} masuk ke rekening ${account} pada ${dayFirst(paidAt)} ${wib(paidAt).slice(11)} KET.:NBMB ${payer}`,
  }),
  qris: ({ amount }: Transfer) => ({
    app: 'com.gojek.gopaymerchant',
    title: 'Pembayaran QRIS statis diterima',
    text: `Rp ${dotted(amount)} di Toko Contoh.`,
  }),
};

/** As the automation app on a seller's phone posts it. */
export function forwardNotice(
  serverUrl: string,
  secret: string,
  notice: object
) {
  return fetch(`${serverUrl}/hooks/notices`, {
    method: 'POST',
    body: JSON.stringify(notice),
    headers: {
      'authorization': `Bearer ${secret}`,
      'content-type': 'application/json',
    },
  });
}
