import { ignoring, type StandIn } from '../engine/nativeModules';
import { scrollTo } from '../views/scrolling';
import type { ViewKind } from '../views/view';

export const standIn: StandIn = ({ views }) => {
  const scrollView: ViewKind = {
    scrolls: true,
    // Content that has shrunk pulls the offset back.
    laidOut: (view) => scrollTo(views, view, view.scroll),
    commands: {
      ...ignoring('flashScrollIndicators'),
      scrollTo: (view, x: number, y: number) => scrollTo(views, view, { x, y }),
      scrollToEnd: (view) => scrollTo(views, view, { x: Infinity, y: Infinity }),
    },
  };
  return {
    views: {
      RCTScrollView: scrollView,
      RCTScrollContentView: {},
      AndroidHorizontalScrollView: scrollView,
      AndroidHorizontalScrollContentView: {},
    },
  };
};
