export function isUuid(text: string): boolean {
  return /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i.test(text);
}

/** A row's number, a page's number or an order's reference. */
export function parseSerial(text = ''): number | null {
  return /^\d{1,15}$/.test(text) ? Number(text) : null;
}
