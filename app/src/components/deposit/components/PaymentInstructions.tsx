import { BANK_NAMES, isBankMethod } from '@topup/contract';
import type { Deposit } from '@topup/contract';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { depositStrings } from '../../../strings/deposit';
import { PayAmount } from './PayAmount';
import { PayeeNumber } from './PayeeNumber';
import { QrPlate } from './QrPlate';
import { Steps } from './Steps';

interface PaymentInstructionsProps {
  deposit: Deposit;
}

export function PaymentInstructions({ deposit }: PaymentInstructionsProps) {
  const strings = useStrings(depositStrings);
  const seller = useCatalogue().data?.sellerName ?? '';
  const amount = useFormat().rupiah(deposit.payAmount);
  const { method, accountNumber, accountHolder, payeeName } = deposit;

  if (isBankMethod(method) && accountNumber) {
    return (
      <>
        <PayAmount deposit={deposit} />
        <PayeeNumber
          label={strings.accountAt(BANK_NAMES[method])}
          number={accountNumber}
          what={strings.accountNumberName}
          note={accountHolder && strings.heldBy(accountHolder)}
        />
        <Steps
          isAutomatic={deposit.isAutomatic}
          steps={strings.bankSteps(BANK_NAMES[method], amount)}
        />
      </>
    );
  }
  if (deposit.qrString) {
    return (
      <>
        <QrPlate
          qrString={deposit.qrString}
          merchant={payeeName}
          amount={deposit.payAmount}
        />
        <Steps
          isAutomatic={deposit.isAutomatic}
          steps={strings.qrisSteps(amount)}
        />
      </>
    );
  }
  if (deposit.payCode) {
    return (
      <>
        <PayeeNumber
          label={strings.paymentCode}
          number={deposit.payCode}
          what={strings.paymentCodeName}
          note={payeeName}
        />
        <PayAmount deposit={deposit} />
        <Steps
          isAutomatic={deposit.isAutomatic}
          steps={strings.storeSteps(payeeName ?? '', seller, amount)}
        />
      </>
    );
  }
  return null;
}
