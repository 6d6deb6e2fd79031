import { useState } from 'react';
import { reportError } from '../../../services/crashReports';
import { shareText } from '../../../services/share';

/** Not one call at a time: some share targets never report back. */
export function useShareText() {
  const [hasFailed, setHasFailed] = useState(false);

  function share(text: string) {
    setHasFailed(false);
    shareText(text).catch((caught) => {
      reportError(caught);
      setHasFailed(true);
    });
  }

  return { share, hasFailed };
}
