import { SnapFault } from '../banks/snap/connection';
import {
  SnapGate,
  SnapRefusal,
  TOKEN_LIFE_SECONDS,
} from '../banks/snap/inbound';
import type { InboundCall } from '../banks/snap/inbound';
import { qrisState } from '../banks/snap/messages';
import { PROFILES, STANDARD } from '../banks/snap/profiles';
import { snapTime } from '../banks/snap/signatures';
import { qrisBankOf } from '../banks/snap/snapBank';
import type { Context } from '../context';
import { hearQrisNotice } from '../payments/snapQris';
import type { Api } from './api';
import { takeBodiesAsText } from './takeBodiesAsText';

function readNotice(body: string) {
  let read;
  try {
    read = qrisState.safeParse(JSON.parse(body));
  } catch {
    throw new SnapRefusal(400, '00', 'Bad Request');
  }
  if (read.success) return read.data;
  const field = read.error.issues[0]?.path.join('.');
  throw new SnapRefusal(400, '01', `Invalid Field Format ${field}`);
}

/** The two services that the bank calls, at its own paths and the standard's, in SNAP's words. */
export function snapHook(hook: Api, context: Context): void {
  const { now, log, settings } = context;
  const bank = qrisBankOf(context.snapBanks);
  if (!bank?.settings.inbound) return;
  const gate = new SnapGate(bank.settings.inbound, settings.secret);
  const profiles = [PROFILES[bank.settings.bank], STANDARD];
  takeBodiesAsText(hook);

  function serve(
    path: 'tokenPath' | 'notifyPath',
    service: string,
    work: (call: InboundCall) => Promise<object>
  ) {
    for (const url of new Set(profiles.map((profile) => profile[path]))) {
      hook.post(url, async (request, reply) => {
        const answer = (
          status: number,
          caseCode: string,
          message: string,
          more = {}
        ) =>
          reply
            .code(status)
            .header('x-timestamp', snapTime(now()))
            .send({
              responseCode: `${status}${service}${caseCode}`,
              responseMessage: message,
              ...more,
            });
        try {
          const fields = await work({
            path: request.url,
            body: String(request.body ?? ''),
            header: (name) => String(request.headers[name] ?? ''),
          });
          return answer(200, '00', 'Successful', fields);
        } catch (err) {
          if (err instanceof SnapRefusal) {
            return answer(err.status, err.caseCode, err.message);
          }
          if (err instanceof SnapFault) return answer(504, '00', 'Timeout');
          log.error({ err }, 'a SNAP call failed');
          return answer(500, '00', 'General Error');
        }
      });
    }
  }

  serve('tokenPath', '73', async (call) => ({
    accessToken: gate.issueToken(call, now()),
    tokenType: 'Bearer',
    expiresIn: String(TOKEN_LIFE_SECONDS),
  }));
  serve('notifyPath', '52', async (call) => {
    const trust = gate.admit(call, now());
    const outcome = await hearQrisNotice(
      context,
      bank,
      readNotice(call.body),
      trust
    );
    if (outcome === 'heard') return {};
    throw new SnapRefusal(404, '01', 'Transaction Not Found');
  });
}
