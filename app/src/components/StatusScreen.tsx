import { categoryText } from '@topup/contract';
import { useCategoryOfSale } from '../hooks/useCatalogue';
import { useLanguage } from '../hooks/useLanguage';
import { useMarkSeen } from '../hooks/useMarkSeen';
import { useStrings } from '../hooks/useStrings';
import { useTransaction } from '../hooks/useTransaction';
import type { ScreenProps } from '../navigation/routes';
import { orderStrings } from '../strings/orders';
import { isFlagged, standingOf } from '../utils/saleChanges';
import { Button, NotLoaded, Notice, Screen } from './common';
import { CustomerNotes, Problems, ReportProblem } from './counter';
import { SellingPriceControl } from './pricing';
import {
  CorrectionNotice,
  FlaggedNotice,
  OrderAgain,
  SerialCard,
  StatusActions,
  StatusHero,
  TransactionDetails,
} from './status';

export function StatusScreen({ route, navigation }: ScreenProps<'Status'>) {
  const strings = useStrings(orderStrings);
  const language = useLanguage();
  const {
    data: transaction,
    error,
    refresh,
  } = useTransaction(route.params.transactionId);
  const category = useCategoryOfSale(transaction?.categoryCode);
  useMarkSeen(transaction && [transaction]);

  if (!transaction) {
    return (
      <Screen title={strings.statusTitle}>
        <NotLoaded error={error} onRetry={refresh} />
      </Screen>
    );
  }

  const { batchId } = transaction;
  const notice = category && categoryText(category, language).notice;
  return (
    <Screen
      title={strings.statusTitle}
      onRefresh={refresh}
      tells={({ id }) => id === transaction.id}
      footer={<StatusActions transaction={transaction} />}
    >
      <StatusHero transaction={transaction} />
      <CorrectionNotice transaction={transaction} />
      {isFlagged(transaction) && <FlaggedNotice transaction={transaction} />}
      <Problems sale={transaction} />
      {standingOf(transaction) === 'success' && (
        <>
          <SerialCard transaction={transaction} />
          {notice && !transaction.awaitsCode ? (
            <Notice message={notice} />
          ) : null}
        </>
      )}
      <SellingPriceControl transaction={transaction} />
      <CustomerNotes sale={transaction} />
      <TransactionDetails transaction={transaction} />
      {transaction.status === 'success' && (
        <OrderAgain transaction={transaction} />
      )}
      {batchId && (
        <Button
          variant="text"
          icon="layers"
          label={strings.seeBatch}
          onPress={() =>
            navigation.navigate('Batch', { batchId }, { pop: true })
          }
        />
      )}
      <ReportProblem sale={transaction} />
    </Screen>
  );
}
