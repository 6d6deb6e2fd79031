import { expect, test } from './testing/fixtures';
import { sell } from './testing/shop';

test.use({ startingBalance: 3_000_000 });

const ANY_ROW = /(08|14)\d{9,}/;
const totalsOf = (page) => page.getByRole('group', { name: 'Totals' });

async function filterBy(app, chip, choice) {
  await app.tap(chip);
  await app.option(choice).click();
}

for (const [timezoneId, day, otherDay, stamp] of [
  ['Asia/Jakarta', 5, 6, '23:30 WIB'],
  ['Asia/Makassar', 6, 5, '00:30 WITA'],
  ['Asia/Jayapura', 6, 5, '01:30 WIT'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test(`a sale at 16:30 UTC on 5 January falls on the ${day}th`, async ({
      app,
      page,
      sandbox,
    }) => {
      const now = await sandbox.now();
      const year = now.getUTCFullYear() + 1;
      await sandbox.advance(
        (Date.UTC(year, 0, 5, 16, 30) - now.getTime()) / 1000
      );
      const customer = await sandbox.signUp({ balance: 100_000 });
      await sell(customer, {});
      await sandbox.advance(12 * 3600);
      await app.openAs(customer);
      await app.tap('History');
      await expect(app.button(ANY_ROW)).toHaveCount(1);
      await expect(totalsOf(page)).toContainText(
        day === 6 ? 'Today1 successful sale' : 'Today0 successful sales'
      );

      async function chooseDay(chip, date) {
        await filterBy(app, chip, 'Choose dates');
        await app.field('From').fill(`${year}-01-0${date}`);
        await app.field('To').fill(`${year}-01-0${date}`);
        await app.tap('Apply');
      }
      await chooseDay('Dates', otherDay);
      await expect(app.text('Nothing matches')).toBeVisible();
      await chooseDay(`${otherDay} Jan ${year}`, day);
      await expect(totalsOf(page)).toContainText(
        `${day} Jan ${year}1 successful saleCostRp25,000`
      );
      await expect(
        app.heading(new RegExp(`day, ${day} Jan ${year}$`))
      ).toBeVisible();

      await filterBy(
        app,
        `${day} Jan ${year}`,
        day === 6 ? 'Today' : 'Yesterday'
      );
      await app.tap(ANY_ROW);
      await app.tap('Receipt');
      await expect(
        page
          .getByTestId('paper')
          .getByText(`${day} Jan ${year}, ${stamp}`, { exact: true })
      ).toBeVisible();
    });
  });
}

test('paging while new orders arrive neither repeats nor skips a row', async ({
  app,
  page,
  customer,
}) => {
  const destinations = Array.from(
    { length: 70 },
    (_, index) => `0812000${70_000 - index}`
  );
  for (const destination of destinations.toReversed())
    await customer.buy({ destination });
  const arrivals = new Set();
  await page.route(/\/transactions\?.*cursor=/, async (route) => {
    const destination = `0812999${10_000 + arrivals.size}`;
    arrivals.add(destination);
    await customer.buy({ destination });
    await route.continue();
  });
  await app.tap('History');
  await app.button(ANY_ROW).first().hover();

  // Only the rows near the screen exist, so each stretch is checked as it passes.
  const seen = new Set();
  await expect
    .poll(
      async () => {
        const rows = (await app.button(ANY_ROW).allInnerTexts()).map(
          // A row that has just left the page has no breaks in its text, so its date runs on.
          (row) => /08\d{10}/.exec(row)[0]
        );
        expect(new Set(rows).size).toBe(rows.length);
        rows.forEach((row) => seen.add(row));
        await page.mouse.wheel(0, 500);
        return seen.has(destinations.at(-1));
      },
      { intervals: [150], timeout: 60_000 }
    )
    .toBe(true);
  // The new orders join the top whenever the phone hears of them.
  expect([...seen].filter((row) => !arrivals.has(row))).toEqual(destinations);
});

test('search takes any spelling, % and _ are only text, and filters narrow the list', async ({
  app,
  customer,
}) => {
  const sales = [];
  for (const order of [
    { destination: '081234567890' },
    { destination: '081234599901' },
    { productCode: 'PLN20', destination: '14000000001' },
  ]) {
    sales.push(await sell(customer, order));
  }
  const expectRows = (...destinations) =>
    expect(app.button(ANY_ROW)).toHaveText(
      destinations.map((one) => new RegExp(one))
    );
  const search = app.field(/^Number, name/);
  await app.tap('History');

  await search.fill('+62 812-3456-78');
  await expectRows('081234567890');
  await search.fill(sales[2].token.slice(4, 16).match(/\d{4}/g).join(' '));
  await expectRows('14000000001');
  for (const text of ['%', '_']) {
    await search.fill(text);
    await expect(app.text('Nothing matches')).toBeVisible();
    await app.tap('Clear filters');
    await expect(search).toHaveValue('');
    await expectRows('14000000001', '081234599901', '081234567890');
  }

  await filterBy(app, 'Category', 'Data');
  await expectRows('081234599901', '081234567890');
  await app.tap('Status');
  await app.expectAccessible();
  await app.option('Failed').click();
  await expectRows('081234599901');
});

test('a history that could not load never reads as empty', async ({
  app,
  page,
  customer,
}) => {
  await page.route(/\/transactions/, (route) => route.abort());
  // With the phone's clock stopped, only the button tries again.
  await page.clock.setFixedTime(Date.now());
  await app.openAs(customer);
  await app.tap('History');
  await expect(app.button('Try again')).toBeVisible();
  await expect(app.text('No transactions yet')).toHaveCount(0);
  await page.unrouteAll();
  await app.tap('Try again');
  await expect(app.text('No transactions yet')).toBeVisible();
  await app.tap('Buy');
  await expect(app.balance).toBeVisible();
});

test('totals from an earlier visit say that they are being updated', async ({
  app,
  page,
  customer,
}) => {
  await sell(customer, {});
  await app.tap('History');
  await expect(totalsOf(page)).toContainText('1 successful sale');
  await app.goHome();
  await sell(customer, {});

  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(/\/reports\/sales/, (route) =>
    released.then(() => route.continue())
  );
  await app.tap('History');
  await expect(totalsOf(page)).toContainText('Updating…');
  release();
  await expect(totalsOf(page)).toContainText('2 successful sales');
});
