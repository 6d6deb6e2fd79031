import type { LedgerEntry } from '@topup/contract';
import type { ListRenderItem } from 'react-native';
import { useStrings } from '../hooks/useStrings';
import { depositStrings } from '../strings/deposit';
import { PagedList, Screen } from './common';
import { NoMoneyYet, StatementRow, useStatement } from './deposit';

const renderEntry: ListRenderItem<LedgerEntry> = ({ item }) => (
  <StatementRow entry={item} />
);

export function StatementScreen() {
  const strings = useStrings(depositStrings);
  return (
    <Screen title={strings.statement} scroll={false}>
      <PagedList
        list={useStatement()}
        renderItem={renderEntry}
        empty={
          <NoMoneyYet
            title={strings.noEntries}
            message={strings.noEntriesHelp}
          />
        }
      />
    </Screen>
  );
}
