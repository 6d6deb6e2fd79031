export const PAPER_WIDTHS = [58, 80] as const;

/** In mm. */
export type PaperWidth = (typeof PAPER_WIDTHS)[number];

/** Characters on a line, in the printer's usual font. */
export const PAPER_COLUMNS: Record<PaperWidth, number> = { 58: 32, 80: 48 };

export interface SlipLine {
  /** Printable ASCII that fits the line. */
  text: string;
  isCentred?: boolean;
  isBold?: boolean;
  /** Twice as wide and as tall, so half as much fits. */
  isDouble?: boolean;
}

/** What goes on a thermal printer's paper, laid out for its width. */
export interface Slip {
  columns: number;
  lines: SlipLine[];
}

/** For a printing app that takes only text. */
export function toPlainText({ columns, lines }: Slip): string {
  return lines
    .map(({ text, isCentred }) =>
      isCentred ? text.padStart(Math.floor((columns + text.length) / 2)) : text
    )
    .join('\n');
}
