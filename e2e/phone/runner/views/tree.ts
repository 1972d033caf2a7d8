import { Errata, MeasureMode, type Config, type Node, type Yoga } from 'yoga-layout/load';

import type { AppProcess } from '../engine/appProcess';
import type { Props, View, ViewKind } from './view';
import { restyle } from './yogaStyle';

export const ROOT_TAG = 1;
export const PIXELS_PER_POINT = 3;

/** One revision of a view, as React describes it. React replaces these and never changes them. */
export interface ShadowNode {
  view: View;
  props: Props;
  children: ShadowNode[];
}

interface Mounted {
  shadow: ShadowNode | null;
  /** As Yoga last got it. */
  style: Props;
  reportedFrame: string;
}

/** The mounted views of one launch, kept in step with React's commits and laid out by Yoga. */
export class ViewTree {
  readonly kinds = new Map<string, ViewKind>();
  readonly root: View;
  /** React's event handler. */
  dispatch: (instance: unknown, type: string, payload: object) => void = () => undefined;
  /** Whether the event being sent is a touch or a key, which React answers at once. */
  isInUserEvent = false;

  private readonly mounted = new Map<View, Mounted>();
  private readonly config: Config;
  private mounts = 0;
  private isReportDue = false;

  constructor(
    private readonly app: AppProcess,
    private readonly yoga: Yoga
  ) {
    this.config = yoga.Config.create();
    // React Native keeps Yoga's old faults, for the sake of existing layouts.
    this.config.setErrata(Errata.All);
    this.config.setPointScaleFactor(PIXELS_PER_POINT);
    this.kinds.set('Root', {});
    this.root = this.create(ROOT_TAG, 'Root', null);
    this.commit([]);
    app.events.on('settings', () => {
      for (const view of this.all()) if (view.kind.measure) view.yoga?.markDirty();
      this.changed();
    });
  }

  all(): View[] {
    return [...this.mounted.keys()];
  }

  has(view: View): boolean {
    return this.mounted.has(view);
  }

  create(tag: number, name: string, instance: unknown): View {
    const kind = this.kinds.get(name);
    if (!kind) this.app.fault(`Unknown native view: ${name}. Add it in runner/modules/.`);
    const place = { frame: { x: 0, y: 0, width: 0, height: 0 }, scroll: { x: 0, y: 0 } };
    const unmounted = { props: {}, parent: null, children: [], yoga: null, mountOrder: 0 };
    return { tag, name, kind: kind ?? {}, instance, ...place, ...unmounted };
  }

  commit(children: ShadowNode[]): void {
    this.mount({ view: this.root, props: {}, children }, true);
    this.changed();
  }

  /** Changes a view without React, as `setNativeProps` and animations do. */
  setProps(view: View, changes: Props): void {
    if (!this.has(view)) return;
    view.props = mergeProps(view.props, changes);
    this.applyStyle(view);
    this.changed();
  }

  /** For a view whose content changed on the native side. */
  remeasure(view: View): void {
    view.yoga?.markDirty();
    this.changed();
  }

  emit(view: View, type: string, payload: object = {}, { byUser = false } = {}): void {
    this.isInUserEvent = byUser;
    this.app.catching(() => this.dispatch(view.instance, type, { target: view.tag, ...payload }));
    this.isInUserEvent = false;
  }

  emitSoon(view: View, type: string, payload: object = {}, ms = 0): void {
    this.app.after(ms, () => this.has(view) && this.emit(view, type, payload));
  }

  /** Brings every frame up to date. A native style may depend on frames, hence the rounds. */
  layOut(): void {
    const { width, height } = this.app.phone.screen;
    const root = this.root.yoga!;
    root.setWidth(width);
    root.setHeight(height);
    for (let round = 0; root.isDirty(); round++) {
      if (round === 10) throw new Error('The layout does not settle.');
      root.calculateLayout(width, height);
      readFrames(this.root);
      for (const view of this.mounted.keys()) if (view.kind.style) this.applyStyle(view);
    }
  }

  free(): void {
    for (const view of this.mounted.keys()) this.freeYoga(view);
    this.mounted.clear();
    this.config.free();
  }

  private changed(): void {
    if (this.isReportDue) return;
    this.isReportDue = true;
    this.app.after(0, () => {
      this.isReportDue = false;
      this.layOut();
      for (const [view, mounted] of [...this.mounted]) {
        view.kind.laidOut?.(view);
        const frame = view.props.onLayout ? JSON.stringify(view.frame) : '';
        if (frame && frame !== mounted.reportedFrame) {
          this.emit(view, 'topLayout', { layout: view.frame });
        }
        mounted.reportedFrame = frame;
      }
    });
  }

  private mount(shadow: ShadowNode, hasLayout: boolean): void {
    const { view } = shadow;
    const mounted = this.mounted.get(view) ?? this.add(view, hasLayout);
    const previous = mounted.shadow;
    if (previous === shadow) return;
    mounted.shadow = shadow;
    const before = view.props;
    if (previous?.props !== shadow.props) view.props = shadow.props;
    if (view.props !== before) this.applyStyle(view);

    const holdsLayout = hasLayout && !view.kind.isLeaf;
    const oldChildren = view.children;
    const children = (view.children = shadow.children.map((child) => child.view));
    const isRearranged =
      children.length !== oldChildren.length || children.some((v, i) => v !== oldChildren[i]);
    if (isRearranged) {
      if (holdsLayout) for (const child of oldChildren) view.yoga!.removeChild(child.yoga!);
      for (const child of oldChildren) if (!children.includes(child)) this.remove(child);
    }
    shadow.children.forEach((child, index) => {
      child.view.parent = view;
      this.mount(child, holdsLayout);
      if (isRearranged && holdsLayout) view.yoga!.insertChild(child.view.yoga!, index);
    });

    if (view.kind.measure) view.yoga?.markDirty();
    if (previous) view.kind.updated?.(view, before);
    else view.kind.mounted?.(view);
  }

  private add(view: View, hasLayout: boolean): Mounted {
    view.mountOrder = this.mounts++;
    view.yoga = hasLayout ? this.createYoga(view) : null;
    const mounted = { shadow: null, style: {}, reportedFrame: '' };
    this.mounted.set(view, mounted);
    return mounted;
  }

  private remove(view: View): void {
    view.kind.unmounted?.(view);
    this.freeYoga(view);
    this.mounted.delete(view);
    for (const child of view.children) this.remove(child);
  }

  private createYoga(view: View): Node {
    const node = this.yoga.Node.create(this.config);
    const { measure } = view.kind;
    if (measure) {
      node.setMeasureFunc((width, mode) =>
        measure(view, mode === MeasureMode.Undefined ? Infinity : width)
      );
    }
    return node;
  }

  private freeYoga(view: View): void {
    view.yoga?.free();
    view.yoga = null;
  }

  private applyStyle(view: View): void {
    if (!view.yoga) return;
    const mounted = this.mounted.get(view)!;
    const style = view.kind.style ? { ...view.props, ...view.kind.style(view) } : view.props;
    restyle(view.yoga, mounted.style, style);
    mounted.style = style;
  }
}

/** React sends only what changed, with null for a prop that has gone. */
export function mergeProps(props: Props, changes: Props | null): Props {
  const merged = { ...props, ...changes };
  for (const name in changes) if (changes[name] == null) delete merged[name];
  return merged;
}

function readFrames(view: View): void {
  if (!view.yoga?.hasNewLayout()) return;
  view.yoga.markLayoutSeen();
  const { left, top, width, height } = view.yoga.getComputedLayout();
  view.frame = { x: left, y: top, width, height };
  view.children.forEach(readFrames);
}
