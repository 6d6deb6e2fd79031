import type { Rupiah } from '@topup/contract';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { pricingStrings } from '../../../strings/pricing';
import { Button, Notice } from '../../common';
import type { Doubt } from '../utils/doubt';

interface DoubtQuestionProps extends Doubt {
  onChoose: (amount: Rupiah) => void;
  onChange: () => void;
}

/** The safe answer takes Save's place, where a second tap would land. */
export function DoubtQuestion({
  typed,
  meant,
  onChoose,
  onChange,
}: DoubtQuestionProps) {
  const strings = useStrings(pricingStrings);
  const { rupiah } = useFormat();
  return (
    <>
      <Notice
        tone="pending"
        message={
          meant
            ? strings.didYouMean(rupiah(meant))
            : strings.farTooLow(rupiah(typed))
        }
      />
      <Button
        compact
        variant="secondary"
        label={strings.keepTyped(rupiah(typed))}
        onPress={() => onChoose(typed)}
      />
      <Button
        compact
        label={meant ? strings.useMeant(rupiah(meant)) : strings.change}
        onPress={() => (meant ? onChoose(meant) : onChange())}
      />
    </>
  );
}
