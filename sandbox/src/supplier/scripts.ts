/** What the stand-in supplier does for a destination with these last five digits. */
export const SCRIPTS = {
  '99901': ['wrongDestination', 'The order fails: wrong destination'],
  '99902': ['outOfStock', 'The order fails: out of stock'],
  '99903': ['stall', 'The order stays pending'],
  '99904': ['lateSn', 'The order succeeds, and its SN comes later'],
  '99905': ['unknownCustomer', 'Bill or meter: unknown customer'],
  '99906': ['noBill', 'Bill: there is none'],
  '99907': ['alreadyPaid', 'Bill: already paid'],
  '99908': ['arrears', 'Bill: three months in arrears, with a penalty'],
  '99909': ['questionsDown', 'Bill or meter: the look-up is down'],
  '99910': ['slowReply', 'Bill or meter: the reply takes 12 seconds'],
  '99911': [
    'slowCallback',
    'Bill or meter: a callback answers after 12 seconds',
  ],
} as const;

export type Script = (typeof SCRIPTS)[keyof typeof SCRIPTS][0];

export function scriptFor(destination: string): Script | undefined {
  return SCRIPTS[destination.slice(-5) as keyof typeof SCRIPTS]?.[0];
}

const FAILURES: Partial<Record<Script, [code: number, cause: string]>> = {
  wrongDestination: [52, 'Nomor tujuan salah'],
  outOfStock: [45, 'Stok sedang kosong/ditutup'],
};

export function failureFor(destination: string): [code: number, cause: string] {
  const script = scriptFor(destination);
  return (script && FAILURES[script]) ?? [40, 'Ditolak operator'];
}
