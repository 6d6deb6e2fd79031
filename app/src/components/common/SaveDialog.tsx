import type { ReactNode } from 'react';
import type { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../strings/common';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import { Notice } from './Notice';

export interface SaveDialogProps {
  title: string;
  message?: string;
  saving: Pick<ReturnType<typeof useAction>, 'isRunning' | 'error'>;
  errorTitle?: string;
  saveLabel?: string;
  /** Stands in for the buttons until it is answered. */
  question?: ReactNode;
  onSave: () => void;
  onClose: () => void;
  onShow?: () => void;
  children?: ReactNode;
}

/** One edit. A save that has left can't be called back, so Cancel waits for it. */
export function SaveDialog({
  saving: { isRunning, error },
  errorTitle,
  saveLabel,
  question,
  onSave,
  ...dialog
}: SaveDialogProps) {
  const strings = useStrings(commonStrings);
  const format = useFormat();
  const isOffline = useIsOffline();
  const failure =
    error &&
    (error.code === 'unreachable'
      ? strings.saveUnanswered
      : format.error(error));
  return (
    <Dialog
      {...dialog}
      isBusy={isRunning}
      actions={
        question || (
          <>
            {failure && (
              <Notice tone="failure" title={errorTitle} message={failure} />
            )}
            {isOffline && !failure && (
              <Notice
                tone="pending"
                icon="offline"
                message={strings.saveNeedsNetwork}
              />
            )}
            <ButtonRow>
              <Button
                variant="secondary"
                label={strings.cancel}
                disabled={isRunning}
                onPress={dialog.onClose}
              />
              <Button
                label={saveLabel ?? strings.save}
                busy={isRunning}
                disabled={isOffline}
                onPress={onSave}
              />
            </ButtonRow>
          </>
        )
      }
    />
  );
}
