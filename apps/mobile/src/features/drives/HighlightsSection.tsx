import type { DriveOverview } from '@engine-telemetry/core/drives/driveOverview';
import { describeChecks } from '@engine-telemetry/core/drives/highlights/describeChecks';
import {
  describeHighlight,
  HIGHLIGHT_COLOR_TOKENS,
} from '@engine-telemetry/core/drives/highlights/describeHighlight';
import {
  isPull,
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
import { FoldedRowGroup } from './FoldedRowGroup';

const HIGHLIGHT_ICONS: Record<HighlightKind, LucideIcon> = {
  alert: OctagonAlert,
  fault: TriangleAlert,
  oilPressureDip: Droplet,
  fullThrottlePull: Zap,
  dataGap: BluetoothOff,
};

interface HighlightsSectionProps {
  overview: DriveOverview;
  onSelect: (highlight: Highlight) => void;
  onComparePulls: () => void;
}

export function HighlightsSection({ overview, onSelect, onComparePulls }: HighlightsSectionProps): ReactNode {
  const units = usePreference('units');
  const { noProblemsText, skippedChecksText, omittedText } = describeChecks(overview);
  const notes = [omittedText, skippedChecksText].filter((note) => note !== null);

  return (
    <Section title="Highlights">
      <FoldedRowGroup pluralNoun="highlights">
        {noProblemsText !== null && (
          <ListRow label={noProblemsText} leading={<Icon icon={CircleCheck} color="success" />} />
        )}
        {overview.highlights.map((highlight, index) => {
          const { title, detail } = describeHighlight(highlight, units);
          return (
            <ListRow
              key={index}
              label={title}
              description={detail}
              value={formatDuration(highlight.startMs)}
              leading={
                <Icon icon={HIGHLIGHT_ICONS[highlight.kind]} color={HIGHLIGHT_COLOR_TOKENS[highlight.kind]} />
              }
              accessibilityHint="Shows it on the chart"
              onPress={() => onSelect(highlight)}
            />
          );
        })}
      </FoldedRowGroup>
      {notes.length > 0 && (
        <AppText variant="caption" color="textMuted">
          {notes.join(' ')}
        </AppText>
      )}
      {overview.highlights.some(isPull) && (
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
