import { groupThousands } from '@topup/contract';
import type { SalesReport } from '@topup/contract';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import type { ResourceView } from '../../../hooks/useResource';
import { useAreCostsHidden } from '../../../hooks/useShop';
import { useStrings } from '../../../hooks/useStrings';
import { historyStrings } from '../../../strings/history';
import { spacing } from '../../../theme';
import type { ColorName } from '../../../theme';
import { Card, Shimmer, Text } from '../../common';
import { usePeriodName } from '../hooks/usePeriodName';
import type { HistoryFilter } from '../utils/historyFilter';

interface TotalsProps {
  report: ResourceView<SalesReport> & { isUpdating: boolean };
  filter: HistoryFilter;
}

const CARD_HEIGHT = 104;

export function Totals({
  report: { data, error, isUpdating },
  filter,
}: TotalsProps) {
  const strings = useStrings(historyStrings);
  const format = useFormat();
  const areCostsHidden = useAreCostsHidden();
  const periodName = usePeriodName(filter.period);

  const note = (text: string) => (
    <Text size="caption" color="muted">
      {text}
    </Text>
  );
  if (!data) {
    return error ? (
      note(strings.totalsUnavailable)
    ) : (
      <Shimmer rows={1} height={CARD_HEIGHT} />
    );
  }

  const figures: [label: string, amount: number, color?: ColorName][] = [
    [strings.cost, data.cost],
    [strings.sales, data.sales],
    data.profit < 0
      ? [strings.loss, -data.profit, 'failure']
      : [strings.profit, data.profit, 'success'],
  ];
  return (
    <Card role="group" aria-label={strings.totals}>
      <View style={styles.row}>
        <Text size="small" font="bold">
          {periodName}
        </Text>
        <Text size="small" color="secondary">
          {isUpdating
            ? strings.updating
            : strings.salesCount(groupThousands(data.count, format.language))}
        </Text>
      </View>
      <View style={styles.row}>
        {figures
          .filter(([label]) => !areCostsHidden || label === strings.sales)
          .map(([label, amount, color]) => (
            <View key={label}>
              {note(label)}
              <Text
                size="small"
                font="bold"
                color={isUpdating ? 'muted' : color}
              >
                {format.rupiah(amount)}
              </Text>
            </View>
          ))}
      </View>
      {filter.category ? note(strings.totalsIgnoreFilters) : null}
      {error && note(strings.totalsOutdated)}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
