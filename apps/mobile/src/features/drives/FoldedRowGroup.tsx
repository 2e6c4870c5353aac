import { Children, useState, type ReactNode } from 'react';

import { RowGroup } from '../../ui/RowGroup';
import { TextButton } from '../../ui/TextButton';

const FOLDED_ROW_COUNT = 5;
const ROWS_PER_STEP = 30;

interface FoldedRowGroupProps {
  /** Names the rows for screen readers: "highlights". */
  pluralNoun: string;
  children: ReactNode;
}

/** A `RowGroup` that mounts only its first rows, and more of them on request. */
export function FoldedRowGroup({ pluralNoun, children }: FoldedRowGroupProps): ReactNode {
  const [rowLimit, setRowLimit] = useState(FOLDED_ROW_COUNT);
  const rows = Children.toArray(children);
  const nextRowCount = Math.min(rows.length - rowLimit, ROWS_PER_STEP);
  // The button would take the space of a single hidden row.
  const isFolded = nextRowCount > 1;
  const label = `Show ${nextRowCount} more`;
  return (
    <RowGroup>
      {isFolded ? rows.slice(0, rowLimit) : rows}
      {isFolded && (
        <TextButton
          label={label}
          accessibilityLabel={`${label} ${pluralNoun}`}
          onPress={() => setRowLimit(rowLimit + nextRowCount)}
        />
      )}
    </RowGroup>
  );
}
