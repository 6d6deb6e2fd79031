import type { Bill, Rupiah } from '@topup/contract';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { billStrings } from '../../../strings/bills';
import { tariffAndPower } from '../../../utils/destinations';
import { DetailRow } from '../../common';
import { readablePeriods } from '../utils/periods';

interface BillRowsProps {
  bill: Bill;
  /** What is shown as paid, if not the bill's total. The shop's fee is then part of the admin fee, as on the receipt. */
  total?: Rupiah;
}

/** The amount, penalty and admin fee add up to the bill's total. */
export function BillRows({ bill, total = bill.total }: BillRowsProps) {
  const strings = useStrings(billStrings);
  const { rupiah, language } = useFormat();
  const adminFee = bill.adminFee + total - bill.total;
  return (
    <>
      <DetailRow
        label={strings.period}
        value={readablePeriods(bill.period, language)}
      />
      <DetailRow label={strings.tariff} value={tariffAndPower(bill)} />
      <DetailRow label={strings.meterReading} value={bill.meterReading} />
      <DetailRow label={strings.members} value={bill.members} />
      <DetailRow
        label={strings.amount}
        value={rupiah(bill.amount - bill.penalty)}
      />
      {bill.penalty > 0 && (
        <DetailRow label={strings.penalty} value={rupiah(bill.penalty)} />
      )}
      {adminFee >= 0 && (
        <DetailRow label={strings.adminFee} value={rupiah(adminFee)} />
      )}
    </>
  );
}
