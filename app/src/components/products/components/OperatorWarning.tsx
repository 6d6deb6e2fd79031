import { operatorsServed } from '@topup/contract';
import { useStrings } from '../../../hooks/useStrings';
import { productStrings } from '../../../strings/products';
import { Notice } from '../../common';

interface OperatorWarningProps {
  detected: string[];
  chosen: string | null;
}

export function OperatorWarning({ detected, chosen }: OperatorWarningProps) {
  const strings = useStrings(productStrings);
  const [likeliest] = detected;
  const isServed = operatorsServed(chosen).some((it) => detected.includes(it));
  if (!likeliest || !chosen || isServed) return null;
  return (
    <Notice tone="pending" message={strings.otherOperator(likeliest, chosen)} />
  );
}
