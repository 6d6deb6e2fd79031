import { useNavigation } from '@react-navigation/native';
import type { Rupiah } from '@topup/contract';
import { useState } from 'react';
import { useIsBalanceStale } from '../../../hooks/useBalance';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useHasPassed } from '../../../hooks/useServerTime';
import { useAreCostsHidden } from '../../../hooks/useShop';
import { useStrings } from '../../../hooks/useStrings';
import { useWatchlist } from '../../../hooks/useWatchlist';
import type { ScreenProps } from '../../../navigation/routes';
import { commonStrings } from '../../../strings/common';
import { orderStrings } from '../../../strings/orders';
import { watchlistStrings } from '../../../strings/watchlist';
import { InquiryFailure } from '../../bills';
import { Button, Notice, PinPad } from '../../common';
import { OwnerNotice, useUnavailability } from '../../products';
import type { Owner } from '../../products';
import { usePinLockMinutes } from '../hooks/usePinLockMinutes';
import type { Ordering } from '../hooks/usePlaceOrder';
import { mayRepeat, priceEach, totalOf } from '../utils/purchase';
import type { Purchase } from '../utils/purchase';
import { ChooseAnother } from './ChooseAnother';
import { EarlierOrder } from './EarlierOrder';
import { RenewInquiry } from './RenewInquiry';

interface PaymentStepProps {
  purchase: Purchase;
  ordering: Ordering;
  owner: Owner;
  shortfall: Rupiah;
}

/** These get a step of their own, so the PIN pad need not repeat them afterwards. */
const EXPLAINED_ELSEWHERE = [
  'duplicate_order',
  'pin_locked',
  'price_changed',
  'out_of_stock',
];

/** The PIN pad, or whatever stands in its way and the way past that. */
export function PaymentStep({
  purchase,
  ordering,
  owner,
  shortfall,
}: PaymentStepProps) {
  const { product, inquiry } = purchase;
  const { state, refusal } = ordering;
  const navigation = useNavigation<ScreenProps<'Confirm'>['navigation']>();
  const strings = useStrings(orderStrings);
  const common = useStrings(commonStrings);
  const { titles } = useStrings(watchlistStrings);
  const format = useFormat();
  const isOffline = useIsOffline();
  const areCostsHidden = useAreCostsHidden();
  const isBalanceStale = useIsBalanceStale();
  const minutesLeft = usePinLockMinutes();
  const unavailability = useUnavailability(product);
  const hasExpired = useHasPassed(inquiry?.expiresAt);
  const price = priceEach(purchase);
  const [agreedPrice, setAgreedPrice] = useState(price);
  const earlier = useWatchlist().find((order) => mayRepeat(purchase, order));

  if (state === 'sending' || state === 'placed') {
    return <PinPad busy label={titles.sending} onComplete={ordering.place} />;
  }
  if (earlier) return <EarlierOrder order={earlier} />;
  if (minutesLeft > 0) {
    return (
      <>
        <Notice
          tone="failure"
          icon="lock"
          message={format.error({
            code: 'pin_locked',
            details: { minutesLeft },
          })}
        />
        <Button
          variant="secondary"
          label={strings.forgotPin}
          onPress={() => navigation.navigate('ForgotPin')}
        />
      </>
    );
  }
  if (unavailability) {
    return (
      <>
        <Notice tone="failure" message={unavailability} />
        <ChooseAnother category={purchase.category} />
      </>
    );
  }
  const isBillTaken =
    refusal?.code === 'bill_already_paid' ||
    refusal?.code === 'bill_payment_pending';
  if (isBillTaken || owner.state === 'unknown') {
    return (
      <>
        {isBillTaken ? (
          <InquiryFailure error={refusal} />
        ) : (
          <OwnerNotice owner={owner} />
        )}
        <Button
          variant="secondary"
          label={common.back}
          onPress={navigation.goBack}
        />
      </>
    );
  }
  if (inquiry && (hasExpired || refusal?.code === 'inquiry_expired')) {
    return (
      <RenewInquiry expired={inquiry} onRenewed={ordering.forgetRefusal} />
    );
  }
  if (price !== agreedPrice) {
    return (
      <>
        <Notice
          tone="pending"
          icon="tag"
          message={
            areCostsHidden
              ? strings.costMoved(
                  price > agreedPrice,
                  format.rupiah(Math.abs(price - agreedPrice))
                )
              : strings.priceChanged(
                  format.rupiah(agreedPrice),
                  format.rupiah(price)
                )
          }
        />
        <Button
          label={strings.acceptPrice}
          onPress={() => setAgreedPrice(price)}
        />
      </>
    );
  }
  if (shortfall > 0) {
    return (
      <>
        <Notice
          tone="pending"
          icon="wallet"
          message={format.error({
            code: 'balance_too_low',
            details: { shortfall },
          })}
        />
        <Button
          variant="success"
          icon="plus"
          label={common.topUpBalance}
          disabled={isOffline}
          onPress={() =>
            navigation.navigate('TopUp', { purchaseTotal: totalOf(purchase) })
          }
        />
      </>
    );
  }

  const isOutdated = refusal?.code === 'balance_too_low' && !isBalanceStale;
  const refusalMessage =
    refusal && !isOutdated && !EXPLAINED_ELSEWHERE.includes(refusal.code)
      ? format.error(refusal)
      : undefined;
  const request = areCostsHidden
    ? strings.enterPinOnly
    : strings.enterPin(format.rupiah(totalOf(purchase)));
  return (
    <PinPad
      label={isOffline ? strings.needsConnection : request}
      error={state === 'notCharged' ? titles.notCharged : refusalMessage}
      disabled={isOffline || owner.state === 'checking'}
      onComplete={ordering.place}
    />
  );
}
