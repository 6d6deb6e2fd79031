import type { TransactionStatus } from '@topup/contract';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../strings/common';
import { Badge } from './Badge';

export const STATUS_LOOKS = {
  pending: { tone: 'pending', icon: 'clock' },
  success: { tone: 'success', icon: 'checkCircle' },
  refunded: { tone: 'failure', icon: 'refund' },
} as const;

interface StatusBadgeProps {
  status: TransactionStatus;
  /** Replaces the status's own name. */
  label?: string;
}

export function StatusBadge({ status, label }: StatusBadgeProps) {
  const strings = useStrings(commonStrings);
  return (
    <Badge {...STATUS_LOOKS[status]} label={label ?? strings.status[status]} />
  );
}
