export interface Result {
  /** A note is no fault, but nor is it proof. */
  verdict: 'ok' | 'note' | 'failed';
  /** Never holds a secret. */
  text: string;
}

export interface Check {
  name: string;
  /** To throw is to fail, with the error's message. */
  run(): Promise<Result> | Result;
}

export const ok = (text: string): Result => ({ verdict: 'ok', text });
export const note = (text: string): Result => ({ verdict: 'note', text });
export const failed = (text: string): Result => ({ verdict: 'failed', text });
