import { expect, test } from 'vitest';
import { judged, SETTINGS } from '../testing/hear';
import { irs } from './dialect';

const dialect = irs(SETTINGS);
const subject = {
  reference: 710200,
  productCode: 'S10',
  destination: '081200000001',
};
const OURS = { produk: 'S10', tujuan: '081200000001', reffid: '710200' };

test.each([
  [{ success: true, msg: 'Sukses' }, 'pending'],
  [{ success: true, status: '68', msg: 'BERHASIL' }, 'pending'],
  [{ success: true, rc: '0027', msg: 'Request berhasil' }, 'pending'],
  [{ success: true, rc: '00', msg: 'OK' }, 'unknown'],
  [{ success: true, rc: '1', status: 2 }, 'unknown'],
  [{ success: false, rc: '1' }, 'unknown'],
  [{ success: false, rc: '0099', msg: 'GAGAL' }, 'unknown'],
  [{ success: false, rc: '2', msg: 'IDTRX sudah ada' }, 'unknown'],
  [{ success: false, rc: '2', msg: 'counter sudah digunakan' }, 'unknown'],
  [
    { success: true, rc: '1', msg: 'REFF#710199 S10.081200000001 BERHASIL' },
    'unknown',
  ],
  [{ success: true, rc: '0001', sn: '0412.33' }, 'success'],
  [
    { success: true, msg: 'S10.081200000001 BERHASIL, SN:0412345678' },
    'success',
  ],
])('the reply %j leaves an order %s', (fields, verdict) => {
  const report = dialect.readReply(JSON.stringify({ ...OURS, ...fields }), {
    kind: 'send',
    subject,
  });
  expect(judged('send', report).verdict).toBe(verdict);
});

test.each([
  ['Nomor tujuan salah', 'wrong_destination'],
  ['stok kosong', 'out_of_stock'],
])('a failed callback whose sn is "%s" has that cause', (sn, reason) => {
  const query = String(
    new URLSearchParams({ clientid: '710200', statuscode: '2', sn })
  );
  expect(dialect.openCallback({ query, body: '' }).read(subject)).toMatchObject(
    { verdict: 'failed', reason }
  );
});
