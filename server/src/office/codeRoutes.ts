import { html } from '@remix-run/html-template';
import { groupInFours } from '@topup/contract';
import type { Language } from '@topup/contract';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { renderSVG } from 'uqr';
import type { Context } from '../context';
import { acceptCode, authenticatorOf } from '../staff/secondFactor';
import { owesCode } from '../staff/sessions';
import type { StaffSession } from '../staff/sessions';
import { requireOwnForm } from './guards';
import { languageOf } from './language';
import { textsOf } from './readForm';
import { sendPage } from './sendPage';
import { sessionOf, SIGN_IN_PATH } from './signInRoutes';
import { SIGN_IN_STRINGS } from './strings/signIn';
import { field, hiddenFields } from './view/forms';
import { signOutForm } from './view/layout';
import { facts, hint, identifier, message } from './view/parts';
import type { Content } from './view/parts';

function enrolment(
  context: Context,
  session: StaffSession,
  language: Language
) {
  const words = SIGN_IN_STRINGS[language];
  const authenticator = authenticatorOf(context, session);
  const uri = authenticator.toString();
  return html`${hint(words.enrolHint)}
    <div class="qr" role="img" aria-label="${words.qrCode}">
      ${html.raw`${renderSVG(uri, { border: 4 })}`}
    </div>
    ${facts({ [words.key]: identifier(groupInFours(authenticator.secret.base32).join(' ')) })}
    <p><a href="${uri}">${words.openApp}</a></p>`;
}

/** The second step of signing in: all that a password alone reaches in live mode. */
export function addCodeRoutes(app: FastifyInstance, context: Context): void {
  const { settings } = context;

  function sendForm(
    reply: FastifyReply,
    session: StaffSession,
    notice?: Content
  ) {
    const language = languageOf(reply.request);
    const words = SIGN_IN_STRINGS[language];
    const isEnrolled = session.factorSeed !== null;
    const body = html`${isEnrolled ? null : enrolment(context, session, language)}
      <form method="post">
        ${hiddenFields({ csrf: session.csrfToken })}
        <div class="fields">
          ${field({ name: 'code', label: words.code, help: words.codeHelp, inputMode: 'numeric', autocomplete: 'one-time-code' })}
        </div>
        <button>${words.continue}</button>
      </form>
      ${isEnrolled ? html`<p><small>${words.lostPhone}</small></p>` : null}
      ${signOutForm(session, language)}`;
    return sendPage(
      reply,
      { title: isEnrolled ? words.codeTitle : words.enrolTitle, body },
      settings,
      notice
    );
  }

  app.route({
    method: ['GET', 'POST'],
    url: '/code',
    async handler(request, reply) {
      const session = await sessionOf(context, request);
      if (!session) return reply.redirect(SIGN_IN_PATH, 303);
      const onward = session.draft?.url ?? '/office';
      if (!owesCode(settings, session)) return reply.redirect(onward, 303);
      if (request.method !== 'POST') return sendForm(reply, session);
      requireOwnForm(request, session);
      const { code = '' } = textsOf(request.body);
      if (await acceptCode(context, session, code))
        return reply.redirect(onward, 303);
      const { wrongCode } = SIGN_IN_STRINGS[languageOf(request)];
      return sendForm(reply.code(403), session, message('bad', wrongCode));
    },
  });
}
