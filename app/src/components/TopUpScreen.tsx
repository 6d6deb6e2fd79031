import {
  DEPOSIT_MAX,
  DEPOSIT_MIN,
  groupThousands,
  parseRupiah,
} from '@topup/contract';
import type { DepositMethod, Rupiah } from '@topup/contract';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useBalance, useOwed } from '../hooks/useBalance';
import { useCatalogue } from '../hooks/useCatalogue';
import { useFormat } from '../hooks/useFormat';
import { useIsOffline } from '../hooks/useIsOffline';
import { useStrings } from '../hooks/useStrings';
import type { ScreenProps } from '../navigation/routes';
import { commonStrings } from '../strings/common';
import { depositStrings } from '../strings/deposit';
import {
  AmountField,
  Button,
  ChoiceTiles,
  EmptyState,
  IconButton,
  NotLoaded,
  Notice,
  Screen,
  SectionTitle,
} from './common';
import {
  DepositRefusal,
  MethodPicker,
  OwedNotice,
  QUICK_AMOUNTS,
  Shortfall,
  depositCovering,
  useCreateDeposit,
} from './deposit';

export function TopUpScreen({ navigation, route }: ScreenProps<'TopUp'>) {
  const common = useStrings(commonStrings);
  const strings = useStrings(depositStrings);
  const format = useFormat();
  const isOffline = useIsOffline();
  const catalogue = useCatalogue();
  const methods = catalogue.data?.depositMethods;
  const balance = useBalance() ?? 0;
  const owed = useOwed();
  const shortfall = route.params
    ? route.params.purchaseTotal + owed - balance
    : 0;

  const written = (amount: Rupiah) => groupThousands(amount, format.language);
  const { control, handleSubmit, setValue, watch } = useForm({
    defaultValues: {
      amount: shortfall > 0 ? written(depositCovering(shortfall)) : '',
    },
  });
  const [picked, setPicked] = useState<DepositMethod>();
  const [isMethodMissing, setIsMethodMissing] = useState(false);
  const method = methods?.length === 1 ? methods[0] : picked;
  const amount = parseRupiah(watch('amount'));
  const create = useCreateDeposit(({ id }) =>
    navigation.replace('Deposit', { depositId: id })
  );

  const submit = handleSubmit(async () => {
    Keyboard.dismiss();
    setIsMethodMissing(!method);
    if (method && amount !== null) await create.run({ amount, method });
  });

  function depositInstead(nearest: Rupiah) {
    setValue('amount', written(nearest));
    if (method) void create.run({ amount: nearest, method });
  }

  return (
    <Screen
      title={common.topUpBalance}
      headerActions={
        <IconButton
          icon="history"
          label={strings.listTitle}
          onPress={() => navigation.navigate('Deposits')}
        />
      }
      footer={
        <>
          {isMethodMissing && !method && (
            <Notice tone="failure" message={strings.chooseMethod} />
          )}
          {create.error && (
            <DepositRefusal error={create.error} onDeposit={depositInstead} />
          )}
          <Button
            label={common.continue}
            busy={create.isRunning}
            disabled={isOffline || !methods?.length}
            onPress={submit}
          />
        </>
      }
    >
      <OwedNotice />
      {route.params && <Shortfall amount={shortfall} />}
      <AmountField
        control={control}
        name="amount"
        label={strings.amount}
        placeholder="0"
        hint={strings.limits(
          format.rupiah(DEPOSIT_MIN),
          format.rupiah(DEPOSIT_MAX)
        )}
        validate={(typed) =>
          (typed >= DEPOSIT_MIN && typed <= DEPOSIT_MAX) ||
          format.error({ code: 'amount_out_of_range', details: {} })
        }
        onChangeText={create.clearError}
      />
      <ChoiceTiles
        label={strings.quickAmounts}
        options={QUICK_AMOUNTS.map((value) => ({
          value,
          label: written(value),
        }))}
        value={amount}
        onChange={(quick) => {
          setValue('amount', written(quick), { shouldValidate: true });
          create.clearError();
        }}
      />
      <SectionTitle title={strings.payWith} />
      {!methods && (
        <NotLoaded error={catalogue.error} onRetry={catalogue.refresh} />
      )}
      {methods?.length === 0 && (
        <EmptyState
          icon="bank"
          title={strings.noMethods}
          message={strings.noMethodsHelp}
        />
      )}
      {methods?.length ? (
        <MethodPicker
          methods={methods}
          chosen={method}
          onChoose={(chosen) => {
            setPicked(chosen);
            create.clearError();
          }}
        />
      ) : null}
    </Screen>
  );
}
