import type { WatchKind } from '../../hooks/useWatchlist';
import type { Tone } from '../../theme';
import type { IconName } from './iconPaths';
import { STATUS_LOOKS } from './StatusBadge';

export const WATCH_LOOKS: Record<WatchKind, { tone: Tone; icon: IconName }> = {
  ...STATUS_LOOKS,
  sending: { tone: 'accent', icon: 'clock' },
  checking: { tone: 'pending', icon: 'help' },
  notCharged: { tone: 'failure', icon: 'warning' },
  refused: { tone: 'failure', icon: 'warning' },
  placed: { tone: 'accent', icon: 'info' },
  flagged: { tone: 'pending', icon: 'warning' },
  codeLate: { tone: 'pending', icon: 'warning' },
  reversed: STATUS_LOOKS.refunded,
  chargedAgain: { tone: 'pending', icon: 'edit' },
  newSn: { tone: 'pending', icon: 'edit' },
  answered: { tone: 'accent', icon: 'message' },
  corrected: { tone: 'pending', icon: 'edit' },
};
