import type { SafeHtml } from '@remix-run/html-template';
import type { Catalogue, Language } from '@topup/contract';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { catalogueTag, readCatalogue } from '../catalogue/readCatalogue';
import type { Context } from '../context';
import type { Api } from './api';
import { sellerDetails } from './catalogueRoutes';
import { deletionPage } from './pages/deletionPage';
import { framed, SITE_STYLESHEET } from './pages/frame';
import type { SitePath } from './pages/frame';
import { pricesPage } from './pages/pricesPage';

type Draw = (
  catalogue: Catalogue,
  language: Language
) => SafeHtml | Promise<SafeHtml>;

const querystring = z.object({ lang: z.enum(['en', 'id']).catch('id') });

const HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': "default-src 'none'; style-src 'self'",
  'cache-control': 'public, max-age=60',
};

/** Anyone may ask, so a page is drawn once for each change of the catalogue. */
function addPage(app: Api, context: Context, path: SitePath, draw: Draw) {
  const { db } = context;
  const seller = sellerDetails(context);
  const drawn = new LRUCache<string, string, Language>({
    max: 2,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: language }) {
      const catalogue = await readCatalogue(db, seller);
      return framed(path, language, catalogue, await draw(catalogue, language));
    },
  });
  app.get(
    path,
    { schema: { querystring } },
    async ({ query: { lang }, headers }, reply) => {
      const etag = await catalogueTag(db, seller);
      if (headers['if-none-match'] === etag)
        return reply
          .headers({ ...HEADERS, etag })
          .status(304)
          .send();
      const page = await drawn.fetch(lang + etag, { context: lang });
      return reply.headers({ ...HEADERS, etag }).send(page);
    }
  );
}

/** The seller's public pages. */
export function siteRoutes(app: Api, context: Context): void {
  app.get('/site.css', (_request, reply) =>
    reply.type('text/css').send(SITE_STYLESHEET)
  );
  addPage(app, context, '/prices', (catalogue, language) =>
    pricesPage(context.db, catalogue, language)
  );
  addPage(app, context, '/delete-account', deletionPage);
}
