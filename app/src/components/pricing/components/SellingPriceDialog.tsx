import { SELL_PRICE_MAX, groupThousands, parseRupiah } from '@topup/contract';
import type { Rupiah, Transaction } from '@topup/contract';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../strings/common';
import { pricingStrings } from '../../../strings/pricing';
import { spacing } from '../../../theme';
import {
  AmountField,
  Button,
  ButtonRow,
  Checkbox,
  ChoiceTiles,
  Dialog,
  Notice,
  Text,
} from '../../common';
import { useSaveSellingPrice } from '../hooks/useSaveSellingPrice';
import { isPricedByFee, priceToKeep } from '../utils/keptPrice';
import { Margin } from './Margin';

interface SellingPriceDialogProps {
  /** A successful one. */
  transaction: Transaction;
  /** Prices every successful serial of the transaction's batch. */
  wholeBatch?: boolean;
  onClose: () => void;
}

const MARK_UPS = [1000, 2000, 3000];

export function SellingPriceDialog({
  onClose,
  ...sale
}: SellingPriceDialogProps) {
  const common = useStrings(commonStrings);
  const strings = useStrings(pricingStrings);
  const format = useFormat();
  const isOffline = useIsOffline();
  const save = useSaveSellingPrice(sale);
  const { transaction } = sale;
  const cost = transaction.price;

  const written = (amount: Rupiah) => groupThousands(amount, format.language);
  const { control, handleSubmit, setFocus, setValue, watch } = useForm({
    defaultValues: { price: written(transaction.sellPrice) },
  });
  const [isKept, setIsKept] = useState(false);
  const sellPrice = parseRupiah(watch('price'));
  const keepable = priceToKeep(transaction, sellPrice ?? cost);

  const submit = handleSubmit(async () => {
    if (sellPrice === null) return;
    if (await save.run(sellPrice, isKept ? keepable : null)) onClose();
  });

  return (
    <Dialog
      title={strings.editSellingPrice}
      onClose={onClose}
      onShow={() => setFocus('price')}
      actions={
        <>
          {save.error && (
            <Notice
              tone="failure"
              title={save.isSaleSaved ? strings.keptOnlyForSale : undefined}
              message={format.error(save.error)}
            />
          )}
          {isOffline && !save.error && (
            <Notice
              tone="pending"
              icon="offline"
              message={strings.saveNeedsNetwork}
            />
          )}
          <ButtonRow>
            <Button
              variant="secondary"
              label={common.cancel}
              onPress={onClose}
            />
            <Button
              label={common.save}
              busy={save.isRunning}
              disabled={isOffline}
              onPress={submit}
            />
          </ButtonRow>
        </>
      }
    >
      <AmountField
        selectTextOnFocus
        control={control}
        name="price"
        label={sale.wholeBatch ? strings.priceOfEach : strings.sellingPrice}
        validate={(amount) =>
          amount <= SELL_PRICE_MAX ||
          strings.tooHigh(format.rupiah(SELL_PRICE_MAX))
        }
        onSubmitEditing={submit}
      />
      <View aria-live="polite" style={styles.margin}>
        <Text size="small" color="secondary">
          {strings.cost(format.rupiah(cost))}
        </Text>
        {sellPrice !== null && <Margin cost={cost} sellPrice={sellPrice} />}
      </View>
      <ChoiceTiles
        label={strings.markUps}
        options={MARK_UPS.map((markUp) => ({
          value: cost + markUp,
          label: `+${written(markUp)}`,
        }))}
        value={sellPrice}
        onChange={(price) =>
          setValue('price', written(price), { shouldValidate: true })
        }
      />
      {keepable !== null && (
        <Checkbox
          label={
            isPricedByFee(transaction)
              ? strings.keepFee(format.rupiah(keepable))
              : strings.keepPrice
          }
          checked={isKept}
          onChange={setIsKept}
        />
      )}
      <Text size="caption" color="muted">
        {strings.balanceUntouched}
      </Text>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  margin: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
