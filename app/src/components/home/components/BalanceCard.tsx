import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useBalance } from '../../../hooks/useBalance';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../strings/common';
import { homeStrings } from '../../../strings/home';
import { radii, sizes, spacing } from '../../../theme';
import { BigAmount, Button, Card, Shimmer, Text } from '../../common';

interface BalanceCardProps {
  hasFailed: boolean;
}

export function BalanceCard({ hasFailed }: BalanceCardProps) {
  const navigation = useNavigation();
  const strings = useStrings(homeStrings);
  const common = useStrings(commonStrings);
  const balance = useBalance();
  const isOffline = useIsOffline();

  const unknownBalance = hasFailed ? (
    <Text size="title" font="bold" color="muted" align="center">
      {strings.balanceUnavailable}
    </Text>
  ) : (
    <Shimmer rows={1} height={sizes.button} />
  );

  return (
    <Card style={styles.card}>
      <View>
        <Text size="small" color="muted" align="center">
          {common.balance}
        </Text>
        {balance === undefined ? (
          unknownBalance
        ) : (
          <BigAmount testID="balance" amount={balance} />
        )}
      </View>
      <View>
        <Button
          variant="success"
          icon="plus"
          label={common.topUpBalance}
          disabled={isOffline}
          onPress={() => navigation.navigate('TopUp')}
        />
        <View style={styles.links}>
          <Button
            compact
            variant="text"
            icon="bank"
            label={strings.deposits}
            style={styles.link}
            onPress={() => navigation.navigate('Deposits')}
          />
          <Button
            compact
            variant="text"
            icon="list"
            label={strings.statement}
            style={styles.link}
            onPress={() => navigation.navigate('Statement')}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, paddingBottom: spacing.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', marginTop: spacing.xs },
  link: { flexGrow: 1 },
});
