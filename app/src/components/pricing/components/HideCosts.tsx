import { usePreference } from '../../../hooks/usePreference';
import { useStrings } from '../../../hooks/useStrings';
import { pricingStrings } from '../../../strings/pricing';
import { Checkbox } from '../../common';

export function HideCosts() {
  const strings = useStrings(pricingStrings);
  const [areHidden, setAreHidden] = usePreference('areCostsHidden');
  return (
    <Checkbox
      label={strings.hideCosts}
      checked={areHidden}
      onChange={setAreHidden}
    />
  );
}
