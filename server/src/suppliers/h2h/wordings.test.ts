import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dialect, hear } from '../testing/hear';

const ORDER = {
  reference: 700001,
  productCode: 'S10',
  destination: '081200000001',
};
const OURS = 'R#700001 S10.081200000001';

const read = (source, message, order = ORDER) =>
  hear(source, order, message.replace('…', OURS));
const isFinal = ({ verdict }) => ['success', 'failed'].includes(verdict);

describe('settles nothing', () => {
  test.each([
    '',
    '{"success":false}',
    '{"success":true}',
    'Request berhasil diterima',
    'Koneksi gagal, silakan cek status',
    'Login berhasil',
    '… belum berhasil. Saldo 500.000',
    '… tidak berhasil dicek',
    '… berhasil diterima, sedang diproses',
    '… berhasil dikirim ke operator',
    '… sukses diantrikan',
    '… akan diproses, jika gagal saldo dikembalikan',
    '… diterima. Saldo 500.000 ~ Sukses selalu',
    '… dicatat. Terima kasih, Toko Sukses.',
    '… SUKSES SEBAGIAN. SN: 123',
    '… Gagal Kirim',
    '… GAGAL, akan diulang otomatis',
    '… berhasil direfund',
    '… request berhasil.',
    '… gagal mengambil status',
    '… Cek status gagal, coba lagi',
    'Cek status … gagal',
    '… GAGAL? mohon cek ke CS',
    '… kemungkinan gagal',
    '… GAGAL di jalur 1, dicoba jalur lain',
    '… GAGAL. Error sistem, silakan cek status',
    '… GAGAL. Internal server error',
    '… GAGAL. Duplicate refID',
    '… GAGAL. Transaksi yang sama sudah ada hari ini',
    'status=40&message=… Transaksi dobel, tidak diproses',
    '… order success, waiting for provider',
    'Order … berhasil, mohon tunggu',
    'Inquiry … SUKSES. Harga 10.250',
    'Refund … SUKSES. Saldo 510.250',
    'Pembatalan … GAGAL',
    'Transfer saldo ke 081200000001 SUKSES. Saldo 100.000',
    'Pengecekan transaksi … berhasil.',
    'Gagal cek status …',
    'SUKSES JAYA CELL: … dicatat',
    'R#700002 S10.081200000001 SUKSES. SN: 1234',
    'R#700001 S10.081200000002 SUKSES. SN: 1234',
    'R#700001 S10.0812000000011 SUKSES. SN: 1234',
    'R#700001 S100.081200000001 SUKSES. SN: 1234',
    'S25 ke 081200000001 GAGAL. Timeout',
    'Trx ke 6281299999999 GAGAL. Nomor tujuan salah',
    'S10.081200000001 SUKSES. SN: 1234. Saldo 5.000 R#700002',
    '{"refid":"700001","tujuan":"081200000002","status":20,"sn":"1"}',
    '{"refid":"700001","kode_produk":"S20","status":20,"sn":"1"}',
    '{"status":"Success","message":"R#700001 S10.081200000001 akan diproses"}',
    'status=20&message=… GAGAL',
    'status=40&message=SUKSES.+SN%3A+123',
    'status=46&message=… GAGAL',
    'status=64&message=… GAGAL',
    'status=2&message=… SUKSES',
    'statuscode=1&message=',
    'statuscode=2&message=… SUKSES',
    'Tiket deposit Rp 2.000.000 SUKSES. Saldo 795.520',
  ])('from any source: %j', (message) => {
    const sources = ['send', 'check', 'callback'];
    expect(sources.filter((source) => isFinal(read(source, message)))).toEqual(
      []
    );
  });

  test('from a reply that names no order and gives no SN', () => {
    expect(isFinal(read('send', 'Transaksi Sukses'))).toBe(false);
    expect(isFinal(read('check', 'Transaksi Sukses'))).toBe(false);
  });

  test.each([
    'GAGAL. Nomor tujuan salah',
    'status=40&message=Transaksi gagal',
    'R#0 S10.081200000001 GAGAL. Pin Salah',
    '… GAGAL. Password salah',
    '… GAGAL. Saldo tidak cukup. Saldo 900',
    '… GAGAL. Transaksi tidak ditemukan',
    '… GAGAL. Terlalu banyak permintaan',
    '… GAGAL. Server sedang sibuk',
    'status=44&message=… Kode produk salah',
    'Invalid signature',
  ])('from a check, though it fails a first send: %j', (message) => {
    expect(read('check', message).verdict).toBe('unknown');
    expect(read('send', message).verdict).toBe('failed');
  });
});

test.each([
  ['… Berhasil. SN : R270106.1015.2000AB. Sal 489.750', 'R270106.1015.2000AB'],
  ['… SUKSES. SN: AntiGAGAL99/155001. Saldo 489.750', 'AntiGAGAL99/155001'],
  ['… SUKSES. SN: SAL 2/R1/900. Saldo 489.750', 'SAL 2/R1/900'],
  ['… SUKSES. SN: 7BAL4X9SLD2. Saldo 489.750', '7BAL4X9SLD2'],
  [
    '… SUKSES. SN: 1234/H. AHMAD FAISAL/R1/900VA/13,5. Sld 4',
    '1234/H. AHMAD FAISAL/R1/900VA/13,5',
  ],
  [
    '… SUKSES. SN: TOPUP DANA 25.000/BUDI/991. Sld 4',
    'TOPUP DANA 25.000/BUDI/991',
  ],
  ['… SUKSES. SN: Raja#1234/5521. Sld 4', 'Raja#1234/5521'],
  ['… Harga=10.250 SUKSES SN:12345 Harga=10.250', '12345'],
  ['R#700001 s10.6281200000001 sukses SN=12345', '12345'],
  ['SUKSES. Trx S10 ke 0812-0000-0001 S/N: 12345', '12345'],
  ['… Telkomsel Reguler SUKSES SN 12345', '12345'],
  ['… BERHASIL. No Seri: 12345. Saldo 1', '12345'],
  ['status=20&message=R%23700001+SUKSES.+SN%3A+A%2BB', 'A+B'],
  ['status=20&message=… SUKSES. SN: A+B 100%. Saldo 1', 'A+B 100%'],
  ['{"refid":700001,"status":20,"sn":"12345. Saldo 489.750"}', '12345'],
  ['{"data":{"refID":"700001","status":"Sukses","sn":"12345"}}', '12345'],
  ['{"status":"Success" "message":"… SUKSES. SN: 12345"}', '12345'],
  ['… SUKSES. SN: N/A. Saldo 489.750', undefined],
  ['… SUKSES. SN: Saldo 489.750', undefined],
  [
    '… BERHASIL SN: TX0412345 WAKTU 2027-01-05 20:32:56. SISA SALDO:6',
    'TX0412345',
  ],
  ['… SUKSES SN:0412345 Kredit 500000', '0412345'],
  ['… SUKSES SN:0412345 - Dep: 500000', '0412345'],
  ['… SUKSES SN:0412345/Saldo 500.000', '0412345'],
  ['… SUKSES SN:0412345 pada 06/01/2027 10:15', '0412345'],
  ['… SUKSES SN:0412345 PIN 7788', '0412345 PIN 7788'],
  ['… SUKSES SN:0412345 SITI CONTOH/R1/900', '0412345 SITI CONTOH/R1/900'],
  ['… BERHASIL. No Ref 0412345. Saldo 500.000', '0412345'],
])('%j is a success with the SN %j', (message, sn) => {
  for (const source of ['send', 'check', 'callback']) {
    expect(read(source, message)).toMatchObject({ verdict: 'success', sn });
  }
});

test.each([
  ['… GAGAL. Nomor tujuan salah. Saldo 500.000 @10:15', 'wrong_destination'],
  ['… GAGAL. Stok sedang kosong/ditutup. Saldo 500.000', 'out_of_stock'],
  ['… GAGAL. . Saldo 500.000 @10.15 ~ Sukses selalu bersama kami', undefined],
  ['… GAGAL. Pengisian tidak berhasil', undefined],
  [
    'Yth Sukses Jaya, trx S10.081200000001 GAGAL. Sedang cut off',
    'product_closed',
  ],
  ['… GAGAL. Produk gangguan, silakan dicoba lagi', 'unavailable'],
  ['Inquiry … GAGAL. Tagihan sudah lunas', 'bill_already_paid'],
  ['status=45&message=…', 'out_of_stock'],
])('%j is a failure for the reason %s', (message, reason) => {
  for (const source of ['send', 'check', 'callback']) {
    expect(read(source, message)).toMatchObject({ verdict: 'failed', reason });
  }
});

test.each(['123456781234', '12345678(1234)', '12345678 1234', '12345678'])(
  "a game's ID and zone are known as %s",
  (written) => {
    const order = {
      ...ORDER,
      productCode: 'ML86',
      destination: '12345678',
      zoneId: '1234',
    };
    expect(read('check', `ML86.${written} SUKSES`, order).verdict).toBe(
      'success'
    );
  }
);

test('no trailer reaches the SN, and no word in either changes the verdict', () => {
  const words = fc
    .array(
      fc.constantFrom(
        'GAGAL',
        'SUKSES X',
        'SITI',
        'Pin Salah',
        '12.34',
        'A/B',
        'sdh pernah'
      ),
      { minLength: 1, maxLength: 4 }
    )
    .map((list) => list.join(' '));
  const labels = `Saldo,Sal,Sld,Sldo,Sisa Saldo Anda,SISASALDO,Stok,M-Bal,Hrg,Harga,TRXID,Saldo akhir,Saldo Anda kini tinggal,Dep,Kredit`;
  fc.assert(
    fc.property(
      words,
      fc.constantFrom('. ', ' ', ', ', '.. ', '\n', ' | '),
      fc.constantFrom(...labels.split(',')),
      fc.constantFrom(' ', ': ', ' : ', '=', ' Rp. ', ': Rp'),
      fc.constantFrom(
        '489.750',
        '489,750',
        '-1.204.480',
        '500.000 - 10.250 = 489.750'
      ),
      words,
      (sn, gap, label, colon, figure, advert) => {
        const trailer = `${gap}${label}${colon}${figure} Trx ke-2 ~ ${advert}`;
        expect(read('send', `… SUKSES. SN/Ref: ${sn}${trailer}`)).toMatchObject(
          {
            verdict: 'success',
            sn,
          }
        );
        expect(read('send', `… GAGAL${trailer}`).verdict).toBe('failed');
        expect(read('send', `… diterima${trailer}`).verdict).toBe('pending');
      }
    ),
    { seed: 1, numRuns: 1500 }
  );
});

test.each([
  ['Yth. TOKO 12. Saldo 1.250.000, dalam proses 0', 1_250_000],
  ['Sisa saldo: Rp 900.', 900],
  ['Saldo 10250.00', 10_250],
  ['Pin Salah', undefined],
])('the balance in %j is %j', (reply, balance) => {
  expect(dialect.readReply(reply, { kind: 'balance' }).balance).toBe(balance);
});
