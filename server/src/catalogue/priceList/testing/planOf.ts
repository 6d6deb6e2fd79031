import { NEW_CATALOGUE } from '../currentCatalogue';
import { readImport } from '../importList';

/** What a list would do to a new shop. */
export async function planOf(
  file: string | Uint8Array,
  choices = {},
  current = NEW_CATALOGUE
) {
  return (await readImport(Buffer.from(file), choices))(current);
}

/** Each product that it would hold, with its offer's terms. */
export async function productsOf(file: string | Uint8Array, choices = {}) {
  const { listed } = await planOf(file, choices);
  return listed.map(({ entry }) => ({ ...entry.product, ...entry.offer }));
}

export function problemsOf(file: string | Uint8Array, choices = {}) {
  return planOf(file, choices).then(
    () => [],
    (error: Error) => error.message.split('\n')
  );
}
