import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../strings/common';
import { Notice } from './Notice';

/** For something unsettled that the server has stopped answering about. */
export function CannotRefresh() {
  const strings = useStrings(commonStrings);
  return (
    <Notice
      tone="pending"
      icon="offline"
      title={strings.cannotRefresh}
      message={strings.cannotRefreshHelp}
    />
  );
}
