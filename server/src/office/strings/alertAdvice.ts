import type { AlertKind } from '../../db/tables';
import { defineStrings } from './defineStrings';

export const ALERT_ADVICE = defineStrings<
  Record<AlertKind, [heading: string, advice: string]>
>({
  en: {
    contradiction: [
      'The supplier contradicted a settled order',
      'No money has moved. Ask the supplier which report is true. Accepting the later one corrects the order and the user’s balance together; once rejected, it is not raised again.',
    ],
    duplicate_notice: [
      'The supplier took this order for a repeat',
      'Its answer may be about an earlier order, so no check will settle this one. Ask the supplier whether it was delivered.',
    ],
    partly_delivered: [
      'Only part of an order was delivered',
      'Ask the supplier to complete or cancel it, and settle the order once it is flagged.',
    ],
    abandoned_delivered: [
      'A supplier delivered an order that it had failed',
      'The order had moved on to another supplier, so the customer may have got it twice. The user pays once, and the books count this cost as yours. Ask the supplier to take it back.',
    ],
    question_would_buy: [
      'An inquiry or look-up code is a product that buys',
      'It was not sent. Correct the biller’s inquiry code, or the look-up on the supplier’s page.',
    ],
    feed_unreadable: [
      'A price feed can’t be read',
      'Costs and stock are not being updated. Suppliers has the cause.',
    ],
    sn_repeated: [
      'Two orders got one SN',
      'One of them may not have been delivered. Ask the supplier, then reverse it or replace its SN.',
    ],
    cost_above_price: [
      'A product cost more than its price',
      'That supplier’s offer is paused. Correct its cost or the price, then resume it under Offers.',
    ],
    feed_held: [
      'A price feed is held',
      'It looks wrong, so nothing was changed. Review it under Price list.',
    ],
    bill_amount_differs: [
      'A bill cost other than its quote',
      'The user paid the quote. Compare the SN with the order’s cost.',
    ],
    bill_unreadable: [
      'A biller’s total could not be told',
      'Its bills are refused. If they give only RP, ask the supplier whether that holds the admin fee, and say so on the product’s page.',
    ],
    debt_written_off: [
      'A deleted account owed money',
      'It is booked as your loss.',
    ],
    supplier_balance_empty: [
      'The balance at the supplier ran out',
      'Orders are refunded or refused until it is topped up, and then resume by themselves.',
    ],
    supplier_refused: [
      'The supplier refused our credentials',
      'Check the member ID, PIN and password, and that this server’s address is allowed.',
    ],
    source_quiet: [
      'A source of payments has fallen quiet',
      'Check the phone, the listener or the bank’s connection under Payment sources, and load a statement meanwhile. If nobody has paid, nothing is wrong. This closes when the source is heard again.',
    ],
    notice_unread: [
      'A notification could not be read',
      'Its app’s wording is not known, or the phone did not send it as JSON. Check the account, and load its statement or record the payment by hand.',
    ],
    statement_cut: [
      'The bank gave only part of a day’s statement',
      'Export that day from the bank, and load it under Statements.',
    ],
    payment_refunded: [
      'The bank refunded a QRIS payment',
      'Find the deposit under Deposits. If its payment was credited, take the credit back and dismiss it.',
    ],
    payment_unreadable: [
      'A payment notice could not be read',
      'Find the payment on the statement, and record it by hand under Payments.',
    ],
  },
  id: {
    contradiction: [
      'Supplier membantah pesanan yang sudah selesai',
      'Belum ada uang yang berpindah. Tanyakan ke supplier laporan mana yang benar. Menerima laporan susulan mengoreksi pesanan sekaligus saldo pengguna; jika ditolak, laporan itu tidak muncul lagi.',
    ],
    duplicate_notice: [
      'Supplier menganggap pesanan ini dobel',
      'Jawabannya mungkin tentang pesanan sebelumnya, jadi cek status tidak akan menyelesaikan yang ini. Tanyakan ke supplier apakah sudah terkirim.',
    ],
    partly_delivered: [
      'Pesanan hanya terkirim sebagian',
      'Minta supplier melengkapi atau membatalkannya, lalu selesaikan pesanan setelah ditandai.',
    ],
    abandoned_delivered: [
      'Supplier mengirim pesanan yang sudah ia gagalkan',
      'Pesanan sudah dialihkan ke supplier lain, jadi pelanggan mungkin menerima dua kali. Pengguna membayar sekali, dan modal ini dibukukan sebagai beban Anda. Minta supplier menariknya kembali.',
    ],
    question_would_buy: [
      'Kode cek tagihan atau cek nama ternyata produk yang membeli',
      'Permintaan tidak dikirim. Perbaiki kode cek tagihannya, atau cek nama di halaman supplier.',
    ],
    feed_unreadable: [
      'Umpan harga tidak terbaca',
      'Modal dan stok tidak diperbarui. Penyebabnya ada di halaman Supplier.',
    ],
    sn_repeated: [
      'Dua pesanan mendapat SN yang sama',
      'Salah satunya mungkin tidak terkirim. Tanyakan ke supplier, lalu batalkan atau ganti SN-nya.',
    ],
    cost_above_price: [
      'Modal sebuah produk melebihi harganya',
      'Penawaran supplier itu dijeda. Perbaiki modal atau harganya, lalu lanjutkan di Penawaran.',
    ],
    feed_held: [
      'Umpan harga ditahan',
      'Isinya tampak salah, jadi tidak ada yang diubah. Tinjau di Daftar harga.',
    ],
    bill_amount_differs: [
      'Tagihan berbeda dari hasil pengecekannya',
      'Pengguna membayar sesuai hasil pengecekan. Bandingkan SN dengan modal pesanan.',
    ],
    bill_unreadable: [
      'Total sebuah tagihan tidak dapat dipastikan',
      'Tagihannya ditolak. Jika hanya menyebut RP, tanyakan ke supplier apakah sudah termasuk biaya admin, lalu isi di halaman produk.',
    ],
    debt_written_off: [
      'Akun yang dihapus masih berutang',
      'Dibukukan sebagai kerugian Anda.',
    ],
    supplier_balance_empty: [
      'Saldo di supplier habis',
      'Pesanan dikembalikan atau ditolak sampai saldo diisi, lalu berjalan lagi dengan sendirinya.',
    ],
    supplier_refused: [
      'Supplier menolak kredensial kita',
      'Periksa ID member, PIN dan kata sandi, serta apakah alamat server ini diizinkan.',
    ],
    source_quiet: [
      'Sebuah sumber pembayaran tidak ada kabar',
      'Periksa HP, listener atau sambungan bank di Sumber pembayaran, dan sementara itu muat mutasi. Jika memang tidak ada yang membayar, tidak ada masalah. Ini tertutup sendiri saat sumbernya berkabar lagi.',
    ],
    notice_unread: [
      'Sebuah notifikasi tidak terbaca',
      'Kalimat dari aplikasinya tidak dikenal, atau HP tidak mengirimnya sebagai JSON. Periksa rekening, lalu muat mutasinya atau catat pembayaran secara manual.',
    ],
    statement_cut: [
      'Bank hanya memberi sebagian mutasi satu hari',
      'Ekspor hari itu dari bank, lalu muat di Mutasi bank.',
    ],
    payment_refunded: [
      'Bank mengembalikan pembayaran QRIS',
      'Cari depositnya di Deposit. Jika pembayarannya sudah dikreditkan, tarik kembali kreditnya lalu abaikan.',
    ],
    payment_unreadable: [
      'Pemberitahuan pembayaran tidak terbaca',
      'Cari pembayarannya di mutasi, lalu catat secara manual di Pembayaran.',
    ],
  },
});
