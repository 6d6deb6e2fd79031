import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** A long list's separator. The list would leave a `gap` out when it works out where its rows are. */
export function RowSpace() {
  return <View style={styles.space} />;
}

const styles = StyleSheet.create({ space: { height: spacing.sm } });
