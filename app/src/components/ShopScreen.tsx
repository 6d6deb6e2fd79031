import {
  NAME_MAX_LENGTH,
  RECEIPT_FOOTER_MAX_LENGTH,
  tidyLine,
  tidyLines,
} from '@topup/contract';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useIsOffline } from '../hooks/useIsOffline';
import { useStrings } from '../hooks/useStrings';
import { useUser } from '../hooks/useUser';
import type { ScreenProps } from '../navigation/routes';
import { commonStrings } from '../strings/common';
import { receiptStrings } from '../strings/receipt';
import { shopStrings } from '../strings/shop';
import {
  Button,
  DiscardGuard,
  ErrorNotice,
  FormField,
  Screen,
  SectionTitle,
  Text,
} from './common';
import { Paper, PrinterSettings, useSaveShop } from './receipt';

export function ShopScreen({ navigation }: ScreenProps<'Shop'>) {
  const common = useStrings(commonStrings);
  const strings = useStrings(shopStrings);
  const receiptWords = useStrings(receiptStrings);
  const isOffline = useIsOffline();
  const user = useUser();
  const save = useSaveShop();
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, formState, watch } = useForm({
    mode: 'onChange',
    values: {
      shopName: user?.shopName ?? '',
      receiptFooter: user?.receiptFooter ?? '',
    },
    resetOptions: { keepDirtyValues: true },
  });
  const shopName = tidyLine(watch('shopName'));
  const receiptFooter = tidyLines(watch('receiptFooter'));
  const footer = receiptFooter || receiptWords.thanks;

  // After a render, so that the guard has stood down.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const atMost = (length: number) => (typed: string) =>
    tidyLine(typed).length <= length || strings.tooLong(length);

  return (
    <Screen
      title={strings.shopDetails}
      footer={
        <>
          <ErrorNotice error={save.error} />
          <Button
            label={common.save}
            busy={save.isRunning}
            disabled={isOffline || !user}
            onPress={handleSubmit(async () =>
              setIsSaved(await save.run({ shopName, receiptFooter }))
            )}
          />
        </>
      }
    >
      <FormField
        control={control}
        name="shopName"
        label={strings.shopName}
        hint={strings.shopNameHint}
        autoCapitalize="words"
        validate={atMost(NAME_MAX_LENGTH)}
      />
      <FormField
        multiline
        control={control}
        name="receiptFooter"
        label={strings.footer}
        hint={strings.footerHint}
        validate={atMost(RECEIPT_FOOTER_MAX_LENGTH)}
      />
      <PrinterSettings shopName={shopName} footer={footer} />
      <SectionTitle title={strings.preview} />
      <Paper shopName={shopName} title={receiptWords.saleTitle} footer={footer}>
        <Text size="small" color="fadedInk" align="center">
          {strings.saleGoesHere}
        </Text>
      </Paper>
      <DiscardGuard hasChanges={formState.isDirty && !isSaved} />
    </Screen>
  );
}
