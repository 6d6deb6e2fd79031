import type { Slip, SlipLine } from '../utils/slip';

interface PageElement {
  id: string;
  textContent: string;
  style: Record<string, string>;
  prepend(...children: PageElement[]): void;
  remove(): void;
}

declare const document: {
  body: PageElement;
  createElement(tag: 'div'): PageElement;
  getElementById(id: string): PageElement | null;
};
declare const window: {
  print(): void;
  addEventListener(type: string, hear: () => void, isFirst: true): void;
};

const removeSlip = () => document.getElementById('slip')?.remove();

function lineElement({ text, isCentred, isBold, isDouble }: SlipLine) {
  const line = document.createElement('div');
  line.textContent = text;
  if (isCentred) line.style.textAlign = 'center';
  if (isBold) line.style.fontWeight = 'bold';
  if (isDouble) line.style.fontSize = '2em';
  return line;
}

/** While the slip is in the page, the stylesheet prints it and nothing else. */
export async function printSlip({ columns, lines }: Slip): Promise<void> {
  removeSlip();
  const slip = document.createElement('div');
  slip.id = 'slip';
  slip.style.width = `${columns}ch`;
  slip.prepend(...lines.map(lineElement));
  document.body.prepend(slip);
  // A phone's browser may draw the page after print() returns, so the slip stays until the user is back.
  window.addEventListener('pointerdown', removeSlip, true);
  window.addEventListener('keydown', removeSlip, true);
  window.print();
}
