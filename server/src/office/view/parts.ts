import { html } from '@remix-run/html-template';
import type { SafeHtml } from '@remix-run/html-template';
import { parseSerial } from '../../util/identifiers';
import type { Visit } from '../page';
import { COMMON_STRINGS } from '../strings/common';

export type Content = SafeHtml | string | number | null | undefined | Content[];

export function link(path: string, text: Content): SafeHtml {
  return html`<a href="/office${path}">${text}</a>`;
}

export function userLink(
  { language }: Visit,
  user: { userId: string; name: string }
): SafeHtml {
  return link(
    `/users/${user.userId}`,
    user.name || COMMON_STRINGS[language].noName
  );
}

export function orderLink(reference: number): SafeHtml {
  return link(`/orders/${reference}`, reference);
}

/** Nothing for support, who could not follow it. */
export function ownerLink(
  { isOwner }: Visit,
  path: string,
  text: Content
): Content {
  return isOwner ? link(path, text) : null;
}

export function identifier(text: string | null): Content {
  return text ? html`<code>${text}</code>` : null;
}

export function badge(text: string, tone: 'good' | 'waiting' | 'bad') {
  return html`<span class="badge ${tone}">${text}</span>`;
}

export function message(tone: 'good' | 'waiting' | 'bad', text: Content) {
  const role = tone === 'bad' ? 'alert' : 'status';
  return html`<div class="message ${tone}" role="${role}">${text}</div>`;
}

export function hint(text: Content): SafeHtml {
  return html`<p class="hint">${text}</p>`;
}

export function bullets(lines: string[]): SafeHtml {
  return html`<ul>
    ${lines.map((line) => html`<li>${line}</li>`)}
  </ul>`;
}

export function section(heading: string, ...content: Content[]): SafeHtml {
  return html`<section>
    <h2>${heading}</h2>
    ${content}
  </section>`;
}

/** Leaves out the facts that have no value. */
export function facts(entries: Record<string, Content>): SafeHtml {
  const known = Object.entries(entries).filter(([, it]) => it || it === 0);
  return html`<dl>
    ${known.map(
      ([name, value]) =>
        html`<dt>${name}</dt>
          <dd>${value}</dd>`
    )}
  </dl>`;
}

export type Column<Item> = [
  heading: string,
  cell: (item: Item) => Content,
  'figure'?,
];

export function ownerColumn<Item>(
  { isOwner }: Visit,
  column: Column<Item>
): Column<Item> | null {
  return isOwner ? column : null;
}

export function table<Item>(
  items: readonly Item[],
  whenEmpty: string,
  given: (Column<Item> | null)[]
): SafeHtml {
  const columns = given.filter((column) => column !== null);
  if (items.length === 0) return html`<p class="empty">${whenEmpty}</p>`;
  const headings = columns.map(
    ([heading, , kind]) => html`<th class="${kind}">${heading}</th>`
  );
  const cells = (item: Item) =>
    columns.map(
      ([heading, cell, kind]) =>
        // prettier-ignore
        html`<td class="${kind}" data-heading="${heading}">${cell(item)}</td>`
    );
  // prettier-ignore
  return html`<div class="scrolls" tabindex="0"><table>
    <thead><tr>${headings}</tr></thead>
    <tbody>${items.map((item) => html`<tr>${cells(item)}</tr>`)}</tbody>
  </table></div>`;
}

const ROWS_PER_PAGE = 50;

interface Pageable<Item> {
  limit(rows: number): { offset(rows: number): { execute(): Promise<Item[]> } };
}

export function pageable<Item>(all: Item[]): Pageable<Item> {
  return {
    limit: (count) => ({
      offset: (from) => ({
        execute: async () => all.slice(from, from + count),
      }),
    }),
  };
}

/** One page of a query's rows, and links to its neighbours. */
export async function paged<Item>(
  { query, language }: Visit,
  rows: Pageable<Item>,
  parameter = 'page',
  size = ROWS_PER_PAGE
): Promise<{ items: Item[]; pager: SafeHtml }> {
  const page = parseSerial(query[parameter]) || 1;
  const found = await rows
    .limit(size + 1)
    .offset((page - 1) * size)
    .execute();
  const to = (number: number, text: string) => {
    const search = new URLSearchParams(query as Record<string, string>);
    search.set(parameter, String(number));
    search.delete('done');
    search.delete('again');
    return html`<a href="?${search.toString()}">${text}</a>`;
  };
  return {
    items: found.slice(0, size),
    pager: html`<p class="pager">
      ${page > 1 ? to(page - 1, COMMON_STRINGS[language].previous) : null}
      ${found.length > size ? to(page + 1, COMMON_STRINGS[language].next) : null}
    </p>`,
  };
}
