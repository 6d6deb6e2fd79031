import type { SafeHtml } from '@remix-run/html-template';
import type { Context } from '../context';
import type { StaffSession } from '../staff/sessions';

export type Texts = Partial<Record<string, string>>;

/** One request from a signed-in member of staff. */
export interface Visit extends Context {
  staff: StaffSession;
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

export interface Page {
  path: string;
  render(visit: Visit): Promise<View>;
  /**
   * A form posts to its own page, naming one of these. Each name is also what
   * the audit log records. An action may answer with the address to go to.
   */
  actions?: Record<string, (visit: Visit) => Promise<string | void>>;
  /** For forms that change nothing, and only draw the page from what was posted. */
  hasPreview?: boolean;
  bodyLimitBytes?: number;
}
