import type { Transaction } from '@topup/contract';
import { lacksCode } from '../../../utils/saleChanges';
import { useReceipt } from '../hooks/useReceipt';
import { receiptSlip } from '../utils/receiptSlip';
import { PrintSlipButton } from './PrintSlipButton';
import type { PrintButtonLooks } from './PrintSlipButton';

interface PrintButtonProps extends PrintButtonLooks {
  sale: Transaction;
}

export function PrintButton({ sale, ...looks }: PrintButtonProps) {
  const receipt = useReceipt(sale);
  return (
    <PrintSlipButton
      {...looks}
      content={receiptSlip(receipt)}
      disabled={looks.disabled || sale.status !== 'success' || lacksCode(sale)}
    />
  );
}
