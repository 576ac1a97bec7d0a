import type { AppProcess } from '../system/appProcess';
import { WINDOW } from './reactNative';
import { partial } from './stubs';

interface Props {
  text?: string;
  accessible?: boolean;
  accessibilityLabel?: string;
  accessibilityState?: { disabled?: boolean; busy?: boolean };
  onLayout?: boolean;
}

export interface NativeView {
  tag: number;
  name: string;
  props: Props;
  children: NativeView[];
  /** React's own handle, to which events are addressed. */
  handle: unknown;
}

type EventHandler = (handle: unknown, type: string, body: object) => void;

const INSETS = { top: 24, left: 0, right: 0, bottom: 16 };

export const withDescendants = (view: NativeView): NativeView[] => [
  view,
  ...view.children.flatMap(withDescendants),
];

const copy = (view: NativeView, children: NativeView[], props?: Props) => ({
  ...view,
  children: [...children],
  props: { ...view.props, ...props },
});

/** Keeps the tree of views that React commits. Nothing is laid out or drawn. */
export function createFabric({ clock }: AppProcess) {
  let roots: NativeView[] = [];
  let handleEvent: EventHandler | undefined;

  const send = (view: NativeView, type: string, body = {}) =>
    handleEvent?.(view.handle, type, { target: view.tag, ...body });

  function mount(view: NativeView) {
    if (view.name === 'RNCSafeAreaProvider') {
      send(view, 'topInsetsChange', { insets: INSETS, frame: WINDOW });
    }
    if (view.props.onLayout) {
      send(view, 'topLayout', { layout: WINDOW });
    }
  }

  const manager = partial({
    unstable_DefaultEventPriority: 0,
    unstable_DiscreteEventPriority: 1,
    registerEventHandler: (handler: EventHandler) => (handleEvent = handler),
    createNode(
      tag: number,
      name: string,
      _surface: number,
      props: Props | null,
      handle: unknown,
    ) {
      const view = { tag, name, props: props ?? {}, children: [], handle };
      clock.setTimeout(() => mount(view), 1);
      return view;
    },
    cloneNodeWithNewChildren: (view: NativeView) => copy(view, []),
    cloneNodeWithNewProps: (view: NativeView, props: Props) =>
      copy(view, view.children, props),
    cloneNodeWithNewChildrenAndProps: (view: NativeView, props: Props) =>
      copy(view, [], props),
    appendChild: (parent: NativeView, child: NativeView) =>
      parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set: NativeView[], child: NativeView) => set.push(child),
    completeRoot: (_surface: number, set: NativeView[]) => (roots = set),
  });

  return {
    views: () => roots.flatMap(withDescendants),
    send,
    globals: {
      nativeFabricUIManager: manager,
      __nativeComponentRegistry__hasComponent: () => true,
      RN$LegacyInterop_UIManager_getConstants: () => ({}),
      RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    },
  };
}
export type Fabric = ReturnType<typeof createFabric>;
