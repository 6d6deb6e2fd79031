import { SECOND_MS } from '@topup/contract';
import { useEffect, useState } from 'react';
import { copyText } from '../services/clipboard';

const CONFIRMATION_MS = 2 * SECOND_MS;

export function useCopy(text: string) {
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  function copy() {
    copyText(text);
    setIsCopied(true);
  }

  return { copy, isCopied };
}
