import { useStrings } from '../../../hooks/useStrings';
import { productStrings } from '../../../strings/products';
import { NameChips, Notice } from '../../common';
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
      <NameChips
        key={likely.join()}
        label={isMobile ? strings.operator : strings.provider}
        wrap={likely.length === 0}
        names={[...new Set([...likely, ...operators])]}
        chosen={operator}
        onChoose={chooseOperator}
      />
      {likely.length > 1 && <Notice message={strings.sharedPrefix(likely)} />}
      <OperatorWarning detected={detected} chosen={operator} />
    </>
  );
}
