import { vi } from 'vitest';
import { PIN } from '../../sandbox/src/testing/client';

const WAIT = { timeout: 20_000, interval: 10 };

/** Only a stack's top screen is in view. */
function inView(views) {
  return views.flatMap((view) => [
    view,
    ...inView(
      view.type === 'RNSScreenStack' ? view.children.slice(-1) : view.children
    ),
  ]);
}

function textOf({ type, props, children }) {
  if (type === 'RCTRawText') return props.text;
  const parts = children.map(textOf).filter(Boolean);
  return parts.join(/Text$/.test(type) ? '' : ' ');
}

const nameOf = (view) => view.props.accessibilityLabel ?? textOf(view);

const isNamed = (name) => (view) =>
  name instanceof RegExp ? name.test(nameOf(view)) : name === nameOf(view);

const KINDS = {
  text: ({ type }) => type === 'RCTText',
  field: ({ type }) => type === 'AndroidTextInput',
  announcement: ({ props }) => props.accessibilityLiveRegion === 'polite',
  button: ({ props }) =>
    ['button', 'radio', 'checkbox', 'switch'].includes(props.role) &&
    !props.accessibilityState?.disabled,
};

/** Reads and touches what is on the screen. `fabric` gives the running app's. */
export function driveScreen(fabric) {
  function all(kind) {
    const views = inView(fabric().views);
    const dialog = views.findLast(({ type }) => type === 'RCTModalHostView');
    return (dialog ? inView([dialog]) : views).filter(KINDS[kind]);
  }

  const texts = () => all('text').map(textOf);

  const find = (kind, name) =>
    vi.waitFor(() => {
      const view = all(kind).find(isNamed(name));
      if (view) return view;
      throw new Error(`No ${kind} ${name} among: ${texts().join(' | ')}`);
    }, WAIT);

  async function tap(name) {
    const button = await find('button', name);
    const touch = { identifier: 0, pageX: 0, pageY: 0, timestamp: Date.now() };
    const changedTouches = [{ ...touch, target: button.tag }];
    const event = { ...touch, changedTouches };
    fabric().send(button, 'topTouchStart', {
      ...event,
      touches: changedTouches,
    });
    fabric().send(button, 'topTouchEnd', { ...event, touches: [] });
  }

  return {
    find,
    nameOf,
    texts,
    tap,
    see: (words) => find('text', words),
    seeNo: (words) =>
      vi.waitUntil(() => !all('text').some(isNamed(words)), WAIT),
    async type(label, text) {
      const field = await find('field', label);
      const eventCount = field.props.mostRecentEventCount + 1;
      fabric().send(field, 'topChange', { text, eventCount });
    },
    async enterPin(pin = PIN) {
      for (const digit of pin) await tap(digit);
    },
  };
}
