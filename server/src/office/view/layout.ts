import { html } from '@remix-run/html-template';
import type { Language } from '@topup/contract';
import type { Settings } from '../../settings';
import type { StaffSession } from '../../staff/sessions';
import type { View } from '../page';
import { FRAME_STRINGS } from '../strings/frame';
import { MENU_STRINGS } from '../strings/menu';
import { hiddenFields } from './forms';
import type { Content } from './parts';

const OTHER_LANGUAGE = {
  en: { to: 'id', name: 'Indonesia' },
  id: { to: 'en', name: 'English' },
};

export interface Frame {
  settings: Settings;
  staff?: StaffSession;
  url: string;
  language: Language;
  /** Of the pages that this member may open. */
  openPaths: string[];
  notice?: Content;
}

export function signOutForm(staff: StaffSession, language: Language) {
  return html`<form class="sign-out" method="post" action="/office/sign-out">
    ${hiddenFields({ csrf: staff.csrfToken })}
    <button class="quiet">
      ${FRAME_STRINGS[language].signOut(staff.username)}
    </button>
  </form>`;
}

function menu({ url, language, openPaths }: Frame, staff: StaffSession) {
  const words = FRAME_STRINGS[language];
  const current = /^\/office(\/[a-z-]+)?/.exec(url)?.[1] ?? '';
  const searched = new URL(url, 'http://office').searchParams.get('q');
  const entries = Object.entries(MENU_STRINGS[language]).filter(([path]) =>
    openPaths.includes(path || '/')
  );
  return html`<nav aria-label="${words.backOffice}">
      ${entries.map(
        ([path, name]) =>
          html`<a href="/office${path}" aria-current="${path === current}"
            >${name}</a
          >`
      )}
    </nav>
    ${signOutForm(staff, language)}
    <form class="search" role="search" action="/office/search">
      <input
        type="search"
        name="q"
        value="${current === '/search' ? searched : null}"
        aria-label="${words.search}"
        placeholder="${words.searchHelp}"
        required
      />
      <button class="quiet">${words.search}</button>
    </form>`;
}

function languageSwitch({ language, url }: Frame) {
  const { to, name } = OTHER_LANGUAGE[language];
  const query = new URLSearchParams({ to, back: url }).toString();
  return html`<a class="language" lang="${to}" href="/office/language?${query}"
    >${name}</a
  >`;
}

export function layout({ title, body }: View, frame: Frame): string {
  const { settings, staff, language, notice } = frame;
  const words = FRAME_STRINGS[language];
  const mode = settings.mode === 'sandbox' ? words.sandbox : null;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${words.backOffice}</title>
        <link rel="stylesheet" href="/office/style.css" />
      </head>
      <body>
        <header>
          <p><strong>${settings.sellerName}</strong> <small>${mode}</small></p>
          ${staff ? menu(frame, staff) : null} ${languageSwitch(frame)}
        </header>
        <main class="${staff ? null : 'narrow'}">
          <h1>${title}</h1>
          ${notice} ${body}
        </main>
      </body>
    </html>`.toString();
}
