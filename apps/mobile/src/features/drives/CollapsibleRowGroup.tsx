import { useState, type ReactNode } from 'react';

import { RowGroup } from '../../ui/RowGroup';
import { TextButton } from '../../ui/TextButton';

const ROWS_PER_STEP = 30;

interface CollapsibleRowGroupProps {
  /** Lists of rows by the plural noun that names them: "pulls". Each list collapses independently. */
  rowsByNoun: Record<string, ReactNode[]>;
  collapsedRowCount?: number;
}

/** A `RowGroup` that mounts only the first rows of each list, and more of them on request. */
export function CollapsibleRowGroup({
  rowsByNoun,
  collapsedRowCount = 5,
}: CollapsibleRowGroupProps): ReactNode {
  const [rowLimits, setRowLimits] = useState<Record<string, number>>({});

  function collapseRows(noun: string, rows: ReactNode[]): ReactNode[] {
    const rowLimit = rowLimits[noun] ?? collapsedRowCount;
    const hiddenCount = rows.length - rowLimit;
    // The button would take the space of a single hidden row.
    if (hiddenCount <= 1) return rows;
    return [
      ...rows.slice(0, rowLimit),
      <TextButton
        key="more"
        label={`Show ${Math.min(hiddenCount, ROWS_PER_STEP)} more ${noun}`}
        onPress={() => setRowLimits({ ...rowLimits, [noun]: rowLimit + ROWS_PER_STEP })}
      />,
    ];
  }

  return <RowGroup>{Object.entries(rowsByNoun).map(([noun, rows]) => collapseRows(noun, rows))}</RowGroup>;
}
