import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../strings/common';
import { sizes, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  actions?: ReactNode;
}

export function ScreenHeader({ title, actions }: ScreenHeaderProps) {
  const strings = useStrings(commonStrings);
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState((state) => state.routes[0]?.key === key);
  return (
    <View style={styles.header}>
      {!isFirst && (
        <IconButton
          icon="back"
          label={strings.back}
          onPress={navigation.goBack}
        />
      )}
      <Text
        role="heading"
        size="heading"
        font="bold"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={[styles.title, isFirst && styles.inset]}
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, paddingHorizontal: spacing.xs },
  inset: { paddingLeft: spacing.md },
});
