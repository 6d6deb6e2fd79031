import { PIN, randomPhone } from '../sandbox/src/testing/client';
import { expect, test } from './testing/fixtures';

const NARROW = 320;

/** Text that sticks out of the screen, other than in a row that scrolls sideways. */
function cutOffText(page) {
  return page.locator('[dir="auto"]:visible').evaluateAll(
    (texts, width) =>
      texts
        .filter((text) => !text.closest('[role="group"]:not([data-testid])'))
        .filter((text) => {
          const { left, right } = text.getBoundingClientRect();
          return left < 0 || right > width;
        })
        .map((text) => text.textContent),
    NARROW
  );
}

for (const locale of ['en-GB', 'id-ID']) {
  const say = (english, indonesian) =>
    locale === 'id-ID' ? indonesian : english;

  test.describe(`at ${NARROW} dp in ${locale}`, () => {
    test.use({
      locale,
      viewport: { width: NARROW, height: 568 },
      startingBalance: 10_000_000,
    });

    async function inspect(app, landmark) {
      await expect(landmark).toBeVisible();
      expect(await cutOffText(app.page)).toEqual([]);
      await app.expectAccessible();
    }

    /** On Confirm, for the dearest token. */
    async function expectSummaryInView(app) {
      await expect(app.button('0')).toBeInViewport({ ratio: 1 });
      for (const fact of ['14012345678', /CONTOH/, /^Rp8.999.500$/]) {
        await expect(app.text(fact)).toBeInViewport({ ratio: 1 });
      }
    }

    test('signing up fits and is accessible', async ({ app, page }) => {
      await page.goto('/');
      await inspect(app, app.field(say('Mobile number', 'Nomor HP')));
      await app.field(/./).fill(randomPhone());
      await app.tap(say('Send code', 'Kirim kode'));

      const useCode = app.button(say('Use this code', 'Pakai kode ini'));
      await inspect(app, useCode);
      await useCode.click();

      const name = app.field(say('Your name', 'Nama Anda'));
      await inspect(app, name);
      await name.fill('Raden Ayu Siti Nurhaliza Kusumawardhani Contoh');
      for (const pin of await app.field(/PIN/).all()) await pin.fill(PIN);
      await app.tap(say('Continue', 'Lanjut'));
      await inspect(
        app,
        app.text(say('No transactions yet', 'Belum ada transaksi'))
      );
    });

    test('buying a token fits and is accessible, with the summary and the PIN pad in view', async ({
      app,
      context,
      customer,
    }) => {
      await expect(app.balance).toHaveText(say('Rp10,000,000', 'Rp10.000.000'));
      await app.tap(say('Electricity Token', 'Token Listrik'));
      await app.field(/./).fill('14012345678');
      await inspect(app, app.text(/CONTOH/));

      await app.tap(/PLN 1\.000\.000/);
      await inspect(app, app.heading(say('Confirm', 'Konfirmasi')));
      await expectSummaryInView(app);
      await app.enterPin();
      await inspect(app, app.serial);

      await customer.buy({ destination: '081234599901' });
      await app.goHome();
      await inspect(
        app,
        app.text(say('Failed, balance refunded', 'Gagal, saldo dikembalikan'))
      );
      await context.setOffline(true);
      await inspect(app, app.text(/offline/));
    });

    test('news of a failed sale fits and is accessible, and leaves the next summary in view', async ({
      app,
      sandbox,
      customer,
    }) => {
      await sandbox.setSupplier('hold');
      await app.buy(say('Data', 'Paket Data'), '081234567890', /Internet 4 GB/);
      await app.tap(say('Back to Home', 'Ke Beranda'));
      const [sale] = (await customer.call('GET', '/transactions')).items;
      await app.choose(
        say('Electricity Token', 'Token Listrik'),
        '14012345678',
        /PLN 1\.000\.000/
      );

      await sandbox.sendResult(sale.id, 'failed');
      const refunded = app.text(
        say('Order failed and was refunded', 'Pesanan gagal, saldo kembali')
      );
      await inspect(app, refunded);
      await expectSummaryInView(app);

      await app.tap(say('1 order to watch', '1 pesanan perlu dipantau'));
      await inspect(app, app.button(say('OK', 'Oke')));
      await app.tap(say('OK', 'Oke'));
      await app.tap(say('Done', 'Selesai'));
      await expectSummaryInView(app);
      await expect(refunded).toBeHidden();
    });

    test('a product list and a bill fit and are accessible', async ({
      app,
      customer,
    }) => {
      await customer.buy({ destination: '085112345678' });
      await app.tap(say('Data', 'Paket Data'));
      await inspect(app, app.button('085112345678'));
      await app.tap('085112345678');
      await inspect(app, app.heading(say('Last bought', 'Terakhir dibeli')));

      await app.goHome();
      await app.tap(say('Bills', 'Tagihan'));
      await inspect(app, app.button('PLN Pascabayar'));
      await app.tap('PLN Pascabayar');
      await app.field(/ID/).fill('530000199908');
      await app.tap(say('Check bill', 'Cek tagihan'));
      await inspect(app, app.text(say('Penalty', 'Denda')));
    });

    test('a code that could not be asked for says why, in view', async ({
      app,
      page,
    }) => {
      await page.route('**/auth/otp', (route) => route.abort());
      await page.goto('/');
      await app.field(/./).fill(randomPhone());
      await app.tap(say('Send code', 'Kirim kode'));
      await inspect(app, app.button(say('I have a code', /sudah punya kode/)));
      await expect(app.text(say(/^No answer/, /^Server tidak/))).toBeInViewport(
        { ratio: 1 }
      );
    });

    test('History offers every category without scrolling', async ({
      app,
      customer,
    }) => {
      await customer.buy();
      await app.tap(say('History', 'Riwayat'));
      await app.tap(say('Category', 'Kategori'));
      await inspect(app, app.button(say('Close', 'Tutup')));

      const options = await app.option(/./).all();
      expect(options).toHaveLength(12);
      for (const option of options) {
        await expect(option).toBeInViewport({ ratio: 1 });
      }
    });
  });
}
