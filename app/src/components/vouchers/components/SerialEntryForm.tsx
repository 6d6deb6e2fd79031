import { sortSerials } from '@topup/contract';
import type { DestinationRule, Product } from '@topup/contract';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useQuote } from '../../../hooks/useShop';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../strings/common';
import { voucherStrings } from '../../../strings/vouchers';
import {
  Button,
  DetailRow,
  DiscardGuard,
  ErrorNotice,
  Screen,
  Segmented,
} from '../../common';
import { useSerialOrder } from '../hooks/useSerialOrder';
import { ENTRY_MODES, readSerialForm } from '../utils/serialForm';
import type { SerialForm } from '../utils/serialForm';
import type { EntryFault } from '../utils/serialRange';
import { SerialFields } from './SerialFields';
import { SerialGuide } from './SerialGuide';
import { SerialProblems } from './SerialProblems';
import { SerialTotal } from './SerialTotal';

interface SerialEntryFormProps {
  product: Product;
  rule: DestinationRule;
}

/** More typing cannot mend these, so they are shown without waiting for Continue. */
const FINAL_FAULTS: EntryFault[] = ['reversed', 'tooMany'];

export function SerialEntryForm({ product, rule }: SerialEntryFormProps) {
  const strings = useStrings(voucherStrings);
  const common = useStrings(commonStrings);
  const quote = useQuote(product, product.basePrice);
  const isOffline = useIsOffline();
  const serialOrder = useSerialOrder(product);
  const [hasTried, setHasTried] = useState(false);
  const { control, watch, setValue } = useForm<SerialForm>({
    defaultValues: { mode: 'one', first: '', last: '', list: '' },
  });

  const form = watch();
  const entry = readSerialForm(form, rule);
  const refusal = 'fault' in entry ? entry : undefined;
  const fault = refusal?.fault;
  const serials = sortSerials('serials' in entry ? entry.serials : [], rule);
  const showsFault = fault && (hasTried || FINAL_FAULTS.includes(fault));
  const hasWork = serials.valid.length > 0 || refusal?.line !== undefined;

  function submit() {
    setHasTried(fault !== undefined);
    // The keyboard would cover the reason.
    if (refusal?.line) Keyboard.dismiss();
    if (!fault) void serialOrder.check.run(serials);
  }

  return (
    <Screen
      title={strings.serialsTitle}
      footer={
        <>
          <ErrorNotice error={serialOrder.check.error} />
          {serials.valid.length > 0 && (
            <SerialTotal count={serials.valid.length} product={product} />
          )}
          <Button
            label={common.continue}
            busy={serialOrder.check.isRunning}
            disabled={isOffline}
            onPress={submit}
          />
        </>
      }
    >
      <DetailRow
        label={product.name}
        value={strings.each(quote.write(quote.sellPrice))}
      />
      <Segmented
        label={strings.mode}
        options={ENTRY_MODES.map((value) => ({
          value,
          label: strings.modes[value],
        }))}
        value={form.mode}
        onChange={(mode) => {
          setValue('mode', mode);
          setHasTried(false);
        }}
      />
      <SerialFields
        control={control}
        mode={form.mode}
        rule={rule}
        refusal={showsFault ? refusal : undefined}
      />
      <SerialGuide />
      <SerialProblems serialOrder={serialOrder} />
      <DiscardGuard hasChanges={hasWork && !serialOrder.hasContinued} />
    </Screen>
  );
}
