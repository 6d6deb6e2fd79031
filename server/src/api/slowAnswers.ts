import { RESPOND_ASYNC, SECOND_MS } from '@topup/contract';
import type { StillAsking } from '@topup/contract';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { orBusy } from '../db/commit';
import { Refusal } from '../util/errors';
import { answers } from './models';

/** Inside a client's 10 s. */
const WHOLE_WAIT_MS = 8 * SECOND_MS;
const WAIT_BEFORE_202_MS = 2 * SECOND_MS;

const STILL_ASKING: StillAsking = { status: 'asking' };

export function slowAnswers<Schema extends z.ZodType>(schema: Schema) {
  return { ...answers(schema), 202: z.object({ status: z.literal('asking') }) };
}

/** A client that prefers it is told to repeat its request while the supplier is still being asked. */
export async function whenAnswered<Answer>(
  reply: FastifyReply,
  ask: (waitMs: number) => Promise<Answer | undefined>
): Promise<Answer | StillAsking> {
  const { prefer = '' } = reply.request.headers;
  const repeats = String(prefer).toLowerCase().includes(RESPOND_ASYNC);
  const answer = await orBusy(
    ask(repeats ? WAIT_BEFORE_202_MS : WHOLE_WAIT_MS)
  );
  if (answer) return answer;
  if (!repeats) throw new Refusal('service_busy');
  reply.status(202).header('preference-applied', RESPOND_ASYNC);
  return STILL_ASKING;
}
