const ESC = 0x1b;
const FS = 0x1c;
const GS = 0x1d;

const NORMAL = { align: 'left', isBold: false, width: 1, height: 1 };

function oneOf(choices, argument) {
  if (argument in choices) return choices[argument];
  throw new Error(`Unknown argument ${argument}`);
}

/**
 * Reads bytes as a printer would, and refuses any command that a receipt has no
 * use for. Each line has its text, its look, and the columns that it takes up.
 */
export function decodeEscPos(bytes) {
  const paper = { lines: [], fedBeforeCut: null };
  let look = NORMAL;
  let line = null;
  let fed = 0;
  let at = 0;

  function next() {
    if (at === bytes.length) throw new Error('A command is cut short');
    return bytes[at++];
  }
  function set(changes) {
    look = { ...look, ...changes };
  }
  function setAlign(align) {
    if (line) throw new Error('Alignment in the middle of a line');
    set({ align });
  }
  function endLine() {
    fed = line ? 0 : fed + 1;
    if (line) paper.lines.push(line);
    line = null;
  }
  function print(character) {
    line ??= { ...look, text: '', columns: 0 };
    if (line.text.trim() === '') Object.assign(line, look);
    line.text += character;
    line.columns += look.width;
  }
  function setSize(size) {
    set({
      width: oneOf([1, 2], Math.floor(size / 16)),
      height: oneOf([1, 2], size % 16),
    });
  }
  function cut() {
    oneOf(['full', 'partial'], next());
    if (paper.fedBeforeCut !== null) throw new Error('A second cut');
    paper.fedBeforeCut = fed;
  }

  const commands = {
    [ESC]: {
      '@': () => set(NORMAL),
      'E': () => set({ isBold: oneOf([false, true], next()) }),
      'M': () => oneOf(['font A'], next()),
      'a': () => setAlign(oneOf(['left', 'centre', 'right'], next())),
      'd': () => Array.from({ length: next() }, endLine),
      't': () => oneOf(['code page 437'], next()),
    },
    [FS]: { '.': () => {} },
    [GS]: { '!': () => setSize(next()), 'V': cut },
  };

  while (at < bytes.length) {
    const byte = next();
    if (byte >= 0x20 && byte <= 0x7e) print(String.fromCharCode(byte));
    else if (byte === 0x0a) endLine();
    // Printers ignore a carriage return. One after a line feed is harmless on any.
    else if (byte === 0x0d && bytes[at - 2] === 0x0a) continue;
    else {
      const command = commands[byte]?.[String.fromCharCode(bytes[at])];
      if (!command) throw new Error(`Unknown command at byte ${at - 1}`);
      at += 1;
      command();
    }
  }
  if (line) throw new Error('The last line is never printed');
  return paper;
}
