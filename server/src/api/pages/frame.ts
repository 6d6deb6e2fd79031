import { html } from '@remix-run/html-template';
import type { SafeHtml } from '@remix-run/html-template';
import { announcementIn } from '@topup/contract';
import type { Catalogue, Language } from '@topup/contract';

export const SITE_STYLESHEET = `
:root { color-scheme: dark; }
body { max-width: 720px; margin: 0 auto; padding: 16px; background: #1a1a1a; color: #fff;
  font: 16px/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
a { color: #81b0ff; }
nav { display: flex; flex-wrap: wrap; column-gap: 20px; }
nav a { padding: 10px 0; }
h1 { margin: 12px 0; font-size: 24px; }
h2 { margin: 28px 0 4px; font-size: 18px; }
small, footer { color: #ccc; }
footer { margin-top: 32px; }
aside { padding: 12px 16px; border-radius: 12px; background: #2a2a2a; }
table { width: 100%; border-collapse: collapse; }
td { padding: 8px 0; border-bottom: 1px solid #444; vertical-align: top; }
td + td { padding-left: 16px; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
td small { display: block; }
`;

export const TITLES = {
  '/prices': { en: 'Price list', id: 'Daftar harga' },
  '/delete-account': { en: 'Deleting your data', id: 'Menghapus data Anda' },
};

export type SitePath = keyof typeof TITLES;

const OTHER_LANGUAGE = {
  en: { code: 'id', name: 'Indonesia' },
  id: { code: 'en', name: 'English' },
};

export function framed(
  path: SitePath,
  language: Language,
  { sellerName, site, supportContact }: Catalogue,
  body: SafeHtml
): string {
  const other = OTHER_LANGUAGE[language];
  const announcement = announcementIn(site, language);
  const links = [
    ...(site?.links ?? []),
    ...Object.entries(TITLES)
      .filter(([to]) => to !== path)
      .map(([to, title]) => ({
        url: `${to}?lang=${language}`,
        label: title[language],
      })),
    { url: `${path}?lang=${other.code}`, label: other.name },
  ];
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${TITLES[path][language]} · ${sellerName}</title>
        <link rel="stylesheet" href="/site.css" />
      </head>
      <body>
        <header>
          <strong>${sellerName}</strong>
          <nav>
            ${links.map(({ url, label }) => html`<a href="${url}">${label}</a>`)}
          </nav>
          ${announcement ? html`<aside>${announcement}</aside>` : null}
        </header>
        <main>
          <h1>${TITLES[path][language]}</h1>
          ${body}
        </main>
        <footer>${supportContact}</footer>
      </body>
    </html>`.toString();
}
