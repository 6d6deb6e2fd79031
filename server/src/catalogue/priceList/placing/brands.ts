import { cleanPasted } from '@topup/contract';

/** Lower-case words with single spaces between, as the tables of words expect. */
export function plainWords(text: string): string {
  return (/[^ -~]/.test(text) ? cleanPasted(text) : text)
    .toLowerCase()
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
}

export function anyOf(words: string): RegExp {
  return new RegExp(`\\b(?:${words})\\b`);
}

export type NameTable = [name: string, words: RegExp][];

export function nameTable(words: Record<string, string>): NameTable {
  return Object.entries(words).map(([name, its]) => [name, anyOf(its)]);
}

/** The first name whose words are in the first text that has any. */
export function nameIn(
  table: NameTable,
  ...texts: string[]
): string | undefined {
  for (const text of texts) {
    const found = text && table.find(([, words]) => words.test(text));
    if (found) return found[0];
  }
  return undefined;
}

export const WALLETS = nameTable({
  'DANA': 'dana',
  'OVO': 'ovo',
  'GoPay': 'go ?pay|go ?jek',
  'ShopeePay': 'shopee ?(?:pay|food)?',
  'LinkAja': 'link ?aja',
  'Grab': 'grab ?(?:pay)?',
  'i.saku': 'i ?saku',
  'DOKU': 'doku',
  'AstraPay': 'astra ?pay',
  'KasPro': 'kaspro',
  'Sakuku': 'sakuku',
  'Maxim': 'maxim',
  'inDrive': 'in ?driver?',
});

export const CARDS = nameTable({
  'BRIZZI': 'brizzi',
  'TapCash': 'tap ?cash',
  'Flazz': 'flazz',
  'Mandiri e-money':
    'mandiri e ?(?:money|toll?)|(?:e ?money|e ?toll?|toll?) mandiri',
});

export const GAMES = nameTable({
  'Magic Chess': 'magic chess',
  'Mobile Legends': 'mobile ?legends?|mlbb',
  'Free Fire MAX': 'free ?fire max',
  'Free Fire': 'free ?fire',
  'PUBG New State': 'new state',
  'PUBG Mobile Lite': 'pubg (?:mobile )?lite',
  'PUBG Mobile': 'pubgm?',
  'Genshin Impact': 'genshin',
  'Honkai Star Rail': 'star rail',
  'Zenless Zone Zero': 'zenless',
  'Honor of Kings': 'honor of kings?',
  'Call of Duty Mobile': 'call of duty|codm',
  'Arena of Valor': 'arena of valor|aov',
  'Point Blank': 'point blank',
  'Valorant': 'valorant',
  'Clash of Clans': 'clash of clans',
  'Higgs Domino': 'higgs',
  'Roblox': 'roblox|robux',
  'Steam': 'steam',
  'Garena': 'garena(?: shells?)?$',
  'Google Play': 'google play',
  'Razer Gold': 'razer',
  'UniPin': 'unipin',
  'PlayStation': 'playstation|psn',
});

export const BILLERS = nameTable({
  'PLN': 'pln|listrik',
  'BPJS': 'bpjs',
  'PDAM': 'pdam|perumda|air',
  'Telkom': 'telkom|indihome|speedy',
  'Postpaid mobile':
    'halo|xl prioritas|(?:hp|pasca ?bayar) (?:pasca ?bayar|telkomsel|indosat|xl|tri|three|smartfren|fren)|(?:telkomsel|indosat|xl|tri|three|smartfren) (?:postpaid|pasca ?bayar)',
  'Samsat': 'samsat|tilang',
  'IPL': 'ipl',
  'Kartu kredit': 'kartu kredit|cc',
  'Multifinance': 'multi ?finance|finance|cicilan|angsuran|leasing|kredit',
  'PBB': 'pbb',
  'Gas': 'gas|pgn|pertagas',
  'TV': 'tv|televisi',
  'Internet': 'internet',
  'Asuransi': 'asuransi',
});
