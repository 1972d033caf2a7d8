import { ignoring, type StandIn } from '../engine/nativeModules';
import { textOf } from '../views/accessibility';
import { pageOriginOf, rectInWindow, type Rect } from '../views/geometry';
import { mergeProps, type ShadowNode } from '../views/tree';
import { isWithin, type Props, type View } from '../views/view';

/** The document is known by its root tag. */
type Reference = ShadowNode | number;
type Report = (...values: number[]) => void;

const PRIORITIES = { discrete: 1, default: 2, continuous: 3, idle: 4 };

/** React's renderer talks to these: one to describe views, the other to measure them. */
export const standIn: StandIn = (app) => {
  const { views } = app;
  const viewOf = (node: Reference): View => (typeof node === 'number' ? views.root : node.view);
  const nodeOf = (view: View): ShadowNode => ({ view, props: view.props, children: [] });
  let rootInstance: unknown;

  function pageRect(node: Reference): Rect | null {
    const view = viewOf(node);
    if (!views.has(view)) return null;
    views.layOut();
    const [rect, origin] = [rectInWindow(view), pageOriginOf(view)];
    return { ...rect, x: rect.x - origin.x, y: rect.y - origin.y };
  }

  const measuring = {
    measure(node: Reference, report: Report) {
      const rect = pageRect(node);
      const { x, y } = viewOf(node).frame;
      if (rect) report(x, y, rect.width, rect.height, rect.x, rect.y);
      else report(0, 0, 0, 0, 0, 0);
    },
    measureInWindow(node: Reference, report: Report) {
      const rect = pageRect(node) ?? { x: 0, y: 0, width: 0, height: 0 };
      report(rect.x, rect.y, rect.width, rect.height);
    },
    measureLayout(node: Reference, relativeTo: Reference, fail: Report, report: Report) {
      const [view, outer] = [viewOf(node), viewOf(relativeTo)];
      if (!pageRect(node) || !isWithin(view, outer)) return fail();
      // Unlike the others, this one leaves out scrolling and transforms.
      let [x, y] = [0, 0];
      for (let each = view; each !== outer; each = each.parent!) {
        x += each.frame.x;
        y += each.frame.y;
      }
      report(x, y, view.frame.width, view.frame.height);
    },
    getBoundingClientRect(node: Reference) {
      const rect = pageRect(node);
      return rect ? [rect.x, rect.y, rect.width, rect.height] : [0, 0, 0, 0];
    },
    setNativeProps: (node: Reference, props: Props) => views.setProps(viewOf(node), props),
  };

  const clone = (node: ShadowNode, changes: Props | null, children: ShadowNode[]): ShadowNode => ({
    view: node.view,
    props: changes ? mergeProps(node.props, changes) : node.props,
    children,
  });

  const nativeFabricUIManager = {
    ...measuring,
    ...ignoring('setIsJSResponder sendAccessibilityEvent configureNextLayoutAnimation'),
    createNode: (tag: number, name: string, _root: number, props: Props, instance: unknown) =>
      clone(nodeOf(views.create(tag, name, instance)), props, []),
    cloneNodeWithNewChildren: (node: ShadowNode) => clone(node, null, []),
    cloneNodeWithNewProps: (node: ShadowNode, props: Props) => clone(node, props, node.children),
    cloneNodeWithNewChildrenAndProps: (node: ShadowNode, props: Props) => clone(node, props, []),
    appendChild: (parent: ShadowNode, child: ShadowNode) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set: ShadowNode[], child: ShadowNode) => set.push(child),
    completeRoot: (_root: number, children: ShadowNode[]) => views.commit(children),
    findShadowNodeByTag_DEPRECATED: (tag: number) =>
      views
        .all()
        .filter((view) => view.tag === tag)
        .map(nodeOf)[0],
    dispatchCommand({ view }: ShadowNode, name: string, args: never[]) {
      const command = view.kind.commands?.[name];
      if (!command) app.fault(`Unknown native command: ${view.name}.${name}.`);
      else app.after(0, () => views.has(view) && command(view, ...args));
    },
    registerEventHandler: (handler: typeof views.dispatch) => (views.dispatch = handler),
    unstable_DiscreteEventPriority: PRIORITIES.discrete,
    unstable_DefaultEventPriority: PRIORITIES.default,
    unstable_ContinuousEventPriority: PRIORITIES.continuous,
    unstable_IdleEventPriority: PRIORITIES.idle,
    unstable_getCurrentEventPriority: () =>
      views.isInUserEvent ? PRIORITIES.discrete : PRIORITIES.default,
  };

  return {
    globals: {
      nativeFabricUIManager,
      __nativeComponentRegistry__hasComponent: (name: string) => views.kinds.has(name),
      RN$LegacyInterop_UIManager_getConstants: () => ({}),
      RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({ Commands: {} }),
      RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
    },
    turbo: {
      NativeDOMCxx: {
        ...measuring,
        linkRootNode(_tag: number, instance: unknown) {
          rootInstance = instance;
          return nodeOf(views.root);
        },
        isConnected: (node: Reference) => views.has(viewOf(node)),
        getParentNode(node: Reference) {
          const { parent } = viewOf(node);
          return parent === views.root ? rootInstance : parent?.instance;
        },
        getChildNodes: (node: Reference) => viewOf(node).children.map((child) => child.instance),
        getTextContent: (node: Reference) => textOf(viewOf(node)),
      },
    },
    views: { RCTView: {}, RCTActivityIndicatorView: {}, AndroidProgressBar: {} },
  };
};
