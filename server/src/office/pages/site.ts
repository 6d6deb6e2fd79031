import { html } from '@remix-run/html-template';
import { cleanPasted, NAME_MAX_LENGTH } from '@topup/contract';
import type { SellerSite } from '@topup/contract';
import { readSite, saveSite } from '../../catalogue/site';
import { StaffProblem } from '../../util/errors';
import type { Page, Texts, Visit } from '../page';
import { perform } from '../perform';
import { readOptionalText } from '../readForm';
import { SITE_STRINGS } from '../strings/site';
import { actionForm } from '../view/forms';
import { hint, section } from '../view/parts';

const SAVED = 'site saved';
const PLACES = [1, 2, 3, 4];
const TEXT_MAX_LENGTH = 300;

/** Only what opens a page, so that a link can't run a script or start another app's action. */
function readAddress(typed: string): URL {
  const address = /^[a-z][a-z\d+-]*:/i.test(typed) ? typed : `https://${typed}`;
  const url = URL.canParse(address) ? new URL(address) : undefined;
  if (
    url &&
    /^https?:$/.test(url.protocol) &&
    url.hostname.includes('.') &&
    !url.username
  )
    return url;
  throw new StaffProblem({
    en: `“${typed}” is not a web address, such as wa.me/62812345678.`,
    id: `“${typed}” bukan alamat web, misalnya wa.me/62812345678.`,
  });
}

function readLink(form: Texts, place: number): SellerSite['links'] {
  const label = readOptionalText(
    form[`label${place}`],
    { en: 'a link’s name', id: 'nama tautan' },
    NAME_MAX_LENGTH
  );
  const typed = cleanPasted(
    readOptionalText(
      form[`url${place}`],
      { en: 'an address', id: 'alamat' },
      TEXT_MAX_LENGTH
    )
  );
  if (typed) {
    const { href, hostname } = readAddress(typed);
    return [{ label: label || hostname, url: href }];
  }
  if (!label) return [];
  throw new StaffProblem({
    en: `Give an address for “${label}”.`,
    id: `Isi alamat untuk “${label}”.`,
  });
}

function save(visit: Visit) {
  const { form } = visit;
  const announcement = (typed?: string) =>
    readOptionalText(
      typed,
      { en: 'an announcement', id: 'pengumuman' },
      TEXT_MAX_LENGTH
    );
  const site = {
    links: PLACES.flatMap((place) => readLink(form, place)),
    announcement: {
      id: announcement(form.announcementId),
      en: announcement(form.announcementEn),
    },
  };
  return perform(visit, (trx) => saveSite(trx, site).then(() => ({})));
}

export const sitePage: Page = {
  path: '/site',
  async render(visit) {
    const words = SITE_STRINGS[visit.language];
    const { links, announcement } = await readSite(visit.db);
    const inputs = [
      {
        name: 'announcementId',
        label: words.announcementId,
        value: announcement.id,
        help: words.announcementHelp,
      },
      {
        name: 'announcementEn',
        label: words.announcementEn,
        value: announcement.en,
      },
      ...PLACES.flatMap((place) => [
        {
          name: `label${place}`,
          label: words.linkName(place),
          value: links[place - 1]?.label,
        },
        {
          name: `url${place}`,
          label: words.linkAddress(place),
          value: links[place - 1]?.url,
        },
      ]),
    ].map((input) => ({ ...input, isOptional: true }));
    return {
      title: words.title,
      body: html`${[
        hint(words.hint),
        hint(
          html`<a href="/prices">/prices</a> ·
            <a href="/delete-account">/delete-account</a>`
        ),
        section(
          visit.settings.sellerName,
          actionForm(visit, { action: SAVED, button: words.save, inputs })
        ),
      ]}`,
    };
  },
  actions: { [SAVED]: save },
};
