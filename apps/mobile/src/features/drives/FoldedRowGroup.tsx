import { useState, type ReactNode } from 'react';

import { RowGroup } from '../../ui/RowGroup';
import { TextButton } from '../../ui/TextButton';

const ROWS_PER_STEP = 30;

interface FoldedRowGroupProps {
  /** Lists of rows by the plural noun that names them: "pulls". Each list folds by itself. */
  rowsByNoun: Record<string, ReactNode[]>;
  foldedRowCount?: number;
}

/** A `RowGroup` that mounts only the first rows of each list, and more of them on request. */
export function FoldedRowGroup({ rowsByNoun, foldedRowCount = 5 }: FoldedRowGroupProps): ReactNode {
  const [rowLimits, setRowLimits] = useState<Record<string, number>>({});

  function foldRows(noun: string, rows: ReactNode[]): ReactNode[] {
    const rowLimit = rowLimits[noun] ?? foldedRowCount;
    const hiddenCount = rows.length - rowLimit;
    // The button would take the space of a single hidden row.
    if (hiddenCount <= 1) return rows;
    const countText = hiddenCount > ROWS_PER_STEP ? `${ROWS_PER_STEP} of ${hiddenCount}` : hiddenCount;
    return [
      ...rows.slice(0, rowLimit),
      <TextButton
        key="more"
        label={`Show ${countText} more ${noun}`}
        onPress={() => setRowLimits({ ...rowLimits, [noun]: rowLimit + ROWS_PER_STEP })}
      />,
    ];
  }

  return <RowGroup>{Object.entries(rowsByNoun).map(([noun, rows]) => foldRows(noun, rows))}</RowGroup>;
}
