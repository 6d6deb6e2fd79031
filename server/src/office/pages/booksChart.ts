import { html } from '@remix-run/html-template';
import { DAY_MS } from '@topup/contract';
import type { Books } from '../../books/readBooks';
import { jakartaDate, later } from '../../util/time';
import type { Visit } from '../page';
import { BOOK_STRINGS } from '../strings/books';
import { section } from '../view/parts';

const HEIGHT = 100;
const BAR_WIDTH = 0.8;
/** So that a day or two are bars, and not a slab. */
const DAYS_MIN = 7;

/** A bar for each day, from the first with a sale to the last. */
export function salesChart(visit: Visit, days: Books['days']) {
  const words = BOOK_STRINGS[visit.language];
  const [first, last] = [days[0]?.day, days.at(-1)?.day];
  if (!first || !last) return null;
  const placeOf = (day: string) =>
    (Date.parse(day) - Date.parse(first)) / DAY_MS;
  const highest = Math.max(...days.map(({ sales }) => sales));
  const width = Math.max(DAYS_MIN, placeOf(last) + 1);
  const bars = days.map(({ day, sales }) => {
    const height = (HEIGHT * sales) / highest;
    return html`<rect
      x="${placeOf(day)}"
      y="${HEIGHT - height}"
      width="${BAR_WIDTH}"
      height="${height}"
      ><title>${day}: ${visit.rupiah(sales)}</title></rect
    >`;
  });
  const lastDrawn = jakartaDate(later(new Date(first), (width - 1) * DAY_MS));
  return section(
    words.chart,
    html`<figure class="chart">
      <small>${words.highest(visit.rupiah(highest))}</small>
      <svg
        role="img"
        aria-label="${words.chart}"
        viewBox="0 0 ${width} ${HEIGHT}"
        preserveAspectRatio="none"
      >
        ${bars}
      </svg>
      <figcaption>
        <small>${first}</small> <small>${lastDrawn}</small>
      </figcaption>
    </figure>`
  );
}
