/** The first signal stops cleanly. Ctrl-C reaches npm's children twice, so repeats are ignored. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= stop().then(() => process.exit(0));
    });
  }
}
