import type { StandIn } from '../engine/nativeModules';
import { drawParagraph } from '../pictures/svg';
import { contentBoxOf, paragraphOf } from '../views/text';
import type { ViewKind } from '../views/view';

export const standIn: StandIn = ({ phone }) => {
  const text: ViewKind = {
    role: 'text',
    isLeaf: true,
    measure: (view, maxWidth) => paragraphOf(view, phone, maxWidth),
    draw: (view) =>
      drawParagraph(paragraphOf(view, phone), contentBoxOf(view), view.props.textAlign),
  };
  return {
    views: {
      RCTText: text,
      RCTSelectableText: text,
      RCTVirtualText: { role: 'text' },
      RCTRawText: {},
    },
  };
};
