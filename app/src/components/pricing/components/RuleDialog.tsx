import {
  MARKUP_PERCENT_MAX,
  groupThousands,
  parsePercent,
  sellingPriceOf,
} from '@topup/contract';
import type { SellingRule } from '@topup/contract';
import { useState } from 'react';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { pricingStrings } from '../../../strings/pricing';
import { Segmented, Text, TextField } from '../../common';
import { useSaveRule } from '../hooks/useShopPrices';
import { PriceDialog } from './PriceDialog';
import { RemoveButton } from './RemoveButton';

interface RuleDialogProps {
  scope: string;
  title: string;
  rule: SellingRule | undefined;
  onClose: () => void;
}

const SUGGESTED = { amount: 2000, percent: 0, roundTo: 500 };
const STEPS = [1, 100, 500, 1000];
const EXAMPLE_COST = 10_250;

export function RuleDialog({ scope, title, rule, onClose }: RuleDialogProps) {
  const strings = useStrings(pricingStrings);
  const format = useFormat();
  const saving = useSaveRule(scope);
  const start = rule ?? SUGGESTED;
  const [typedPercent, setTypedPercent] = useState(
    start.percent ? format.decimal(start.percent) : ''
  );
  const [roundTo, setRoundTo] = useState(start.roundTo);
  const percent = parsePercent(typedPercent.trim() || '0');
  const isSound = percent !== null && percent <= MARKUP_PERCENT_MAX;

  return (
    <PriceDialog
      waitsForTap
      title={title}
      label={strings.amount}
      initial={start.amount}
      saving={saving}
      onSave={async (amount) =>
        isSound && saving.run({ amount, percent, roundTo })
      }
      onClose={onClose}
    >
      {(amount) => (
        <>
          {isSound && amount !== null && (
            <Text size="small" color="secondary" aria-live="polite">
              {strings.example(
                format.rupiah(EXAMPLE_COST),
                format.rupiah(
                  sellingPriceOf(EXAMPLE_COST, 'fixed', {
                    savedPrice: null,
                    rule: { amount, percent, roundTo },
                  })
                )
              )}
            </Text>
          )}
          <Text size="small" font="semibold" color="secondary">
            {strings.roundTo}
          </Text>
          <Segmented
            label={strings.roundTo}
            options={[...new Set([...STEPS, start.roundTo])].map((step) => ({
              value: step,
              label:
                step === 1
                  ? strings.noRounding
                  : groupThousands(step, format.language),
            }))}
            value={roundTo}
            onChange={setRoundTo}
          />
          <TextField
            label={strings.percent}
            prefix="%"
            inputMode="decimal"
            value={typedPercent}
            error={
              isSound ? undefined : strings.percentInvalid(MARKUP_PERCENT_MAX)
            }
            onChangeText={setTypedPercent}
          />
          {rule && (
            <RemoveButton
              label={strings.removeRule}
              saving={saving}
              onRemoved={onClose}
            />
          )}
        </>
      )}
    </PriceDialog>
  );
}
