import type { ListedDrive } from '@engine-telemetry/core/api/driveEndpoints';
import { splitDrivesByDay } from '@engine-telemetry/core/drives/groupDrivesByDay';
import { formatDayHeading } from '@engine-telemetry/core/format/dates';
import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { RefreshControl, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { Section } from '../../ui/Section';
import { useTheme } from '../../ui/theme';
import { useColumnCount } from '../../ui/useColumnCount';
import { DriveCard } from './DriveCard';
import { SwipeToDelete } from './SwipeToDelete';

const MIN_WIDE_CARD_WIDTH = 560;

interface DriveListProps<Item> {
  /** Newest first. */
  drives: Item[];
  onOpenDrive: (drive: Item) => void;
  /** Without it the list is read-only. */
  onDeleteDrive?: (drive: Item) => void;
  renderBadge?: (drive: Item) => ReactNode;
  onEndReached?: () => void;
  onRefresh?: () => void;
  isRefreshing?: boolean;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState: ReactNode;
}

/** Drives under day headings, in two columns where they fit. Place it in a full-width `Screen` that does not scroll. */
export function DriveList<Item extends ListedDrive>({
  drives,
  onOpenDrive,
  onDeleteDrive,
  renderBadge,
  onEndReached,
  onRefresh,
  isRefreshing = false,
  header,
  footer,
  emptyState,
}: DriveListProps<Item>): ReactNode {
  const { clock } = useServices();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const columnCount = useColumnCount();
  // A number is the start of a day. Its heading is formatted only when it is visible.
  const rows = useMemo(
    () => splitDrivesByDay(drives).flatMap((day) => [day.dayStartedAt, ...day.drives]),
    [drives],
  );
  const refreshControl = onRefresh && (
    <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} tintColor={colors.textSecondary} />
  );

  function renderDrive(drive: Item): ReactNode {
    const onDelete = onDeleteDrive && ((): void => onDeleteDrive(drive));
    const renderCard = (isSwiped: boolean): ReactNode => (
      <DriveCard
        drive={drive}
        isWide={width / columnCount >= MIN_WIDE_CARD_WIDTH}
        badge={renderBadge?.(drive)}
        onOpen={() => {
          if (!isSwiped) onOpenDrive(drive);
        }}
        onDelete={onDelete}
      />
    );
    if (onDelete === undefined) return renderCard(false);
    return (
      <SwipeToDelete item={drive} onDelete={onDelete}>
        {renderCard}
      </SwipeToDelete>
    );
  }

  if (drives.length === 0) {
    return (
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.emptyContent}>
        {header}
        {emptyState}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={rows}
      numColumns={columnCount}
      keyExtractor={(row) => (typeof row === 'number' ? String(row) : row.id)}
      getItemType={(row) => typeof row}
      overrideItemLayout={(layout, row) => {
        layout.span = typeof row === 'number' ? columnCount : 1;
      }}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          {typeof item === 'number' ? (
            <Section title={formatDayHeading(item, clock.getEpochMs())} />
          ) : (
            renderDrive(item)
          )}
        </View>
      )}
      // A new drive must appear at the top instead of above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.accessory}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.accessory}
      contentContainerStyle={styles.content}
    />
  );
}

const CELL_PADDING = LAYOUT.gap / 2;

const styles = StyleSheet.create({
  content: { paddingHorizontal: LAYOUT.screenPadding - CELL_PADDING, paddingBottom: LAYOUT.gap },
  emptyContent: { flexGrow: 1, paddingHorizontal: LAYOUT.screenPadding },
  cell: { flexGrow: 1, padding: CELL_PADDING },
  accessory: { paddingHorizontal: CELL_PADDING },
});
