import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useStrings } from '../../hooks/useStrings';
import { shopStrings } from '../../strings/shop';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface DiscardGuardProps {
  hasChanges: boolean;
}

/** Asks before the screen is left with typing that is not saved. */
export function DiscardGuard({ hasChanges }: DiscardGuardProps) {
  const strings = useStrings(shopStrings);
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  const stay = () => setLeaving(undefined);
  return (
    <Dialog
      title={strings.discardTitle}
      onClose={stay}
      actions={
        <>
          <Button label={strings.keepEditing} onPress={stay} />
          <Button
            variant="dangerText"
            label={strings.discard}
            onPress={() => navigation.dispatch(leaving)}
          />
        </>
      }
    />
  );
}
