import jsQR from 'jsqr';
import { PNG } from 'pngjs';

// Shares no code with the server's QRIS module, so that it can disagree with it.

export function readQr(screenshot: Buffer): string {
  const { data, width, height } = PNG.sync.read(screenshot);
  const code = jsQR(new Uint8ClampedArray(data), width, height);
  if (!code) throw new Error('No QR code could be read in the screenshot');
  return code.data;
}

export function tagsOf(payload: string): Record<string, string> {
  if (payload === '') return {};
  const end = 4 + Number(payload.slice(2, 4));
  return {
    [payload.slice(0, 2)]: payload.slice(4, end),
    ...tagsOf(payload.slice(end)),
  };
}

/** CRC-16/CCITT-FALSE, a bit at a time. */
export function crcOf(text: string): string {
  let crc = 0xffff;
  for (const byte of Buffer.from(text)) {
    for (let bit = 7; bit >= 0; bit -= 1) {
      const isCarried = ((crc >> 15) ^ (byte >> bit)) & 1;
      crc = ((crc << 1) & 0xffff) ^ (isCarried ? 0x1021 : 0);
    }
  }
  return crc.toString(16).toUpperCase().padStart(4, '0');
}
