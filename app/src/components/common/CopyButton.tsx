import { useCopy } from '../../hooks/useCopy';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../strings/common';
import { Button } from './Button';
import type { ButtonProps } from './Button';

interface CopyButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
  /** Copied exactly, so pass it without grouping. */
  text: string;
  /** Completes the accessible name: "Copy token". */
  what: string;
}

export function CopyButton({
  text,
  what,
  variant = 'secondary',
  style,
}: CopyButtonProps) {
  const strings = useStrings(commonStrings);
  const { copy, isCopied } = useCopy(text);
  return (
    <Button
      compact
      variant={variant}
      icon={isCopied ? 'check' : 'copy'}
      label={isCopied ? strings.copied : strings.copy}
      accessibleName={isCopied ? strings.copied : strings.copyWhat(what)}
      onPress={copy}
      style={style}
    />
  );
}
