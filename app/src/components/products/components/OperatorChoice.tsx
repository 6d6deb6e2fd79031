import { useStrings } from '../../../hooks/useStrings';
import { productStrings } from '../../../strings/products';
import { Chip, ChipRow, Notice } from '../../common';
import type { DestinationForm } from '../hooks/useDestinationForm';
import { OperatorWarning } from './OperatorWarning';

interface OperatorChoiceProps {
  form: DestinationForm;
  isMobile: boolean;
}

export function OperatorChoice({ form, isMobile }: OperatorChoiceProps) {
  const strings = useStrings(productStrings);
  const { operators, detected, operator, chooseOperator } = form;
  if (operators.length < (isMobile ? 1 : 2)) return null;
  const likely = detected.filter((name) => operators.includes(name));
  return (
    <>
      {/* Scrolls in one line only while the chosen operator is sure to lead it. */}
      <ChipRow
        key={likely.join()}
        label={isMobile ? strings.operator : strings.provider}
        wrap={likely.length === 0}
      >
        {[...new Set([...likely, ...operators])].map((name) => (
          <Chip
            key={name}
            label={name}
            selected={name === operator}
            onPress={() => chooseOperator(name)}
          />
        ))}
      </ChipRow>
      {likely.length > 1 && <Notice message={strings.sharedPrefix(likely)} />}
      <OperatorWarning detected={detected} chosen={operator} />
    </>
  );
}
