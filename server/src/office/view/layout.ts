import { html } from '@remix-run/html-template';
import type { Settings } from '../../settings';
import type { StaffSession } from '../../staff/sessions';
import type { View } from '../page';
import { hiddenFields } from './forms';
import type { Content } from './parts';

const MENU = {
  '': 'Today',
  '/orders': 'Orders',
  '/deposits': 'Deposits',
  '/payments': 'Payments',
  '/statements': 'Statements',
  '/alerts': 'Alerts',
  '/users': 'Users',
  '/payouts': 'Payouts',
  '/suppliers': 'Suppliers',
  '/offers': 'Offers',
  '/products': 'Products',
  '/categories': 'Categories',
  '/price-list': 'Price list',
  '/audit': 'Audit log',
};

export interface Frame {
  settings: Settings;
  staff?: StaffSession;
  url: string;
  notice?: Content;
}

function menu(staff: StaffSession, url: string) {
  const current = /^\/office(\/[a-z-]+)?/.exec(url)?.[1] ?? '';
  return html`<nav aria-label="Back office">
      ${Object.entries(MENU).map(
        ([path, name]) =>
          html`<a href="/office${path}" aria-current="${path === current}"
            >${name}</a
          >`
      )}
    </nav>
    <form method="post" action="/office/sign-out">
      ${hiddenFields({ csrf: staff.csrfToken })}
      <button class="quiet">Sign out ${staff.username}</button>
    </form>`;
}

export function layout(
  { title, body }: View,
  { settings, staff, url, notice }: Frame
): string {
  const mode = settings.mode === 'sandbox' ? 'Sandbox: play money' : null;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Back office</title>
        <link rel="stylesheet" href="/office/style.css" />
      </head>
      <body>
        <header>
          <p><strong>${settings.sellerName}</strong> <small>${mode}</small></p>
          ${staff ? menu(staff, url) : null}
        </header>
        <main class="${staff ? null : 'narrow'}">
          <h1>${title}</h1>
          ${notice} ${body}
        </main>
      </body>
    </html>`.toString();
}
