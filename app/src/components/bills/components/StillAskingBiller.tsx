import { useStrings } from '../../../hooks/useStrings';
import { billStrings } from '../../../strings/bills';
import { Notice } from '../../common';

export function StillAskingBiller() {
  const strings = useStrings(billStrings);
  return (
    <Notice
      tone="secondary"
      icon="clock"
      title={strings.stillAsking}
      message={strings.stillAskingHelp}
    />
  );
}
