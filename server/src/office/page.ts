import type { SafeHtml } from '@remix-run/html-template';
import type { Language, Rupiah } from '@topup/contract';
import type { Context } from '../context';
import type { StaffSession } from '../staff/sessions';
import type { ACTION_STRINGS } from './strings/actions';

export type Texts = Partial<Record<string, string>>;

/** What a form posts and the audit log records. Each has its words in strings/actions.ts. */
export type ActionName = keyof typeof ACTION_STRINGS.en;

/** One request from a signed-in member of staff. */
export interface Visit extends Context {
  staff: StaffSession;
  /** Support is shown no cost, and no link to an owner's page. */
  isOwner: boolean;
  /** Whether this member may take one of this page's actions. */
  may(action: ActionName): boolean;
  language: Language;
  rupiah(amount: Rupiah): string;
  /** The `:id` of the page's path. */
  id: string;
  query: Texts;
  /** What was posted. A refused form is drawn again from it, so nothing typed is lost. */
  form: Texts;
  upload?: Buffer;
}

export interface View {
  title: string;
  body: SafeHtml;
}

/** May answer with the address to go to. */
export type Action = (visit: Visit) => Promise<string | void>;
export type Actions = Partial<Record<ActionName, Action>>;

export interface Page {
  path: string;
  /** A page is for owners alone unless it says this. */
  isOpenToSupport?: true;
  render(visit: Visit): Promise<View>;
  /** For owners. A form posts to its own page, naming one of these or of `supportActions`. */
  actions?: Actions;
  /** For both roles. One that moves money tells `perform` how much. */
  supportActions?: Actions;
  /** For forms that change nothing, and only draw the page from what was posted. */
  hasPreview?: boolean;
  bodyLimitBytes?: number;
}

/** A CSV file, for owners alone. */
export interface Download {
  path: string;
  write(visit: Visit): Promise<{ fileName: string; csv: string }>;
}
