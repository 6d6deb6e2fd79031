import { ERROR_STATUS } from '@topup/contract';
import type { ErrorBody } from '@topup/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { invalidField, Refusal } from '../util/errors';

function toRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error) && error.validation[0]) {
    const { instancePath, params, message = '' } = error.validation[0];
    const { keys } = params as { keys?: string[] };
    const field = keys?.[0] ?? instancePath.slice(1).replaceAll('/', '.');
    return invalidField(field || (error.validationContext ?? 'body'), message);
  }
  if (error.statusCode === 413) return new Refusal('request_too_large');
  if (error.statusCode === 404) return new Refusal('not_found');
  if (error.statusCode && error.statusCode < 500) {
    return error.code?.startsWith('FST_ERR_CTP')
      ? invalidField('body', 'must be JSON')
      : invalidField('url', 'is not valid');
  }
  // Only a read is sure to have changed nothing.
  const code = request.method === 'GET' ? 'service_busy' : 'outcome_unknown';
  return new Refusal(code, {}, { cause: error });
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const { code, message, details, cause } = toRefusal(error, request);
  if (cause !== undefined) {
    const route = request.routeOptions.url;
    request.log.error({ err: cause, route, code }, 'request failed');
  }
  if (details.retryAfterSeconds) {
    reply.header('retry-after', details.retryAfterSeconds);
  }
  const body: ErrorBody = { error: { code, message, ...details } };
  reply
    .status(ERROR_STATUS[code])
    .type('application/json')
    .send(JSON.stringify(body));
}
