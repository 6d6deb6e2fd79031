interface Waiter<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

/**
 * Serves calls that arrive together with one call to `serve`, which answers in
 * the same order. A lone call waits for nothing; groups form only under load.
 */
export function gather<Input, Output>(
  limits: { groupSize: number; groupsAtOnce: number },
  serve: (inputs: Input[]) => Promise<Output[]>
): (input: Input) => Promise<Output> {
  const waiting: Waiter<Input, Output>[] = [];
  let running = 0;

  async function work(): Promise<void> {
    while (waiting.length > 0) {
      const group = waiting.splice(0, limits.groupSize);
      try {
        const outputs = await serve(group.map(({ input }) => input));
        outputs.forEach((output, index) => group[index]?.resolve(output));
      } catch (error) {
        for (const { reject } of group) reject(error);
      }
    }
    running -= 1;
  }

  return (input) =>
    new Promise((resolve, reject) => {
      waiting.push({ input, resolve, reject });
      if (running >= limits.groupsAtOnce) return;
      running += 1;
      setImmediate(work);
    });
}
