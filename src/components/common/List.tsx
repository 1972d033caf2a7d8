import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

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

/** Mounts only the rows in view. */
export function List<Row extends ListRow>(props: FlashListProps<Row>): ReactElement {
  return (
    <FlashList
      keyExtractor={idOf}
      getItemType={typeOf}
      contentContainerStyle={GUTTERS}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
