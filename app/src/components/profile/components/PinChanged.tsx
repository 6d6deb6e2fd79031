import { useNavigation } from '@react-navigation/native';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../strings/common';
import { pinStrings } from '../../../strings/pin';
import { Button, EmptyState, Screen } from '../../common';

interface PinChangedProps {
  title: string;
}

export function PinChanged({ title }: PinChangedProps) {
  const strings = useStrings(pinStrings);
  const common = useStrings(commonStrings);
  const navigation = useNavigation();
  return (
    <Screen
      title={title}
      footer={<Button label={common.done} onPress={navigation.goBack} />}
    >
      <EmptyState
        icon="checkCircle"
        tone="success"
        title={strings.changed}
        message={strings.changedHelp}
      />
    </Screen>
  );
}
