import { html } from '@remix-run/html-template';
import type { FastifyReply } from 'fastify';
import type { Settings } from '../settings';
import type { StaffSession } from '../staff/sessions';
import { mayOpen } from './access';
import type { Explanation } from './explain';
import { languageOf } from './language';
import type { View } from './page';
import { PAGES } from './pages';
import { FRAME_STRINGS } from './strings/frame';
import { layout } from './view/layout';
import { link, message } from './view/parts';
import type { Content } from './view/parts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set once every step of signing in is done. */
    staff?: StaffSession;
  }
}

export function sendPage(
  reply: FastifyReply,
  view: View,
  settings: Settings,
  notice?: Content
): FastifyReply {
  const { staff, url } = reply.request;
  const language = languageOf(reply.request);
  const openPaths = PAGES.filter(
    (page) => staff && mayOpen(staff.role, page)
  ).map(({ path }) => path);
  return reply
    .type('text/html; charset=utf-8')
    .send(layout(view, { settings, staff, url, language, openPaths, notice }));
}

export function sendProblem(
  reply: FastifyReply,
  { status, text }: Explanation,
  settings: Settings
): FastifyReply {
  const words = FRAME_STRINGS[languageOf(reply.request)];
  const view = {
    title: status === 404 ? words.notFound : words.failed,
    body: html`<p>${link('', words.goHome)}</p>`,
  };
  return sendPage(reply.code(status), view, settings, message('bad', text));
}
