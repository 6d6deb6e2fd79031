import { definePageStrings } from './definePageStrings';

export const ALERT_STRINGS = definePageStrings({
  en: {
    title: 'Alerts',
    none: 'No alert is open.',
    raised: 'Raised',
    order: 'Order',
    detail: 'Detail',
    laterReport: 'The later report',
    failed: 'It failed',
    succeeded: 'It succeeded',
    succeededWithSn: 'It succeeded, with the SN',
    accept: 'Accept the report',
    reject: 'Reject the report',
    close: 'Close alert',
  },
  id: {
    title: 'Peringatan',
    none: 'Tidak ada peringatan terbuka.',
    raised: 'Muncul',
    order: 'Pesanan',
    detail: 'Rincian',
    laterReport: 'Laporan susulan',
    failed: 'Gagal',
    succeeded: 'Sukses',
    succeededWithSn: 'Sukses, dengan SN',
    accept: 'Terima laporan',
    reject: 'Tolak laporan',
    close: 'Tutup peringatan',
  },
});
