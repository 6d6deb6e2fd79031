import { html } from '@remix-run/html-template';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { Draft } from '../db/tables';
import { findStaffSession, signInStaff, signOutStaff } from '../staff/sessions';
import type { StaffSession } from '../staff/sessions';
import { explain } from './explain';
import { officeAddress, requireOwnForm } from './guards';
import { languageOf } from './language';
import type { Texts } from './page';
import { textsOf } from './readForm';
import { sendPage } from './sendPage';
import { SIGN_IN_STRINGS } from './strings/signIn';
import { field, hiddenFields } from './view/forms';
import { message } from './view/parts';
import type { Content } from './view/parts';

const SESSION_COOKIE = 'office_session';
export const SIGN_IN_PATH = '/office/sign-in';
export const CODE_PATH = '/office/code';

/** The largest form that is carried through a sign-in. */
const DRAFT_MAX_BYTES = 256 * 1024;

/** Perhaps one that has given only a password. */
export async function sessionOf(context: Context, { cookies }: FastifyRequest) {
  const token = cookies[SESSION_COOKIE];
  return token ? findStaffSession(context, token) : undefined;
}

/** A 307 has the browser post the form again, to the sign-in page, which keeps it. */
export function sendToSignIn(reply: FastifyReply, session?: StaffSession) {
  const { headers, url, method } = reply.request;
  const length = Number(headers['content-length']);
  const isTypedForm =
    method === 'POST' &&
    headers['content-type']?.startsWith('application/x-www-form-urlencoded') &&
    length > 0 &&
    length <= DRAFT_MAX_BYTES;
  return isTypedForm
    ? reply.redirect(
        `${SIGN_IN_PATH}?${new URLSearchParams({ back: url })}`,
        307
      )
    : reply.redirect(session ? CODE_PATH : SIGN_IN_PATH, 303);
}

function draftIn({ back, draft }: Texts): Draft | null {
  if (!back || !draft) return null;
  return {
    url: officeAddress(back),
    form: textsOf(Object.fromEntries(new URLSearchParams(draft))),
  };
}

export function addSignInRoutes(app: FastifyInstance, context: Context): void {
  const { settings } = context;
  const wordsFor = (reply: FastifyReply) =>
    SIGN_IN_STRINGS[languageOf(reply.request)];

  function sendForm(
    reply: FastifyReply,
    { username, back, draft }: Texts,
    notice?: Content
  ) {
    const words = wordsFor(reply);
    const body = html`<form method="post" action="${SIGN_IN_PATH}">
      ${draft ? hiddenFields({ back, draft }) : null}
      <div class="fields">
        ${field({ name: 'username', label: words.username, value: username, autocomplete: 'username' })}
        ${field({ name: 'password', label: words.password, type: 'password', autocomplete: 'current-password' })}
      </div>
      <button>${words.signIn}</button>
    </form>`;
    return sendPage(reply, { title: words.title, body }, settings, notice);
  }

  async function signIn(reply: FastifyReply, form: Texts) {
    const { username = '', password = '' } = form;
    const draft = draftIn(form);
    const token = await signInStaff(
      context,
      { username, password, draft },
      reply.request.ip
    );
    if (!token) {
      return sendForm(
        reply.code(403),
        form,
        message('bad', wordsFor(reply).wrongPassword)
      );
    }
    return reply
      .setCookie(SESSION_COOKIE, token, {
        path: '/office',
        httpOnly: true,
        sameSite: 'strict',
        secure: settings.mode === 'live',
      })
      .redirect(draft?.url ?? '/office', 303);
  }

  app.get('/sign-in', (_request, reply) => sendForm(reply, {}));

  // A carried form is encoded a second time.
  app.post(
    '/sign-in',
    { bodyLimit: 2 * DRAFT_MAX_BYTES },
    async (request, reply) => {
      const form = textsOf(request.body);
      const { back } = textsOf(request.query);
      if (back) {
        const draft = new URLSearchParams(
          form as Record<string, string>
        ).toString();
        return sendForm(
          reply,
          { back, draft },
          message('waiting', wordsFor(reply).sessionEnded)
        );
      }
      return signIn(reply, form).catch((error: unknown) => {
        const { status, text } = explain(error, {
          ...context,
          language: languageOf(request),
        });
        return sendForm(reply.code(status), form, message('bad', text));
      });
    }
  );

  app.post('/sign-out', async (request, reply) => {
    const session = await sessionOf(context, request);
    if (session) {
      requireOwnForm(request, session);
      await signOutStaff(context, session);
    }
    return reply
      .clearCookie(SESSION_COOKIE, { path: '/office' })
      .redirect(SIGN_IN_PATH, 303);
  });
}
