import { canComparePulls } from '@engine-telemetry/core/chart/pullComparison';
import type { DriveOverview } from '@engine-telemetry/core/drives/driveOverview';
import { describeChecks } from '@engine-telemetry/core/drives/highlights/describeChecks';
import {
  describeHighlight,
  HIGHLIGHT_COLOR_TOKENS,
} from '@engine-telemetry/core/drives/highlights/describeHighlight';
import {
  HIGHLIGHT_KINDS,
  type Highlight,
  type HighlightKind,
} from '@engine-telemetry/core/drives/highlights/highlight';
import { formatDuration } from '@engine-telemetry/core/format/durations';
import type { LucideIcon } from 'lucide-react-native';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Droplet from 'lucide-react-native/icons/droplet';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';

import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { usePreference } from '../preferences/usePreference';
import { CollapsibleRowGroup } from './CollapsibleRowGroup';

const COLLAPSED_ROWS_PER_KIND = 3;

const KIND_APPEARANCES: Record<HighlightKind, { icon: LucideIcon; pluralNoun: string }> = {
  alert: { icon: OctagonAlert, pluralNoun: 'alerts' },
  fault: { icon: TriangleAlert, pluralNoun: 'faults' },
  oilPressureDip: { icon: Droplet, pluralNoun: 'dips' },
  fullThrottlePull: { icon: Zap, pluralNoun: 'pulls' },
  dataGap: { icon: BluetoothOff, pluralNoun: 'gaps' },
};

interface HighlightsSectionProps {
  overview: DriveOverview;
  onSelect: (highlight: Highlight) => void;
  onComparePulls: () => void;
}

function HighlightRow({
  highlight,
  onSelect,
}: Pick<HighlightsSectionProps, 'onSelect'> & { highlight: Highlight }): ReactNode {
  const { title, detail } = describeHighlight(highlight, usePreference('units'));
  return (
    <ListRow
      label={title}
      description={detail}
      value={formatDuration(highlight.startMs)}
      leading={
        <Icon icon={KIND_APPEARANCES[highlight.kind].icon} color={HIGHLIGHT_COLOR_TOKENS[highlight.kind]} />
      }
      accessibilityHint="Shows it on the chart"
      onPress={() => onSelect(highlight)}
    />
  );
}

export function HighlightsSection({ overview, onSelect, onComparePulls }: HighlightsSectionProps): ReactNode {
  const { noProblemsText, skippedChecksText, omittedText } = describeChecks(overview);
  const notes = [omittedText, skippedChecksText].filter((note) => note !== null);

  function renderRows(kind: HighlightKind): ReactNode[] {
    return overview.highlights
      .filter((highlight) => highlight.kind === kind)
      .map((highlight, index) => <HighlightRow key={index} highlight={highlight} onSelect={onSelect} />);
  }

  const rowsByNoun = Object.fromEntries(
    HIGHLIGHT_KINDS.map((kind) => [KIND_APPEARANCES[kind].pluralNoun, renderRows(kind)]),
  );

  return (
    <Section title="Highlights">
      {noProblemsText !== null && (
        <RowGroup>
          <ListRow label={noProblemsText} leading={<Icon icon={CircleCheck} color="success" />} />
        </RowGroup>
      )}
      {overview.highlights.length > 0 && (
        <CollapsibleRowGroup rowsByNoun={rowsByNoun} collapsedRowCount={COLLAPSED_ROWS_PER_KIND} />
      )}
      {notes.length > 0 && (
        <AppText variant="caption" color="textMuted">
          {notes.join(' ')}
        </AppText>
      )}
      {canComparePulls(overview) && (
        <RowGroup>
          <ListRow
            icon={ChartSpline}
            label="Compare pulls"
            description="Boost, mixture and ignition against RPM"
            hasChevron
            onPress={onComparePulls}
          />
        </RowGroup>
      )}
    </Section>
  );
}
