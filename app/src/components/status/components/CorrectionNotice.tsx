import type { Transaction } from '@topup/contract';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { orderStrings } from '../../../strings/orders';
import { Notice } from '../../common';

interface CorrectionNoticeProps {
  transaction: Transaction;
}

export function CorrectionNotice({
  transaction: { status, correctedAt },
}: CorrectionNoticeProps) {
  const strings = useStrings(orderStrings);
  const format = useFormat();
  if (!correctedAt || status === 'pending') return null;
  return (
    <Notice
      tone="pending"
      icon="edit"
      title={strings.correctedOn(format.shortDateTime(correctedAt))}
      message={strings.corrections[status]}
    />
  );
}
