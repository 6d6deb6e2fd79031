import { defineStrings } from './defineStrings';

export const printingStrings = defineStrings({
  en: {
    print: 'Print',
    notPrinted: 'Nothing was printed',
    noPrintingApp:
      'No printing app answered. Install RawBT, choose your printer in it, then print again.',
    getRawBt: 'Get RawBT on Google Play',
    useOtherApp: 'Send to another app',
    printer: 'Printer',
    paperWidth: 'Paper width',
    paper: (mm: number) => `${mm} mm paper`,
    paperHint:
      'Most portable printers take 58 mm. This phone keeps the choice.',
    testPrint: 'Test print',
    rulerHelp:
      'The bar should fill one line. If it breaks or falls short, choose the other paper.',
    sampleSn: 'Sample of a large SN',
  },
  id: {
    print: 'Cetak',
    notPrinted: 'Belum tercetak',
    noPrintingApp:
      'Tidak ada aplikasi cetak yang menjawab. Pasang RawBT, pilih printer Anda di sana, lalu cetak lagi.',
    getRawBt: 'Pasang dari Google Play',
    useOtherApp: 'Kirim ke aplikasi lain',
    printer: 'Printer',
    paperWidth: 'Lebar kertas',
    paper: (mm) => `Kertas ${mm} mm`,
    paperHint:
      'Printer portabel umumnya 58 mm. Pilihan tersimpan di ponsel ini.',
    testPrint: 'Tes cetak',
    rulerHelp:
      'Garis di atas harus pas satu baris. Jika terpotong atau kurang, pilih kertas yang lain.',
    sampleSn: 'Contoh SN besar',
  },
});
