import type { SlipContent } from './layOutSlip';
import { writtenSerial } from './receiptModel';
import type { Receipt } from './receiptModel';

export function receiptSlip(receipt: Receipt): SlipContent {
  const { serial } = receipt;
  return [
    [{ centred: receipt.shopName, isBold: true }, { centred: receipt.title }],
    receipt.details,
    serial
      ? [
          { centred: serial.label },
          { serial: writtenSerial(serial), isDouble: serial.isLarge },
        ]
      : [],
    [...receipt.charges, { ...receipt.total, isBold: true }],
    [{ centred: receipt.notice }],
    [{ centred: receipt.footer }],
  ];
}
