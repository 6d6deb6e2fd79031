import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readBalance } from '../health';
import { readReply } from './readReport';
import { signOrder } from './encode';

const REFERENCE = 700001;

test.each([
  [
    'send',
    'T#9001 R#700001 S10.081200000001 akan diproses. Saldo 500.000 - 10.250 = 489.750 @10:15',
    { outcome: 'pending' },
  ],
  [
    'send',
    'status=1&message=R%23700001+S10.081200000001+akan+diproses',
    { outcome: 'pending' },
  ],
  [
    'send',
    'T#9001 R#700001 S10.081200000001 SUKSES. SN/Ref: 04100000000111222333. Saldo 500.000 - 10.250 = 489.750 @06/01 10:15:09',
    { outcome: 'success', sn: '04100000000111222333' },
  ],
  [
    'send',
    'R#700001 S10.081200000001 Berhasil. SN : R270106.1015.2000AB. Sal 489.750',
    { outcome: 'success', sn: 'R270106.1015.2000AB' },
  ],
  [
    'send',
    'R#700001 S10.081200000001 SUKSES. SN: AntiGAGAL99/15500000000000000001. Saldo 489.750',
    { outcome: 'success', sn: 'AntiGAGAL99/15500000000000000001' },
  ],
  [
    'send',
    'R#700001 S10.081200000001 GAGAL. Nomor tujuan salah. Saldo 500.000 @10:15',
    { outcome: 'failed', reason: 'wrong_destination' },
  ],
  [
    'send',
    'R#700001 S10.081200000001 GAGAL. Stok sedang kosong/ditutup. Saldo 500.000',
    { outcome: 'failed', reason: 'out_of_stock' },
  ],
  [
    'send',
    'R#700001 S10.081200000001 GAGAL. Saldo tidak cukup.081200000001 Hrg 10.250, Saldo 900 Limit 0',
    {
      outcome: 'failed',
      reason: 'unavailable',
      alert: 'supplier_balance_empty',
    },
  ],
  [
    'send',
    'R#700001 S10.081200000001 GAGAL. . Saldo 500.000 @10.15 ~ Sukses selalu bersama kami',
    { outcome: 'failed' },
  ],
  [
    'check',
    'R#700001 S10.081200000001 sdh pernah jam 10:15, status Sukses. SN/Ref: 04100000000111222333. Saldo 489.750',
    { outcome: 'success', sn: '04100000000111222333' },
  ],
  [
    'send',
    'R#700001 S10.081200000001 sdh pernah jam 10:15, status Sukses. SN/Ref: 04100000000111222333. Saldo 489.750',
    { outcome: 'pending', alert: 'reference_reused' },
  ],
  [
    'send',
    'R#700001 S10.081200000001 sdh pernah jam 10:15, status Menunggu Jawaban',
    { outcome: 'pending' },
  ],
  [
    'check',
    'R#0 S10.081200000001 GAGAL. Pin Salah',
    { outcome: 'pending', alert: 'supplier_refused' },
  ],
  [
    'check',
    'TIDAK ADA transaksi Tujuan 081200000001 pada tgl 06/01/2027. Tidak ada data.',
    { outcome: 'pending' },
  ],
  ['send', '<html><h1>502 Bad Gateway</h1></html>', { outcome: 'pending' }],
  ['send', '', { outcome: 'pending' }],
  [
    'check',
    'R#700001 S10.081200000001 sdh pernah jam 10:15, status Menunggu Jawaban',
    { outcome: 'pending' },
  ],
  [
    'check',
    'R#700001 S10.081200000001 GAGAL. Saldo tidak cukup. Saldo 900',
    { outcome: 'pending', alert: 'supplier_balance_empty' },
  ],
  [
    'check',
    'R#700001 S10.081200000001 GAGAL. Transaksi tidak ditemukan',
    { outcome: 'pending' },
  ],
  [
    'send',
    'R#0 S10.081200000001 GAGAL. Pin Salah',
    { outcome: 'failed', reason: 'unavailable' },
  ],
  [
    'send',
    'R#700001 S10.081200000001 belum berhasil. Saldo 500.000',
    { outcome: 'pending' },
  ],
  [
    'send',
    'R#700001 S10.081200000001 berhasil diterima, sedang diproses',
    { outcome: 'pending' },
  ],
  [
    'send',
    'R#700001 S10.081200000001 akan diproses, jika gagal saldo dikembalikan',
    { outcome: 'pending' },
  ],
  [
    'send',
    'R#700001 S10.081200000001 diterima. Saldo 500.000 ~ Sukses selalu',
    { outcome: 'pending' },
  ],
  [
    'send',
    'R#700002 S10.081200000001 SUKSES. SN: 1234',
    { outcome: 'pending' },
  ],
  ['send', '{"success":false}', { outcome: 'pending' }],
  [
    'send',
    'R#700001 S10.081200000001 SUKSES. SN: SAL 2/R1/900. Saldo 489.750',
    { outcome: 'success', sn: 'SAL 2/R1/900' },
  ],
  [
    'send',
    'R#700001 S10.081200000001 sukses SN:12345 SISA SALDO: Rp 489.750',
    { outcome: 'success', sn: '12345' },
  ],
  [
    'send',
    'R#700001 S10.081200000001 SUKSES. SN: 12345. Hrg: 10.250. Saldo 489.750',
    { outcome: 'success', sn: '12345' },
  ],
  [
    'send',
    'R#700001 S10.081200000001 Harga=10.250 SUKSES SN:12345 Harga=10.250',
    { outcome: 'success', sn: '12345' },
  ],
  ['callback', 'status=20&message=GAGAL', { outcome: 'pending' }],
  ['callback', 'status=40&message=SUKSES.+SN%3A+123', { outcome: 'pending' }],
  ['callback', 'status=46&message=GAGAL', { outcome: 'pending' }],
  ['callback', 'status=2&message=SUKSES', { outcome: 'pending' }],
  [
    'callback',
    'status=45&message=',
    { outcome: 'failed', reason: 'out_of_stock' },
  ],
  [
    'callback',
    'status=20&message=SN%3A+123',
    { outcome: 'success', sn: '123' },
  ],
  ['callback', 'statuscode=1&message=', { outcome: 'pending' }],
  ['callback', 'statuscode=2&message=SUKSES', { outcome: 'pending' }],
  ['callback', 'statuscode=1&message=SUKSES', { outcome: 'success' }],
])('on a %s, %j means %j', (source, reply, meaning) => {
  expect(readReply(reply, source, REFERENCE)).toMatchObject(meaning);
});

test('words inside the SN or an advert never change the outcome', () => {
  const words = fc
    .array(
      fc.constantFrom(
        'GAGAL',
        'SUKSES',
        'SITI',
        'Pin Salah',
        '12.34',
        'A/B',
        'pending',
        'sdh pernah'
      ),
      { minLength: 1, maxLength: 4 }
    )
    .map((list) => list.join(' '));
  fc.assert(
    fc.property(
      words,
      words,
      fc.constantFrom('SN/Ref: ', 'SN: ', 'SN : '),
      fc.constantFrom('Saldo', 'Sal', 'Stok', 'SISA SALDO'),
      (sn, advert, label, balance) => {
        const trailer = `. ${balance} 489.750 ~ ${advert}`;
        const read = (state) =>
          readReply(
            `R#${REFERENCE} S10.0812 ${state}${trailer}`,
            'send',
            REFERENCE
          );
        expect(read(`SUKSES. ${label}${sn}`)).toMatchObject({
          outcome: 'success',
          sn,
        });
        expect(read('GAGAL').outcome).toBe('failed');
        expect(read('diterima').outcome).toBe('pending');
      }
    ),
    { seed: 1, numRuns: 300 }
  );
});

test('text that is not understood stays pending, and can be stored', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (noise) => {
      const { outcome, text } = readReply(
        `\0${noise}\ud800`,
        'send',
        REFERENCE
      );
      expect(outcome).toBe('pending');
      expect(text.isWellFormed() && !text.includes('\0')).toBe(true);
    }),
    { seed: 1 }
  );
});

test('an order is signed as the protocol describes', () => {
  const credentials = { memberId: 'YUSUF', pin: '1144', password: 'abcd' };
  const order = { product: 'X10', dest: '08123456789', refID: '2140669' };
  expect(signOrder(credentials, order)).toBe('Cp9NLVuKWBt5Sey_uMlYsvnKvJI');
});

test.each([
  ['Yth. TOKO 12. Saldo 1.250.000, dalam proses 0', 1_250_000],
  ['Sisa saldo: Rp 900.', 900],
  ['Pin Salah', null],
])('the balance in %j is %j', (reply, balance) => {
  expect(readBalance(reply)).toBe(balance);
});
