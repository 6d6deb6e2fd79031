import type { Slip, SlipLine } from './slip';

/** Initialise, leave Chinese mode, and take code page 437. */
const START = '\x1b@\x1c.\x1bt\x00';
/** Feed four lines, past the tear bar, then cut if there is a cutter. */
const END = '\x1bd\x04\x1dV\x01';

function lineBytes({ text, isCentred, isBold, isDouble }: SlipLine): string {
  const align = isCentred ? '\x1ba\x01' : '\x1ba\x00';
  const weight = isBold ? '\x1bE\x01' : '\x1bE\x00';
  const size = isDouble ? '\x1d!\x11' : '\x1d!\x00';
  return `${align}${weight}${size}${text}\n`;
}

/** One character a byte, as `btoa` takes them. */
export function toEscPos({ lines }: Slip): string {
  return START + lines.map(lineBytes).join('') + END;
}
