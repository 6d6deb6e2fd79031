const LABEL = String.raw`[A-Z][A-Z ._]{1,15}?`;

/** A slash inside a value, as in R1/900, starts no field. */
const FIELD_START = new RegExp(
  String.raw`(?:[/,(;|]\s*|(?<=[\d)])[.\s]+)(?=${LABEL} ?[:=])|/\s*(?=\d+ ?Lbr\b|Rp\.? ?\d)`,
  'i'
);

const FIELD = new RegExp(
  String.raw`^(?:(?<label>${LABEL}) ?[:=]+|(?<currency>Rp)\.? ?(?=\d))(?<value>.*)$|^(?<count>\d+) ?(?<unit>Lbr)$`,
  'is'
);

/**
 * Reads NAME/LABEL:value/…, and gives the value of the first of some labels,
 * which are written as letters alone. An unlabelled first part is NAMA.
 */
export function labelledFields(details: string) {
  const fields = new Map<string, string>();
  for (const part of details.split(FIELD_START)) {
    const { label, currency, unit, value, count } =
      FIELD.exec(part.trim())?.groups ?? {};
    const name = label ?? currency ?? unit ?? 'NAMA';
    fields.set(
      name.replace(/[^A-Z]/gi, '').toUpperCase(),
      (value ?? count ?? part).trim()
    );
  }
  return (labels: string[]) =>
    labels.map((label) => fields.get(label)).find(Boolean) ?? null;
}

export const NAME_LABELS = ['NAMAPELANGGAN', 'NAMANASABAH', 'NAME', 'NAMA'];
