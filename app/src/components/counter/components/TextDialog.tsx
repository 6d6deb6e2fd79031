import { tidyLine } from '@topup/contract';
import { useForm } from 'react-hook-form';
import { useStrings } from '../../../hooks/useStrings';
import { counterStrings } from '../../../strings/counter';
import { FormField, SaveDialog } from '../../common';
import type { SaveDialogProps } from '../../common';

interface TextDialogProps extends Pick<
  SaveDialogProps,
  'title' | 'saveLabel' | 'onClose'
> {
  label: string;
  hint: string;
  initial?: string;
  maxLength: number;
  multiline?: boolean;
  /** Given, the text can't be empty. */
  whenMissing?: string;
  saving: SaveDialogProps['saving'] & {
    run: (text: string) => Promise<boolean>;
  };
}

export function TextDialog({
  label,
  hint,
  initial = '',
  maxLength,
  multiline,
  whenMissing,
  ...dialog
}: TextDialogProps) {
  const strings = useStrings(counterStrings);
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { text: initial },
  });
  const submit = handleSubmit(async ({ text }) => {
    if (await dialog.saving.run(tidyLine(text))) dialog.onClose();
  });

  function judge(typed: string) {
    const { length } = tidyLine(typed);
    if (length === 0) return whenMissing ?? true;
    return length <= maxLength || strings.tooLong(maxLength);
  }

  return (
    <SaveDialog {...dialog} onShow={() => setFocus('text')} onSave={submit}>
      <FormField
        {...{ control, label, hint, multiline }}
        name="text"
        autoCapitalize={multiline ? 'sentences' : 'words'}
        validate={judge}
        onSubmitEditing={multiline ? undefined : submit}
      />
    </SaveDialog>
  );
}
