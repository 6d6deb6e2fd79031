import {
  NAME_MAX_LENGTH,
  PIN_LENGTH,
  RECEIPT_FOOTER_MAX_LENGTH,
  SIGN_IN_CODE_LENGTH,
} from '@topup/contract';
import { z } from 'zod';
import {
  changePin,
  completePinReset,
  requestPinReset,
} from '../accounts/changePin';
import { changeAccount, createProfile, readUser } from '../accounts/profile';
import { endSession } from '../accounts/sessions';
import { signIn } from '../accounts/signIn';
import { sendCode } from '../accounts/signInCodes';
import type { Context } from '../context';
import { deleteAccount } from '../deletion/deleteAccount';
import type { Api } from './api';
import {
  digits,
  instant,
  line,
  lines,
  nothing,
  optional,
  phone,
  rupiah,
} from './fields';
import { answers, user } from './models';
import { customerOf } from './signedIn';

const pin = digits(PIN_LENGTH);
const code = digits(SIGN_IN_CODE_LENGTH);
const name = line(NAME_MAX_LENGTH, 1);

export function signInRoutes(api: Api, context: Context): void {
  api.post(
    '/auth/otp',
    { schema: { body: z.object({ phone }), response: answers(nothing) } },
    async ({ body, ip }) => {
      await sendCode(context, body.phone, ip);
      return {};
    }
  );

  const signedIn = z.object({ token: z.string(), isNewUser: z.boolean() });
  api.post(
    '/auth/verify',
    {
      schema: { body: z.object({ phone, code }), response: answers(signedIn) },
    },
    ({ body }) => signIn(context, body.phone, body.code)
  );
}

export function accountRoutes(api: Api, context: Context): void {
  const response = answers(user);

  api.post(
    '/auth/sign-out',
    { schema: { response: answers(nothing) } },
    async ({ session }) => {
      await endSession(context.db, session);
      return {};
    }
  );

  api.get('/me', { schema: { response } }, ({ session }) =>
    readUser(context, session.userId)
  );

  api.post(
    '/me/profile',
    { schema: { body: z.object({ name, pin }), response } },
    async ({ session, body }) => {
      await createProfile(context, session, body);
      return readUser(context, session.userId);
    }
  );

  const changes = z.strictObject({
    name: name.optional(),
    shopName: line(NAME_MAX_LENGTH).optional(),
    receiptFooter: lines(RECEIPT_FOOTER_MAX_LENGTH).optional(),
  });
  api.patch('/me', { schema: { body: changes, response } }, async (request) => {
    await changeAccount(context, customerOf(request), request.body);
    return readUser(context, request.session.userId);
  });

  api.post(
    '/me/pin',
    { schema: { body: z.object({ currentPin: pin, newPin: pin }), response } },
    async ({ session, body }) => {
      await changePin(context, session, body);
      return readUser(context, session.userId);
    }
  );

  api.post('/me/pin-reset', { schema: { response } }, async (request) => {
    await requestPinReset(context, customerOf(request));
    return readUser(context, request.session.userId);
  });

  api.post(
    '/me/pin-reset/complete',
    { schema: { body: z.object({ code, newPin: pin }), response } },
    async ({ session, body }) => {
      await completePinReset(context, session, body);
      return readUser(context, session.userId);
    }
  );

  const payout = z.object({
    reference: z.string(),
    amount: rupiah,
    dueAt: instant,
  });
  api.delete(
    '/me',
    {
      schema: {
        body: z.object({ pin, acknowledgedBalance: optional(rupiah) }),
        response: answers(z.object({ payout: payout.nullable() })),
      },
    },
    ({ session, body }) => deleteAccount(context, session, body)
  );
}
