import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';

import { useLanguage } from '../../hooks/data/useApp';
import { ListCell } from './ListCell';
import { putRowsInOrder } from './rowOrder';

const GUTTERS = { paddingHorizontal: 24, paddingBottom: 24 };
/** Rows change because the user changed them, and the view should not jump to follow an old one. */
const NO_ANCHORING = { disabled: true };

export interface ListRow {
  id: string;
  /** Rows of one type share their views as the list scrolls. */
  type: string;
}

const idOf = (row: ListRow): string => row.id;
const typeOf = (row: ListRow): string => row.type;

/** About a row beyond each edge: enough to scroll and tab into, and little to draw. */
const DRAW_DISTANCE = 120;

/** Left to itself, the list draws and measures its first screenful two rows at a time. */
const FIRST_ROWS_AT_ONCE = { initialDrawBatchSize: 8 };

function VirtualList<Row extends ListRow>(props: FlashListProps<Row>): ReactElement {
  return (
    <FlashList
      onCommitLayoutEffect={putRowsInOrder}
      CellRendererComponent={ListCell}
      drawDistance={DRAW_DISTANCE}
      overrideProps={FIRST_ROWS_AT_ONCE}
      extraData={useLanguage()}
      keyExtractor={idOf}
      getItemType={typeOf}
      contentContainerStyle={GUTTERS}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

/** Mounts only the rows in view. Memoised, because each redraw measures them all again. */
export const List = memo(VirtualList) as typeof VirtualList;
