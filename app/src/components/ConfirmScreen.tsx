import { useStrings } from '../hooks/useStrings';
import type { ScreenProps } from '../navigation/routes';
import { orderStrings } from '../strings/orders';
import { useInquiry } from './bills';
import { Button, EmptyState, NotLoaded, Screen } from './common';
import { Checkout } from './confirm';
import { useCategoryProducts } from './products';

export function ConfirmScreen({ route, navigation }: ScreenProps<'Confirm'>) {
  const { categoryCode, productCode, destinations, zoneId, inquiryId } =
    route.params;
  const strings = useStrings(orderStrings);
  const { loaded, error, refresh } = useCategoryProducts(categoryCode);
  const inquiry = useInquiry(inquiryId);
  const product = loaded?.products.find(({ code }) => code === productCode);

  if (loaded && product && (inquiry.data || !inquiryId)) {
    return (
      <Checkout
        key={inquiryId}
        purchase={{
          category: loaded.category,
          product,
          destinations,
          zoneId,
          inquiry: inquiry.data,
        }}
      />
    );
  }
  return (
    <Screen title={strings.confirm}>
      {loaded && !product ? (
        <EmptyState icon="store" title={strings.productGone}>
          <Button label={strings.chooseAnother} onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <NotLoaded
          error={error ?? inquiry.error}
          onRetry={() => Promise.all([refresh(), inquiry.refresh()])}
        />
      )}
    </Screen>
  );
}
