import type { Clock } from '../../../server/src/util/time';
import type { Answer } from '../serveLocally';
import type { SandboxState, Store } from '../store';
import type { BillLabels, CallbackRequest, Telling } from './telling';

export interface Credentials {
  memberId: string;
  username?: string;
  pin?: string;
  password: string;
  webhookSecret?: string | null;
}

export interface FrontParts {
  store: Store;
  now: Clock;
  credentials: Credentials;
  callBack(request: CallbackRequest): Promise<void>;
}

/** How the stand-in speaks one dialect. Written from that dialect's description, with none of the server's code. */
export interface Front {
  orderPath: string;
  /** Nothing for a path that it does not have. */
  answer(
    url: URL,
    body: string,
    state: SandboxState
  ): Promise<Answer | undefined>;
  callback(told: Telling, state: SandboxState): CallbackRequest;
  billLabels(state: SandboxState): BillLabels;
}
