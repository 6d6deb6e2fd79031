import { amountFault, parseRupiah } from '@topup/contract';
import type { Category, Product, Rupiah } from '@topup/contract';
import { useForm } from 'react-hook-form';
import { useFormat } from '../../../hooks/useFormat';
import { useStartPurchase } from '../../../hooks/useStartPurchase';
import { useAreCostsHidden } from '../../../hooks/useShop';
import { useStrings } from '../../../hooks/useStrings';
import type { PurchaseParams } from '../../../navigation/routes';
import { commonStrings } from '../../../strings/common';
import { productStrings } from '../../../strings/products';
import { AmountField, Button, ButtonRow, Dialog } from '../../common';
import { useOwner } from '../hooks/useOwner';

interface AmountDialogProps {
  category: Category;
  product: Product;
  purchase: PurchaseParams;
  onClose: () => void;
}

export function AmountDialog({
  category,
  product,
  purchase,
  onClose,
}: AmountDialogProps) {
  const strings = useStrings(productStrings);
  const common = useStrings(commonStrings);
  const { rupiah } = useFormat();
  const areCostsHidden = useAreCostsHidden();
  const startPurchase = useStartPurchase();
  const [destination] = purchase.destinations;
  const owner = useOwner(category, product.operator, destination);
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { amount: '' },
  });
  const { openAmount, basePrice: fee } = product;
  if (!openAmount) return null;

  const range = strings.amountRange(
    rupiah(openAmount.min),
    rupiah(openAmount.max)
  );
  const messages = { range, step: strings.amountStep(rupiah(openAmount.step)) };
  const submit = handleSubmit((typed) => {
    const amount = parseRupiah(typed.amount) as Rupiah;
    onClose();
    startPurchase({ ...purchase, amount }, amount + fee);
  });

  return (
    <Dialog
      title={product.name}
      message={
        owner.state === 'found'
          ? `${destination} · ${owner.customerName}`
          : destination
      }
      onClose={onClose}
      onShow={() => setFocus('amount')}
      actions={
        <ButtonRow>
          <Button variant="secondary" label={common.cancel} onPress={onClose} />
          <Button label={common.continue} onPress={submit} />
        </ButtonRow>
      }
    >
      <AmountField
        control={control}
        name="amount"
        label={strings.amount}
        hint={
          areCostsHidden ? range : `${range}. ${strings.plusFee(rupiah(fee))}.`
        }
        validate={(amount) => {
          const fault = amountFault(amount, openAmount);
          return fault ? messages[fault] : true;
        }}
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
