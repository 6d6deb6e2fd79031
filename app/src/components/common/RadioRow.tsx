import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';
import type { IconName } from './iconPaths';

interface RadioRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isChosen: boolean;
  onPress: () => void;
}

export function RadioRow({ isChosen, onPress, ...row }: RadioRowProps) {
  return (
    <Touchable role="radio" aria-checked={isChosen} onPress={() => onPress()}>
      <ListRow
        {...row}
        trailing={
          <View style={[styles.ring, isChosen && styles.chosen]}>
            {isChosen && <Icon name="check" color="onFill" size={16} />}
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.muted,
  },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
});
