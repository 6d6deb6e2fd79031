import { toPlainText } from '../utils/slip';
import type { Slip } from '../utils/slip';
import { shareText } from './share';

/** iOS reaches a printer through the share sheet. Android and the browser have twins of this file. */
export function printSlip(slip: Slip): Promise<void> {
  return shareText(toPlainText(slip));
}
