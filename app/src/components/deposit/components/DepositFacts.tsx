import type { Deposit } from '@topup/contract';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { depositStrings } from '../../../strings/deposit';
import { Card, DetailRow, Notice } from '../../common';
import { methodName } from '../utils/methods';
import { heldPaymentsOf } from '../utils/payments';

interface DepositFactsProps {
  deposit: Deposit;
}

/** What support asks for, and when to turn to them. */
export function DepositFacts({ deposit }: DepositFactsProps) {
  const strings = useStrings(depositStrings);
  const format = useFormat();
  const contact = useCatalogue().data?.supportContact;
  const { reference, paidAt } = deposit;
  const hasHeld = heldPaymentsOf(deposit).length > 0;
  return (
    <>
      <Card>
        <DetailRow
          label={strings.method}
          value={methodName(deposit.method, strings)}
        />
        <DetailRow
          label={strings.amount}
          value={format.rupiah(deposit.payAmount)}
        />
        <DetailRow mono label={strings.reference} value={reference} />
        <DetailRow
          label={strings.created}
          value={format.dateTime(deposit.createdAt)}
        />
        <DetailRow
          label={strings.paidAt}
          value={paidAt && format.dateTime(paidAt)}
        />
      </Card>
      {hasHeld && (
        <Notice icon="help" message={strings.heldHelp(reference, contact)} />
      )}
      {deposit.status !== 'paid' && !hasHeld && (
        <Notice
          icon="help"
          title={strings.wrongPayment}
          message={strings.wrongPaymentHelp(reference, contact)}
        />
      )}
    </>
  );
}
