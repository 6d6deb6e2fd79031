import { useStrings } from '../hooks/useStrings';
import type { ScreenProps } from '../navigation/routes';
import { billStrings } from '../strings/bills';
import { BillCheck, BillerPicker } from './bills';
import { NotLoaded, Screen } from './common';
import { useCategoryProducts } from './products';

export function BillInquiryScreen({ route }: ScreenProps<'BillInquiry'>) {
  const { categoryCode, billerCode, customerId } = route.params;
  const strings = useStrings(billStrings);
  const { name, loaded, error, refresh } = useCategoryProducts(categoryCode);
  const biller = loaded?.products.find(({ code }) => code === billerCode);

  if (loaded && biller) {
    return (
      <BillCheck
        category={loaded.category}
        biller={biller}
        knownCustomerId={customerId}
      />
    );
  }
  return (
    <Screen title={name ?? strings.bills} scroll={!loaded}>
      {loaded ? (
        <BillerPicker {...loaded} />
      ) : (
        <NotLoaded error={error} onRetry={refresh} />
      )}
    </Screen>
  );
}
