import { useOwed } from '../../../hooks/useBalance';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { depositStrings } from '../../../strings/deposit';
import { Notice } from '../../common';

export function OwedNotice() {
  const strings = useStrings(depositStrings);
  const format = useFormat();
  const owed = useOwed();
  if (owed === 0) return null;
  return (
    <Notice
      tone="pending"
      icon="wallet"
      title={strings.owed(format.rupiah(owed))}
      message={strings.owedHelp}
    />
  );
}
