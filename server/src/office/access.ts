import type { Role } from '../db/tables';
import type { Action, ActionName, Page } from './page';

/** Support asked for what is an owner's. */
export class OwnersOnly extends Error {}

export function mayOpen(role: Role, page: Pick<Page, 'isOpenToSupport'>) {
  return role === 'owner' || page.isOpenToSupport === true;
}

export function actionsFor(role: Role, page: Page): Map<string, Action> {
  const own = role === 'owner' ? page.actions : undefined;
  const open = mayOpen(role, page) ? { ...page.supportActions, ...own } : {};
  return new Map(Object.entries(open) as [ActionName, Action][]);
}
