/** Whole words, in either language. A digit may touch them, as in "SN5000…". */
const words = (spellings: string, flags = 'i') =>
  new RegExp(`(?<![a-z])(?:${spellings})(?![a-z])`, flags);

/** Each spelling on the left is rewritten as the word on its right. */
export const PLAIN_WORDS: [RegExp, string][] = [
  [words('sn|s/n|seri|serial', 'gi'), ' sn '],
  [words('no|nomor|nomer|number', 'gi'), ' '],
  [words('awal|dari|mulai|from|first|start', 'gi'), ' from '],
  [
    words(
      '(?:s[/.-]?d|sampai|sampe|smp|hingga|(?:ter)?akhir|to|until|thru|through|last|end)(?: dengan| dgn| dg| ke)?',
      'gi'
    ),
    ' to ',
  ],
  [words('dan|sama|serta|and', 'gi'), ' ; '],
];

/** A number after one of these is probably something else. */
export const OTHER_NUMBER = words(
  'rek|rekening|norek|bca|bri|bni|bsi|mandiri|dana|ovo|gopay|va|nik|ktp|idpel|token|pin|ref|resi|invoice|inv|nota|hp|wa|telp|hub'
);

/** These take serials out of a list, as does a chat's ~strike-through~. */
export const EXCEPTION = words(
  'kecuali|selain|tanpa|bukan|jangan(?! lupa| lama)|batal|rusak|salah|ralat|ganti|diganti|skip|except|cancel|(?:tidak|ti?dk|ga|gak|nggak) (?:jadi|usah)|(?:sudah|udah|sdh) (?:aktif|dipakai|terpakai)|(?<![\\d~] ?)~\\d[\\d .-]{0,30}~'
);

/** These take figures as long as a serial's group, as in "1500 MB". */
export const LEADING_UNIT = /^ ?(?:mb|kb|menit|mnt|min|sms|rupiah|idr)\b/i;

export const AND_SO_ON = words('dst|seterusnya|berurutan|berikutnya|etc');

/** A small number that stands by itself, and is no group of a longer one. */
const small = (rest: string) =>
  new RegExp(
    `(?<![a-z\\d]|\\d[./]|\\b\\d{1,6}-)(?:${rest})(?![a-z\\d]|[./-]\\d)`,
    'gi'
  );

const DAY = '(?:0?[1-9]|[12]\\d|3[01])';
const TIME = '[0-2]?\\d[.:][0-5]\\d(?:[.:][0-5]\\d)?';
const DATE = `(?:${DAY}[/.-]${DAY}[/.-](?:20)?\\d\\d|20\\d\\d-\\d\\d-\\d\\d|${DAY} (?:jan|feb|mar|apr|mei|may|jun|jul|agu|aug|sep|okt|oct|nov|des|dec)[a-z]*(?: 20\\d\\d)?)`;

/** "[6/1 10.15] Name:" when copied, and "06/01/27 10.15 - Name:" when exported. */
export const CHAT_HEADER = new RegExp(
  `^(?:\\[[^\\]]{0,14}${TIME}[^\\]]{0,14}\\]|${DATE},? ${TIME}(?: [ap]m)? -)[^:]{1,40}:`,
  'i'
);

/** Figures that say what they are: a contact, a date, a price, or what a package holds. */
export const ASIDES = [
  /(?:\b(?:hub(?:ungi)?|wa|hp|te?lp(?:on)?|telepon|cp|call)\b[ .:]{0,3}(?:0|\+?62)|\+62)[ -]?8\d\d(?:[ -]?\d{3,5}){2}(?!\d)/gi,
  small(`${DATE}(?:,? ${TIME})?`),
  small('[0-2]?\\d:[0-5]\\d(?::[0-5]\\d)?'),
  /(?:\brp\.?|@) ?(?:\d{1,3}(?:[.,]\d{3}){1,2}|\d{3,7})(?:,-|,00)?(?![a-z\d])/gi,
  small('[1-9]\\d{0,2}\\.\\d\\d0'),
  small(
    '[1-9]\\d{0,2}(?:[.,]\\d{1,2})? ?(?:gb|mb|giga|g|hari(?! ini)|hr|h|days?|bulan|bln|menit|mnt|rb|ribu|k)(?:/\\d{1,3} ?(?:hari|hr|h))?'
  ),
];

/** How many serials the writer meant: "3 pcs", "x3" or "(3)". */
export const COUNT = small(
  '[1-9]\\d{0,2} ?(?:pcs?|biji|bj|buah|bh|lembar|lbr|keping|vouchers?|vcr|x)|(?:x|qty|total|jumlah|jml|sebanyak)[ :=]{0,3}\\d{1,3}(?: ?(?:pcs?|biji|buah|lembar|vouchers?))?|\\(\\d{1,3}\\)'
);
