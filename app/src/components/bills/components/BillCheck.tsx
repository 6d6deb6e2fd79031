import {
  categoryText,
  destinationRule,
  normaliseDestination,
  parseDestination,
} from '@topup/contract';
import type { BillInquiry, Category, Product } from '@topup/contract';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useHasPassed } from '../../../hooks/useServerTime';
import { useQuote } from '../../../hooks/useShop';
import { useStartPurchase } from '../../../hooks/useStartPurchase';
import { useStrings } from '../../../hooks/useStrings';
import { billStrings } from '../../../strings/bills';
import { commonStrings } from '../../../strings/common';
import { productStrings } from '../../../strings/products';
import { Button, Dialog, FormField, Notice, Screen } from '../../common';
import {
  INPUT_MODES,
  RecentDestinations,
  useRecentDestinations,
  useUnavailability,
} from '../../products';
import { useMakeInquiry } from '../hooks/useInquiry';
import { InquiryCard } from './InquiryCard';
import { InquiryFailure } from './InquiryFailure';
import { StillAskingBiller } from './StillAskingBiller';

interface BillCheckProps {
  category: Category;
  biller: Product;
  /** Given, its bill is checked at once. */
  knownCustomerId: string | undefined;
}

export function BillCheck({
  category,
  biller,
  knownCustomerId,
}: BillCheckProps) {
  const strings = useStrings(billStrings);
  const common = useStrings(commonStrings);
  const { destinationMissing } = useStrings(productStrings);
  const format = useFormat();
  const text = categoryText(category, format.language);
  const rule = destinationRule(category, biller);
  const isOffline = useIsOffline();
  const unavailability = useUnavailability(biller);
  const startPurchase = useStartPurchase();
  const recents = useRecentDestinations(category.code, biller.code);

  const { control, handleSubmit, setValue, watch } = useForm({
    defaultValues: { customerId: knownCustomerId ?? '' },
  });
  const customerId = normaliseDestination(watch('customerId'), rule.kind);
  const [lastInquiry, setLastInquiry] = useState<BillInquiry>();
  // A bill is only ever shown under the number it belongs to.
  const inquiry =
    lastInquiry?.customerId === customerId ? lastInquiry : undefined;
  const quote = useQuote(biller, inquiry?.total ?? 0, 'bill');
  const hasExpired = useHasPassed(inquiry?.expiresAt);
  const [isAskingAgain, setIsAskingAgain] = useState(false);
  const {
    run: inquire,
    isRunning,
    isSlow,
    error,
    abandon,
  } = useMakeInquiry(setLastInquiry);

  useEffect(() => {
    if (knownCustomerId)
      void inquire({ billerCode: biller.code, customerId: knownCustomerId });
  }, [inquire, biller.code, knownCustomerId]);

  const check = handleSubmit((typed) => {
    Keyboard.dismiss();
    setIsAskingAgain(false);
    setLastInquiry(undefined);
    void inquire({
      billerCode: biller.code,
      customerId: normaliseDestination(typed.customerId, rule.kind),
    });
  });

  function pay({ id: inquiryId, total }: BillInquiry) {
    if (hasExpired) return setIsAskingAgain(true);
    startPurchase(
      {
        categoryCode: category.code,
        productCode: biller.code,
        destinations: [customerId],
        inquiryId,
      },
      total
    );
  }

  function judge(typed: string) {
    if (typed.trim() === '') return destinationMissing;
    return parseDestination(typed, rule) !== null || strings.customerIdInvalid;
  }

  return (
    <Screen
      title={biller.name}
      footer={
        <Button
          label={
            inquiry
              ? strings.pay(quote.write(quote.sellPrice))
              : strings.checkBill
          }
          busy={isRunning}
          disabled={isOffline || unavailability !== null}
          onPress={inquiry ? () => pay(inquiry) : check}
        />
      }
    >
      {unavailability && (
        <Notice tone="pending" icon="clock" message={unavailability} />
      )}
      <FormField
        mono
        autoFocus={!knownCustomerId}
        control={control}
        name="customerId"
        label={text.destinationLabel}
        hint={inquiry ? undefined : text.destinationHint}
        inputMode={INPUT_MODES[rule.kind]}
        autoCapitalize="none"
        autoComplete="off"
        validate={judge}
        onChangeText={abandon}
        onSubmitEditing={() => check()}
      />
      {customerId === '' && (
        <RecentDestinations
          recents={recents}
          onChoose={({ destination }) => {
            setValue('customerId', destination);
            void check();
          }}
        />
      )}
      <InquiryFailure error={error} />
      {isSlow && <StillAskingBiller />}
      {inquiry && (
        <InquiryCard inquiry={inquiry} quote={quote} hasExpired={hasExpired} />
      )}
      <Dialog
        visible={isAskingAgain}
        title={strings.expired}
        message={format.error({ code: 'inquiry_expired', details: {} })}
        onClose={() => setIsAskingAgain(false)}
        actions={
          <>
            <Button label={strings.newInquiry} onPress={check} />
            <Button
              variant="secondary"
              label={common.cancel}
              onPress={() => setIsAskingAgain(false)}
            />
          </>
        }
      />
    </Screen>
  );
}
