import { html } from '@remix-run/html-template';
import type { FastifyReply } from 'fastify';
import type { Settings } from '../settings';
import type { StaffSession } from '../staff/sessions';
import type { Explanation } from './explain';
import type { View } from './page';
import { layout } from './view/layout';
import { link, message } from './view/parts';
import type { Content } from './view/parts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every back office request but sign-in. */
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
  return reply
    .type('text/html; charset=utf-8')
    .send(layout(view, { settings, staff, url, notice }));
}

export function sendProblem(
  reply: FastifyReply,
  { status, text }: Explanation,
  settings: Settings
): FastifyReply {
  const view = {
    title: status === 404 ? 'Not found' : 'That did not work',
    body: html`<p>${link('', 'Go to the back office')}</p>`,
  };
  return sendPage(reply.code(status), view, settings, message('bad', text));
}
