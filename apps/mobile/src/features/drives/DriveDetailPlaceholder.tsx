import type { ReactNode } from 'react';

import { Card } from '../../ui/Card';
import { LoadingView } from '../../ui/LoadingView';
import { Screen } from '../../ui/Screen';
import { BackHeader } from '../../ui/ScreenHeader';
import { getMapHeight, TILE_GAP, TILE_HEIGHT } from './detailSizes';
import { Panes } from './Panes';
import { usePaneLayout } from './usePaneLayout';

interface DriveDetailPlaceholderProps {
  title?: string;
  /** An error or another state. Without it, the screen shows that the drive is loading. */
  children?: ReactNode;
}

/** The Drive detail screen while there is no drive to show. */
export function DriveDetailPlaceholder({
  title = 'Drive',
  children,
}: DriveDetailPlaceholderProps): ReactNode {
  const layout = usePaneLayout();
  const header = <BackHeader title={title} />;
  if (children !== undefined) {
    return (
      <Screen isFullWidth header={header}>
        {children}
      </Screen>
    );
  }

  return (
    <Screen isScrollable={false} isFullWidth header={header}>
      <Panes
        layout={layout}
        beforeChart={
          <>
            <Card style={{ height: getMapHeight(layout) }} />
            <Card style={{ height: 2 * TILE_HEIGHT + TILE_GAP }} />
          </>
        }
        chart={
          <Card style={{ height: layout.visibleHeight * (layout.isSplit ? 0.95 : 0.55) }}>
            <LoadingView label="Opening the drive…" />
          </Card>
        }
        afterChart={null}
      />
    </Screen>
  );
}
