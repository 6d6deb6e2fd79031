import type { Deposit } from '@topup/contract';
import type { ListRenderItem } from 'react-native';
import { useStrings } from '../hooks/useStrings';
import { depositStrings } from '../strings/deposit';
import { PagedList, Screen } from './common';
import { DepositRow, NoMoneyYet, useDeposits } from './deposit';

const renderDeposit: ListRenderItem<Deposit> = ({ item }) => (
  <DepositRow deposit={item} />
);

export function DepositsScreen() {
  const strings = useStrings(depositStrings);
  return (
    <Screen title={strings.listTitle} scroll={false}>
      <PagedList
        list={useDeposits()}
        renderItem={renderDeposit}
        empty={
          <NoMoneyYet
            title={strings.noDeposits}
            message={strings.noDepositsHelp}
          />
        }
      />
    </Screen>
  );
}
