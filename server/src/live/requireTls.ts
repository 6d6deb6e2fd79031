import { answerError } from '../api/answerErrors';
import type { Api } from '../api/api';
import { Refusal } from '../util/errors';

/** A load balancer and a scraper call these directly. They carry nothing of a user's. */
const DIRECT_ROUTES = ['/health', '/metrics'];

/** Behind a proxy, refuses whatever the proxy does not vouch for as https. */
export function requireTls(app: Api): void {
  app.addHook('onRequest', (request, reply, done) => {
    const { protocol, routeOptions } = request;
    if (
      protocol === 'https' ||
      DIRECT_ROUTES.includes(routeOptions.url ?? '')
    ) {
      return done();
    }
    const message =
      'Use https. A proxy must be in TRUSTED_PROXIES and send X-Forwarded-Proto.';
    // Not the route's own error handler, whose hooks have not run.
    answerError(
      new Refusal('invalid_request', {}, { message }),
      request,
      reply
    );
  });
}
