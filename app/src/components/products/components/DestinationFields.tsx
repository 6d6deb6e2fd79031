import { categoryText } from '@topup/contract';
import type { Category } from '@topup/contract';
import { useWatch } from 'react-hook-form';
import { useLanguage } from '../../../hooks/useLanguage';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../strings/common';
import { productStrings } from '../../../strings/products';
import { FormField, IconButton } from '../../common';
import type { DestinationForm } from '../hooks/useDestinationForm';
import { INPUT_MODES } from '../utils/destinationInput';
import { OperatorChoice } from './OperatorChoice';
import { RecentDestinations } from './RecentDestinations';
import { TypedOwner } from './TypedOwner';

interface DestinationFieldsProps {
  category: Category;
  form: DestinationForm;
}

export function DestinationFields({ category, form }: DestinationFieldsProps) {
  const strings = useStrings(productStrings);
  const common = useStrings(commonStrings);
  const { destinationLabel, destinationHint } = categoryText(
    category,
    useLanguage()
  );
  const { control } = form;
  const isEmpty = useWatch({
    control,
    name: 'destination',
    compute: (typed) => typed === '',
  });
  return (
    <>
      <FormField
        mono
        autoFocus={isEmpty}
        control={control}
        name="destination"
        label={destinationLabel}
        hint={destinationHint}
        inputMode={INPUT_MODES[category.destinationKind]}
        autoCapitalize="none"
        autoComplete="off"
        onChangeText={form.onDestinationTyped}
        trailing={
          !isEmpty && (
            <IconButton
              icon="close"
              color="muted"
              label={common.clear}
              onPress={form.clear}
            />
          )
        }
      />
      {isEmpty && (
        <RecentDestinations
          recents={form.recents}
          onChoose={form.chooseRecent}
        />
      )}
      <OperatorChoice form={form} isMobile={category.detectsOperator} />
      {category.hasNameLookup && (
        <TypedOwner
          category={category}
          operator={form.operator}
          control={control}
        />
      )}
      {form.needsZone && (
        <FormField
          mono
          control={control}
          name="zoneId"
          label={strings.zone}
          autoCapitalize="none"
          autoComplete="off"
          onChangeText={() => form.clearErrors('zoneId')}
        />
      )}
    </>
  );
}
