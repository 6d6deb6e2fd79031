import { sortSerials } from '@topup/contract';
import { readSerialList } from './serialList';

const TWELVE = { kind: 'serial', pattern: '^\\d{12}$' };
const ANY = { kind: 'serial', pattern: '^\\d{10,20}$' };
const A = '500000000001';
const B = '500000000002';
const C = '500000000003';
const PHONE = '081234567890';

const GIVES = [
  [
    [A],
    [
      '5000 0000 0001 3 GB',
      '5000 0000 0001 1.5gb 30 hari',
      '5000-0000-0001 500MB/7hr',
      '5000 0000 0001 10.000',
      '5000 0000 0001 25rb',
      '5000 - 0000 - 0001',
      '500,000,000,001',
      `${A} - 1,5GB`,
      `${A},5GB`,
      `${A} - Rp 10.000,-`,
      `${A} @9.500 x1`,
      `${A} - Budi`,
      `1-${A}`,
      `3 GB ${A}`,
      `TSEL10 4G ${A}`,
      `Tsel:${A}...`,
      `="${A}"`,
      `${A} hari ini ya kak 🙏`,
      `${A}\ntolong aktifkan, hub ${PHONE}`,
      `${A}\nWA: +62 812-3456-7890`,
      `${A} hp 0812 3456 7890`,
      `${A}\nditunggu sampai sore, jangan lupa`,
      `Pesanan dari Budi\n${A}`,
      `2027-01-06 10:15\n${A}`,
      `06.01.2027 10.15\n${A}`,
      `Rabu, 6 Januari 2027\n${A}`,
    ],
  ],
  [
    [A, B],
    [
      `1-${A}\n2-${B}`,
      `9 - ${A}\n10 - ${B}`,
      `1 ${A}\n2 ${B}`,
      '1 5000 0000 0001\n2 5000 0000 0002',
      '1.5000 0000 0001\n2.5000 0000 0002',
      '01. 5000-0000-0001\n02. 5000-0000-0002',
      `(1) ${A}\n(2) ${B}`,
      `#1 ${A}\n#2 ${B}`,
      `1️⃣ ${A}\n2️⃣ ${B}`,
      `✅ ${A}\n👉 ${B}`,
      `> ${A}\n> ${B}`,
      `Voucher 1: ${A}\nVoucher 2: ${B}`,
      `SN1: ${A} SN2: ${B}`,
      `1 Tsel ${A}\n2 Tsel ${B}`,
      `${A} & ${B}`,
      `${A}/${B}`,
      `${A} sama ${B} ya`,
      `${A} 3GB, ${B} 3GB`,
      `${A}\n-----\n${B}`,
      `Tolong aktifkan 2 voucher:\n- ${A}\n- ${B}\nTotal 2 pcs`,
      `Aktif (2):\n${A}\n${B}`,
      `[10.15, 6/1/2027] +62 812-3456-7890: ${A}\n[10.16, 6/1/2027] Bu Sri: ${B}`,
      `06/01/27 10.15 - Konter 2: ${A}\n1/6/27, 10:16\u202fAM - Sri: ${B}`,
      `No\tTanggal\tSN\tPaket\tHarga\n1\t06/01/2027\t${A}\t3 GB\tRp9.350\n2\t06/01/2027\t${B}\t3 GB\tRp9.350`,
      `"No";"Serial";"Paket"\r\n"1";"${A}";"1,5 GB"\r\n"2";"${B}";"1,5 GB"`,
      `1 | ${A} | Tsel\n2 | ${B} | Tsel`,
    ],
  ],
  [
    [A, B, C],
    [
      `Tsel ${A} - ${C}`,
      `dari ${A} sampai dengan ${C}`,
      `mulai SN ${A} hingga SN ${C} ya`,
      `${A} sampai nomor ${C}`,
      `${A} - ${C} (3 pcs)`,
      `3 lembar 1,5GB ${A}-${C}`,
      `${A}s/d${C}`,
      `${A} S.D. ${C} (3)`,
      `${A} ~ ${C}`,
      `${A}...${C}`,
      `${A}\ts/d\t${C}`,
      '5000 0000 0001-5000 0000 0003',
      '5000 0000 0001 - 5000 0000 0003 3GB',
      `SN awal: ${A}\nSN akhir: ${C}`,
      `SN awal:\n${A}\nSN akhir:\n${C}`,
      `Awal ${A}, akhir ${C}`,
      `${A}\ns/d\n${C}`,
      `${A} sampai\n${C}\nJumlah: 3`,
      `${A}\nsampe ${C}`,
      `1. ${A}-${B}\n2. ${C}`,
      `${A}-${B}, ${C}`,
      `2 pcs\n${A}\n${B}\n1 pcs\n${C}`,
    ],
  ],
].flatMap(([serials, lists]) => lists.map((pasted) => [pasted, serials]));

/** By fault, each with the line that is named. */
const ASKS = Object.entries({
  unclearRange: [
    [1, `${A} - ${B} - ${C}`],
    [1, `${A} -> ${C}`],
    [1, `${A} ampe ${C}`],
    [1, `${A} 3GB - ${C} 3GB`],
    [1, `${A}\t-\t${C}`],
    [1, `${A}\t${C}\t3`],
    [1, `${A} s/d`],
    [1, `${A} dst`],
    [1, `mulai ${A}`],
    [1, `SN akhir ${C}\nSN awal ${A}`],
    [1, `7 - ${A}`],
    [1, `${A} -\n${C}`],
    [2, `${A}\n-\n${C}`],
    [2, `${A}\n...\n${C}`],
    [2, `${A}\n- ${C}`],
    [1, `SN awal\tSN akhir\n${A}\t${C}`],
    [1, `Mulai dari:\n${A}`],
  ],
  countDiffers: [
    [1, `${A} (10 pcs)`],
    [1, `${A} x5`],
    [1, `${A} - ${C} 5 biji`],
    [1, `10 lembar\n${A}\n${C}`],
    [3, `${A}\n${B}\ntotal 3`],
  ],
  leavesSomeOut: [
    [1, `${A} - ${C}, kecuali ${B}`],
    [2, `${A} - ${C}\nYang rusak:\n${B}`],
    [2, `${A}\n${B} gak jadi`],
    [3, `${A}\n${B}\nyang kedua batal`],
    [2, `${A}\n~${B}~\n${C}`],
  ],
  otherNumber: [
    [2, `${A}\n${PHONE}`],
    [3, `${A}\n\nkalau sudah kabari 0812-3456-7890`],
    [1, `Budi\t${PHONE}\t${A}`],
    [1, `punya Budi ${PHONE}`],
    [2, `${A}\nsudah tf ke rek 123456789012`],
    [3, `${A}\nBRI:\n123456789012`],
    [1, `Pesanan 202701060001\n${A}\n${B}`],
  ],
  lengthsDiffer: [
    [2, `${A}\n${B} s/d 10`],
    [1, '5000 0000 0001 - 0003'],
  ],
  reversed: [[2, `Tsel\r\n${C} - ${A}`]],
}).flatMap(([fault, lists]) =>
  lists.map(([number, pasted]) => [pasted, fault, number])
);

const read = (pasted, rule) => {
  const entry = readSerialList(pasted, rule);
  return 'fault' in entry ? entry : sortSerials(entry.serials, rule);
};

describe.each([
  ['twelve digits', TWELVE],
  ['any length', ANY],
])('with serials of %s', (_name, rule) => {
  test.each(GIVES)('%j is read', (pasted, valid) => {
    expect(read(pasted, rule)).toEqual({ valid, problems: [] });
  });

  test.each(ASKS)(
    '%j is refused as %s, at line %i',
    (pasted, fault, number) => {
      const text = pasted.split(/\r?\n/)[number - 1];
      expect(read(pasted, rule)).toEqual({ fault, line: { number, text } });
    }
  );
});

test.each([
  '7 5000 0000 0001',
  '5000 0000 0001 3',
  '5000 0000 0001 1500 MB',
  '5000-0000-0001-1000 menit',
  '5000 0000 0001-03',
  '5000 0000 0001-0003',
  '5000 0000 0001 93500',
  '5 00000000001',
  `${A}.00`,
  `${A} 2`,
])('%j could be a longer serial, so it is asked about', (pasted) => {
  expect(read(pasted, ANY).fault).toBe('unclearDigits');
});

test.each([
  [`${PHONE}\n081234567891`, [PHONE, '081234567891']],
  [`${A}\nSN ${PHONE}`, [A, PHONE]],
  ['1234567890\n12345678901234567890', ['1234567890', '12345678901234567890']],
  ['1234 5678 9012 3456 7890', ['12345678901234567890']],
  ['500 000 000 001\n501 000 000 001', [A, '501000000001']],
])('%j holds only serials', (pasted, valid) => {
  expect(read(pasted, ANY)).toEqual({ valid, problems: [] });
});

test.each([
  [`${A}, 002, 003`, [A], ['002', '003']],
  [`${A}\n5000 0000 0002 OOO2`, [A], ['500000000002OOO2']],
  [`${A}\n5E+11`, [A], ['5E+11']],
])('in %j, what is no serial is named', (pasted, valid, named) => {
  const problems = named.map((destination) => ({
    destination,
    fault: 'malformed',
  }));
  expect(read(pasted, ANY)).toEqual({ valid, problems });
});
