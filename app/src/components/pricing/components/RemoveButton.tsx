import { useIsOffline } from '../../../hooks/useIsOffline';
import { Button } from '../../common';

interface RemoveButtonProps {
  label: string;
  /** Null is its word for removing. */
  saving: { run: (nothing: null) => Promise<boolean>; isRunning: boolean };
  onRemoved: () => void;
}

export function RemoveButton({ label, saving, onRemoved }: RemoveButtonProps) {
  return (
    <Button
      compact
      variant="dangerText"
      label={label}
      disabled={useIsOffline() || saving.isRunning}
      onPress={async () => (await saving.run(null)) && onRemoved()}
    />
  );
}
