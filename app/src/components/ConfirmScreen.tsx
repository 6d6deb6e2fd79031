import { useStrings } from '../hooks/useStrings';
import type { ScreenProps } from '../navigation/routes';
import { orderStrings } from '../strings/orders';
import { useInquiry } from './bills';
import { EmptyState, NotLoaded, Screen } from './common';
import { Checkout, ChooseAnother } from './confirm';
import { useCategoryProducts } from './products';

export function ConfirmScreen({ route }: ScreenProps<'Confirm'>) {
  const { categoryCode, productCode, inquiryId, ...chosen } = route.params;
  const strings = useStrings(orderStrings);
  const { loaded, error, refresh } = useCategoryProducts(categoryCode);
  const inquiry = useInquiry(inquiryId);
  const product = loaded?.products.find(({ code }) => code === productCode);

  if (loaded && product && (inquiry.data || !inquiryId)) {
    return (
      <Checkout
        purchase={{
          category: loaded.category,
          product,
          ...chosen,
          inquiry: inquiry.data,
        }}
      />
    );
  }
  return (
    <Screen title={strings.confirm}>
      {loaded && !product ? (
        <EmptyState icon="store" title={strings.productGone}>
          <ChooseAnother category={loaded.category} />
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
