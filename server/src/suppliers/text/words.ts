import { anyOf } from './anyOf';
import type { CodeMeaning, Reason } from './codes';

const NOT = '(?:tidak|tdk|tak)';
const NOT_YET = '(?:belum|blm)';
const ALREADY = '(?:sudah|sdh|telah)';
const ORDER = '(?:transaksi|trx|transaction|order)';
const DONE = '(?:sukses|skses|berhasil|success(?:ful)?)';
const FAILED = '(?:gagal|failed)';
const ENDED = `(?:${DONE}|${FAILED})`;
const PLEASE = '(?:silah?kan|mohon|mhn|harap)';
const CHECK = `(?:cek|check|pengecekan) (?:status|${ORDER})`;
const LOGIN =
  '(?:pin|pass(?:word)?|sign(?:ature)?|ip(?: address)?|member ?(?:id)?|kode reseller|username|api ?key)';

export const SUCCESS_WORDS = anyOf(DONE);

export const FAILURE_WORDS = anyOf(
  FAILED,
  `${NOT} (?:dapat |bisa )?diproses`,
  '(?<=\\b(?:status|sts)[ :=]+)(?:tujuan salah|nomor blacklist|stok kosong|produk gangguan|dibatalkan|tujuan di ?luar wilayah|nomor tidak aktif|cut ?off)'
);

/** Holds a status word, yet tells nothing of the order. */
export const IDLE_PHRASES = anyOf(
  'sukses selalu',
  '(?:salam|semoga) sukses',
  `(?:jika|jk|bila|apabila|kalau|if)(?: \\w+)? ${ENDED}`
);

/** A status word that is about the request, or is denied. */
export const DOUBTFUL_PHRASES = anyOf(
  `(?:${CHECK}|pengecekan|cek|check|request|permintaan|koneksi|connection|query|login|sistem|server|database)(?: (?:anda|status|${ORDER}|ke \\w+))* ${ENDED}`,
  `${ENDED} (?:to \\w+|cek|check|koneksi|terhubung|dicek|ditemukan|me(?:ngecek|lakukan|ngambil|muat|mbaca|ndapat\\w*|meriksa|nghubungi))`,
  `${DONE} (?:di ?refund|dibatalkan|dikembalikan)`,
  `(?:(?:ke)?mungkin(?:an)?|diduga|dianggap|sebelumnya) ${ENDED}`,
  `${ENDED}(?= ?\\?)`,
  'internal server error',
  `${PLEASE} (?:di ?)?cek (?:ulang )?status\\w*`,
  'suspect'
);

/** True of a failure, but no proof of one. */
export const NO_SUCCESS = anyOf(`(?:${NOT}|not) ${DONE}`);

export const PENDING_PHRASES = anyOf(
  `${DONE} (?:diterima|masuk|dikirim|diproses|dibuat|disimpan|diteruskan|received)`,
  'gagal kirim',
  `${NOT_YET} ${ENDED}`,
  `(?:${NOT}|not) ${FAILED}`,
  `${DONE}\\W+${PLEASE} (?:di)?tunggu`,
  'tunggu (?:laporan|report|hasil\\w*|konfirmasi|jawaban|balasan|notifikasi)',
  `(?<!(?:${PLEASE}|bisa|dapat) )dicoba (?:ulang|kembali|lagi|(?:di |lewat )?jalur)`,
  'waiting',
  '(?:akan|sedang|sdg|dalam|dlm|masih|segera|under) (?:di ?)?(?:proses|ulang)',
  '(?:status|sts)[ :=]+proses',
  'menunggu',
  'pending',
  'antri(?:an)?',
  'in ?progress',
  'processing',
  'validasi provider',
  'dialihkan',
  `(?<!${NOT} )diterima`
);

export const PARTLY_DELIVERED = anyOf(
  `${DONE} sebagian`,
  `sebagian ${DONE}`,
  'partial(?:ly)?'
);

/** A message that opens like this reports on that request, unless it labels a status or gives an SN. */
export const ABOUT_ANOTHER_REQUEST = anyOf(
  CHECK,
  'cek harga',
  'komplain',
  'pembatalan',
  'refund',
  'reversal'
);

/** These can fail as the order, but succeed as something else unless they give an SN. */
export const MAYBE_ANOTHER_REQUEST = anyOf(
  'inq(?:uiry)?',
  'transfer (?:saldo|deposit)'
);

export const LABELLED_STATUS = anyOf('status', 'sts');

export const DEPOSIT_NOTICE =
  /^\W*(?:tiket|deposit|mutasi|penambahan saldo)\b/i;

export const DUPLICATE_NOTICE = anyOf(
  `${ALREADY} (?:pernah|terjadi)(?! (?:di|ter)bayar| di(?:pakai|gunakan|aktifkan|aktivasi))`,
  `tunggu ${ORDER} (?:sblm|sebelum)nya`,
  `${ORDER} (?:dobel|double|ganda|duplikat)`,
  `(?:dobel|double|duplikat|duplicate) (?:${ORDER}|ref ?id)`,
  `(?:ref ?id|id ?trx|counter) (?:${ALREADY} (?:ada|dipakai|digunakan)|dobel|double|ganda|duplikat|duplicated?)`,
  `${ORDER} (?:yang |yg )?sama`,
  `(?<!(?:${NOT}|${NOT_YET}) )pernah (?:dilakukan|diisi|diproses)`,
  `${ALREADY} (?:dilakukan|diisi|diproses|${DONE}) (?:sblm|sebelum)nya`,
  'already (?:processed|submitted|exists?)'
);

export const NOT_FOUND = anyOf(
  `(?:${NOT}|${NOT_YET}) ada (?:${ORDER}|data)`,
  `(?:${ORDER}|data|ref ?id)(?: \\S*\\d\\S*)* (?:${NOT}|${NOT_YET}) (?:ada|ditemukan)`,
  `(?:${ORDER}|data|ref ?id|record) not found`
);

export const MAINTENANCE = anyOf(
  'maintenance',
  'pemeliharaan',
  'dalam perbaikan'
);

export const REFUSALS: [CodeMeaning['refusal'], RegExp][] = [
  [
    'deposit_empty',
    anyOf(
      `(?:saldo|stok|deposit)(?: anda)? (?:${NOT} (?:cukup|mencukupi)|kurang)`,
      '(?:saldo|deposit)(?: anda)? habis',
      'insufficient (?:balance|deposit|funds?)'
    ),
  ],
  [
    'login_refused',
    anyOf(
      `${LOGIN}(?: anda| [\\d.]+| ?(?:atau|/) ?\\w+)? (?:salah|invalid|not valid|di ?blokir|${NOT} (?:valid|sesuai|cocok|terdaftar|dikenal|aktif|diizinkan))`,
      `(?:invalid|wrong) ${LOGIN}`,
      'bukan (?:reseller|member)',
      'akses ditolak',
      'unauthori[sz]ed'
    ),
  ],
  [
    'other',
    anyOf(
      `(?:format|parameter|(?:kode )?produk)(?: \\w+)? (?:salah|${NOT} (?:valid|lengkap|dikenal|ditemukan))`,
      'terlalu (?:banyak|sering|cepat)',
      'too many',
      '(?:sistem|server)(?: sedang)? sibuk'
    ),
  ],
];

export const REASONS: [Reason, RegExp][] = [
  [
    'bill_already_paid',
    anyOf(`${ALREADY} (?:pernah )?(?:lunas|(?:di|ter)bayar\\w*)`),
  ],
  [
    'no_bill',
    anyOf(
      `(?:${NOT}|${NOT_YET}) ada tagihan`,
      `tagihan\\b.{0,20}\\b(?:${NOT}|${NOT_YET}) (?:ada|tersedia|terbit)`
    ),
  ],
  ['out_of_stock', anyOf('sto(?:k|ck)\\b.{0,20}\\b(?:kosong|habis)')],
  ['product_closed', anyOf('cut[ -]?off')],
  ['out_of_area', anyOf('(?:di)?luar (?:wilayah|area)')],
  [
    'wrong_destination',
    anyOf(
      `(?:nomor|no|tujuan|id ?pel\\w*|user ?id)\\b.{0,25}\\b(?:salah|blacklist|${NOT} (?:valid|aktif|terdaftar|dikenal|ditemukan))`,
      'periksa (?:lagi |kembali )?(?:nomor|no) tujuan'
    ),
  ],
  ['timeout', anyOf('time ?out')],
  ['unavailable', anyOf('gangguan')],
];

export function firstMatching<Key>(table: [Key, RegExp][], text: string) {
  return table.find(([, pattern]) => pattern.test(text))?.[0];
}

/** Words that may stand before a status word without making it a name. */
export const LEADS_A_STATUS = new RegExp(
  `(?:^|[^A-Z\\s]|\\b(?:status|sts|${ORDER}|${ALREADY}|anda|dinyatakan|pengisian|pembelian|pembayaran|top ?up|wib))\\s*$`,
  'i'
);

/** And those that may stand after a word of success. */
export const FOLLOWS_A_SUCCESS =
  /^\s*(?:$|[^A-Z\s]|\w*\d|[RT]#|(?:dengan|dgn|pada|pd|tgl|jam|harga|hrg|ref|ke|dilakukan|dibayar|diisi|diaktifkan)\b)/i;
