import type { SavedPrice } from '@topup/contract';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../strings/common';
import { pricingStrings } from '../../../strings/pricing';
import { Button, ButtonRow, Dialog, ErrorNotice } from '../../common';
import { useRemoveSavedPrice } from '../hooks/useSavedPrices';

interface RemovePriceDialogProps {
  saved: SavedPrice;
  onClose: () => void;
}

export function RemovePriceDialog({ saved, onClose }: RemovePriceDialogProps) {
  const common = useStrings(commonStrings);
  const strings = useStrings(pricingStrings);
  const remove = useRemoveSavedPrice(onClose);
  return (
    <Dialog
      title={strings.removeTitle}
      message={strings.removeHelp(saved.productName)}
      onClose={onClose}
      actions={
        <ButtonRow>
          <Button variant="secondary" label={common.cancel} onPress={onClose} />
          <Button
            variant="danger"
            label={strings.remove}
            busy={remove.isRunning}
            onPress={() => remove.run(saved.productCode)}
          />
        </ButtonRow>
      }
    >
      <ErrorNotice error={remove.error} />
    </Dialog>
  );
}
