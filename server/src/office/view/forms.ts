import { randomUUID } from 'node:crypto';
import { html } from '@remix-run/html-template';
import type { SafeHtml } from '@remix-run/html-template';
import type { ActionName, Texts, Visit } from '../page';
import { COMMON_STRINGS } from '../strings/common';
import type { Content } from './parts';

export interface Input {
  name: string;
  label: string;
  value?: string;
  help?: string;
  /** Each choice's label, by its value. Makes a list to choose from. */
  choices?: Record<string, string>;
  type?:
    'text' | 'password' | 'date' | 'datetime-local' | 'file' | 'search' | 'tel';
  inputMode?: 'numeric';
  autocomplete?: string;
  isOptional?: boolean;
}

export function yesOrNo({ language }: Visit) {
  const { yes, no } = COMMON_STRINGS[language];
  return { yes, no };
}

export function choicesOf(values: readonly string[]): Record<string, string> {
  return Object.fromEntries(values.map((value) => [value, value]));
}

export function field(input: Input, typed: Texts = {}): SafeHtml {
  const { name, label, help, choices, type = 'text' } = input;
  const value = typed[name] ?? input.value ?? '';
  const id = randomUUID();
  const attributes = html`id="${id}" name="${name}"
  ${input.isOptional ? null : 'required'}
  ${help ? html`aria-describedby="${id}-help"` : null}`;
  const option = ([choice, text]: [string, string]) =>
    html`<option value="${choice}" ${choice === value ? 'selected' : null}>
      ${text}
    </option>`;
  const control = choices
    ? html`<select ${attributes}>
        ${Object.entries(choices).map(option)}
      </select>`
    : html`<input
        ${attributes}
        type="${type}"
        ${input.inputMode ? html`inputmode="${input.inputMode}"` : null}
        value="${value}"
        autocomplete="${input.autocomplete ?? 'off'}"
      />`;
  return html`<div class="field">
    <label for="${id}">${label}</label>
    ${control} ${help ? html`<small id="${id}-help">${help}</small>` : null}
  </div>`;
}

export function hiddenFields(values: Texts): SafeHtml[] {
  return Object.entries(values).map(
    ([name, value]) =>
      html`<input type="hidden" name="${name}" value="${value}" />`
  );
}

const TICKED = 'ticked:';

export function tickBox({ form, language }: Visit, key: string): SafeHtml {
  return html`<input
    type="checkbox"
    name="${TICKED}${key}"
    aria-label="${COMMON_STRINGS[language].tick} ${key}"
    ${form[TICKED + key] ? 'checked' : null}
  />`;
}

export function tickedIn(form: Texts): string[] {
  return Object.keys(form)
    .filter((name) => name.startsWith(TICKED))
    .map((name) => name.slice(TICKED.length));
}

interface ActionForm {
  action: ActionName;
  button: string;
  inputs?: Input[];
  /** Tells apart a page's several forms for one action. */
  target?: string;
  /** What the page showed, so that the action can tell that it has gone stale. */
  hidden?: Texts;
  above?: Content;
  reasonHelp?: string;
}

/** Nothing, for a member who may not take the action. */
export function actionForm(visit: Visit, form: ActionForm): SafeHtml {
  const { action, target = '', inputs = [] } = form;
  if (!visit.may(action)) return html``;
  const wasRefused =
    visit.form.action === action && (visit.form.target ?? '') === target;
  const typed = wasRefused ? visit.form : {};
  const reason = {
    name: 'reason',
    label: COMMON_STRINGS[visit.language].reason,
    help: form.reasonHelp,
  };
  // Keeping the id makes a retry after an unanswered commit harmless.
  const formId = typed.formId ?? randomUUID();
  const csrf = visit.staff.csrfToken;
  return html`<form method="post" aria-label="${form.button} ${target}">
    ${hiddenFields({ ...form.hidden, action, target, formId, csrf })}
    ${form.above}
    <div class="fields">
      ${[...inputs, reason].map((input) => field(input, typed))}
    </div>
    <button>${form.button}</button>
  </form>`;
}

export function filterForm(visit: Visit, button: string, inputs: Input[]) {
  return html`<form class="filter">
    ${inputs.map((input) => field({ ...input, isOptional: true }, visit.query))}
    <button class="quiet">${button}</button>
  </form>`;
}
