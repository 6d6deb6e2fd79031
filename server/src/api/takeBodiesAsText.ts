import type { Api } from './api';

/** Replaces the body parsers, so it needs a scope of its own. */
export function takeBodiesAsText(scope: Api): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser(
    '*',
    { parseAs: 'string' },
    (_request, body, done) => done(null, body)
  );
}
