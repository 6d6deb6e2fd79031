import type { ReactNode } from 'react';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useStrings } from '../../../hooks/useStrings';
import { pinStrings } from '../../../strings/pin';
import { Button, Notice, Screen } from '../../common';

interface NewPinPageProps {
  title: string;
  failure: string | undefined;
  isSaving: boolean;
  onSave: () => void;
  children: ReactNode;
}

export function NewPinPage({
  title,
  failure,
  isSaving,
  onSave,
  children,
}: NewPinPageProps) {
  const strings = useStrings(pinStrings);
  const isOffline = useIsOffline();
  return (
    <Screen
      title={title}
      footer={
        <>
          {failure ? <Notice tone="failure" message={failure} /> : null}
          <Button
            label={strings.saveNewPin}
            busy={isSaving}
            disabled={isOffline}
            onPress={onSave}
          />
        </>
      }
    >
      {children}
    </Screen>
  );
}
