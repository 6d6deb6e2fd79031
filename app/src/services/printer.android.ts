import { Linking } from 'react-native';
import { toEscPos } from '../utils/escPos';
import type { Slip } from '../utils/slip';

/** RawBT holds the link to the printer. Resolving means that it opened, not that paper came out. */
export async function printSlip(slip: Slip): Promise<void> {
  await Linking.openURL(`rawbt:base64,${btoa(toEscPos(slip))}`);
}
