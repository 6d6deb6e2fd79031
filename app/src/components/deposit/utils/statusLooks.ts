export const DEPOSIT_LOOKS = {
  waiting: { tone: 'pending', icon: 'clock' },
  held: { tone: 'pending', icon: 'clock' },
  paid: { tone: 'success', icon: 'checkCircle' },
  expired: { tone: 'failure', icon: 'warning' },
  cancelled: { tone: 'secondary', icon: 'closeCircle' },
} as const;
