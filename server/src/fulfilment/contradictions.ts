import { raiseAlert } from '../alerts/raiseAlert';
import type { Trx } from '../db/database';
import type { Claim } from '../db/tables';
import { isErased } from './caseFile';
import type { CaseFile } from './caseFile';
import { contradicts } from './judge';
import { isSameSn } from './sn';

type Sale = CaseFile['sale'];

function claimsOn(trx: Trx, { id }: Sale) {
  return trx
    .selectFrom('alerts')
    .select(['id', 'claim', 'resolvedAt'])
    .where('saleId', '=', id)
    .where('kind', '=', 'contradiction')
    .execute();
}

/** Once for each thing claimed, so that one that staff have rejected does not come back. */
export async function raiseContradiction(
  trx: Trx,
  sale: Sale,
  heard: Claim,
  now: Date
): Promise<void> {
  const claim = isErased(sale) ? { ...heard, sn: undefined } : heard;
  const known = (await claimsOn(trx, sale)).find(
    ({ claim: earlier }) =>
      earlier?.verdict === claim.verdict &&
      (!earlier.sn || !claim.sn || isSameSn(sale.snKind, earlier.sn, claim.sn))
  );
  if (!known) {
    await raiseAlert(
      trx,
      { kind: 'contradiction', saleId: sale.id, claim },
      now
    );
  } else if (claim.sn && !known.claim?.sn) {
    await trx
      .updateTable('alerts')
      .set({ claim: { ...claim, cost: claim.cost ?? known.claim?.cost } })
      .where('id', '=', known.id)
      .execute();
  }
}

/** Closes those that a corrected sale now agrees with, and gives what they claimed. */
export async function closeAgreeing(trx: Trx, sale: Sale, now: Date) {
  const agreeing = (await claimsOn(trx, sale)).filter(
    ({ claim }) => !claim || !contradicts(sale, claim)
  );
  for (const { id, resolvedAt } of agreeing) {
    await trx
      .updateTable('alerts')
      .set({ resolvedAt: resolvedAt ?? now, claim: null })
      .where('id', '=', id)
      .execute();
  }
  return agreeing.flatMap(({ claim }) => claim ?? []);
}
