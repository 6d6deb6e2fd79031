import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../strings/common';
import { orderStrings } from '../../../strings/orders';
import { Button, Dialog } from '../../common';
import type { Ordering } from '../hooks/usePlaceOrder';

interface BuyAgainDialogProps {
  ordering: Ordering;
}

export function BuyAgainDialog({ ordering }: BuyAgainDialogProps) {
  const strings = useStrings(orderStrings);
  const common = useStrings(commonStrings);
  return (
    <Dialog
      visible={ordering.refusal?.code === 'duplicate_order'}
      title={strings.buyAgainTitle}
      message={strings.buyAgainHelp}
      onClose={ordering.forgetRefusal}
      actions={
        <>
          <Button label={strings.buyAgain} onPress={ordering.repeat} />
          <Button
            variant="secondary"
            label={common.cancel}
            onPress={ordering.forgetRefusal}
          />
        </>
      }
    />
  );
}
