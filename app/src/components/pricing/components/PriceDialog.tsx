import { SELL_PRICE_MAX, groupThousands, parseRupiah } from '@topup/contract';
import type { Rupiah } from '@topup/contract';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { pricingStrings } from '../../../strings/pricing';
import { spacing } from '../../../theme';
import { AmountField, ChoiceTiles, SaveDialog, Text } from '../../common';
import type { SaveDialogProps } from '../../common';
import { doubtAbout } from '../utils/doubt';
import type { Doubt } from '../utils/doubt';
import { DoubtQuestion } from './DoubtQuestion';
import { Margin } from './Margin';

interface PriceDialogProps extends Pick<
  SaveDialogProps,
  'title' | 'saving' | 'errorTitle' | 'onClose'
> {
  label: string;
  initial: Rupiah;
  /** Absent when the figure is a fee or a mark-up. */
  cost?: Rupiah;
  hidesCost?: boolean;
  /** The keyboard would cover the fields below. */
  waitsForTap?: boolean;
  /** The dialog closes when this gives true. */
  onSave: (amount: Rupiah) => Promise<boolean>;
  /** Further controls, given the figure as far as it can be read. */
  children: (amount: Rupiah | null) => ReactNode;
}

const MARK_UPS = [1000, 2000, 3000];

/** Asks for a selling price, a fee or a mark-up, and questions one that looks like a slip. */
export function PriceDialog({
  label,
  initial,
  cost,
  hidesCost,
  waitsForTap,
  onSave,
  children,
  ...dialog
}: PriceDialogProps) {
  const strings = useStrings(pricingStrings);
  const format = useFormat();
  const written = (figure: Rupiah) => groupThousands(figure, format.language);
  const { control, handleSubmit, setFocus, setValue, watch } = useForm({
    defaultValues: { price: written(initial) },
  });
  const amount = parseRupiah(watch('price'));
  const [doubt, setDoubt] = useState<Doubt>();

  function fill(figure: Rupiah) {
    setDoubt(undefined);
    setValue('price', written(figure), { shouldValidate: true });
  }

  async function save(figure: Rupiah) {
    if (doubt) fill(figure);
    if (await onSave(figure)) dialog.onClose();
  }

  const submit = handleSubmit(async () => {
    if (amount === null) return;
    const slip = doubtAbout(amount, cost);
    if (slip) setDoubt(slip);
    else await save(amount);
  });

  return (
    <SaveDialog
      {...dialog}
      onShow={() => waitsForTap || setFocus('price')}
      onSave={submit}
      question={
        doubt && (
          <DoubtQuestion
            {...doubt}
            onChoose={save}
            onChange={() => setDoubt(undefined)}
          />
        )
      }
    >
      <AmountField
        selectTextOnFocus
        control={control}
        name="price"
        label={label}
        validate={(figure) =>
          figure <= SELL_PRICE_MAX ||
          strings.tooHigh(format.rupiah(SELL_PRICE_MAX))
        }
        onChangeText={() => setDoubt(undefined)}
        onSubmitEditing={submit}
      />
      {!hidesCost && cost !== undefined && (
        <View aria-live="polite" style={styles.margin}>
          <Text size="small" color="secondary">
            {strings.cost(format.rupiah(cost))}
          </Text>
          {amount !== null && <Margin cost={cost} sellPrice={amount} />}
        </View>
      )}
      {!hidesCost && (
        <ChoiceTiles
          label={strings.markUps}
          options={MARK_UPS.map((markUp) => ({
            value: (cost ?? 0) + markUp,
            label: `+${written(markUp)}`,
          }))}
          value={amount}
          onChange={fill}
        />
      )}
      {children(amount)}
    </SaveDialog>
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
