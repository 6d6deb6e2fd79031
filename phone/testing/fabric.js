/** What a native view tells JavaScript when it first appears. */
const ONCE_MOUNTED = {
  RCTModalHostView: ['topShow'],
  RNCSafeAreaProvider: [
    'topInsetsChange',
    { insets: { top: 24, right: 0, bottom: 48, left: 0 } },
  ],
};

/** Fabric's UI manager. It keeps the tree that React commits, and lays nothing out. */
export function createFabric() {
  let dispatchEvent;
  const announced = new Set();
  const fabric = {
    views: [],
    /** The field that the app last asked for the keyboard on. */
    focusedTag: null,
    send: (view, type, event = {}) =>
      dispatchEvent(view.handle, type, { target: view.tag, ...event }),
  };

  const clone = (view, props, children) => ({
    ...view,
    props: { ...view.props, ...props },
    children,
  });

  function announce(views) {
    for (const view of views) {
      if (view.type in ONCE_MOUNTED && !announced.has(view.tag)) {
        announced.add(view.tag);
        setImmediate(() => fabric.send(view, ...ONCE_MOUNTED[view.type]));
      }
      announce(view.children);
    }
  }

  fabric.uiManager = {
    createNode: (tag, type, _surface, props, handle) =>
      clone({ tag, type, handle }, props, []),
    cloneNodeWithNewChildren: (view) => clone(view, {}, []),
    cloneNodeWithNewChildrenAndProps: (view, props) => clone(view, props, []),
    cloneNodeWithNewProps: (view, props) => clone(view, props, view.children),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (views, child) => views.push(child),
    completeRoot(_surface, views) {
      fabric.views = views;
      announce(views);
    },
    registerEventHandler: (handler) => (dispatchEvent = handler),
    dispatchCommand({ tag }, command) {
      if (command === 'focus') fabric.focusedTag = tag;
    },
    measure() {},
    sendAccessibilityEvent() {},
    setIsJSResponder() {},
  };
  return fabric;
}
