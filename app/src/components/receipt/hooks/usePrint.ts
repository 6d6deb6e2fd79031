import { useState } from 'react';
import { usePreference } from '../../../hooks/usePreference';
import { reportError } from '../../../services/crashReports';
import { printSlip } from '../../../services/printer';
import { openRawBtStorePage } from '../../../services/rawBt';
import type { Slip } from '../../../utils/slip';
import { layOutSlip } from '../utils/layOutSlip';
import type { SlipContent } from '../utils/layOutSlip';

export function usePrint() {
  const [paperWidth] = usePreference('paperWidth');
  const [unprinted, setUnprinted] = useState<Slip>();

  function print(content: SlipContent) {
    const slip = layOutSlip(content, paperWidth);
    // Not reported: Android's error quotes the link, which holds the whole receipt.
    printSlip(slip).catch(() => setUnprinted(slip));
  }

  return {
    print,
    unprinted,
    dismiss: () => setUnprinted(undefined),
    getRawBt: () => openRawBtStorePage().catch(reportError),
  };
}
