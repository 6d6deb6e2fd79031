import { html } from '@remix-run/html-template';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Context } from '../context';
import { signInStaff } from '../staff/sessions';
import { textsOf } from './readForm';
import { sendPage } from './sendPage';
import { field } from './view/forms';
import { message } from './view/parts';
import type { Content } from './view/parts';

export const SESSION_COOKIE = 'office_session';

export function addSignInRoutes(app: FastifyInstance, context: Context): void {
  const { settings } = context;

  function sendForm(reply: FastifyReply, username = '', notice?: Content) {
    const body = html`<form method="post">
      <div class="fields">
        ${field({
          name: 'username',
          label: 'Username',
          value: username,
          autocomplete: 'username',
        })}
        ${field({
          name: 'password',
          label: 'Password',
          type: 'password',
          autocomplete: 'current-password',
        })}
      </div>
      <button>Sign in</button>
    </form>`;
    return sendPage(reply, { title: 'Staff sign-in', body }, settings, notice);
  }

  app.get('/sign-in', (_request, reply) => sendForm(reply));

  app.post('/sign-in', async (request, reply) => {
    const { username = '', password = '' } = textsOf(request.body);
    const typed = { username, password };
    const token = await signInStaff(context, typed, request.ip);
    if (!token) {
      const notice = message('bad', 'Wrong username or password.');
      return sendForm(reply.code(403), username, notice);
    }
    return reply
      .setCookie(SESSION_COOKIE, token, {
        path: '/office',
        httpOnly: true,
        sameSite: 'strict',
        secure: settings.mode === 'live',
      })
      .redirect('/office', 303);
  });
}
