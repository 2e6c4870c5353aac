import { canComparePulls } from '@engine-telemetry/core/chart/pullComparison';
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
import {
  BluetoothOff,
  CircleCheck,
  Droplet,
  OctagonAlert,
  TriangleAlert,
  Zap,
  type LucideIcon,
} from 'lucide-react';
import { useState, type ReactNode } from 'react';

import { CHART_ELEMENT_ID } from '../chart/ChartCard';
import { useUnits } from '../preferences/usePreferences';
import { ComparePullsButton } from '../pulls/ComparePullsButton';
import { Button } from '../ui/Button';
import { ItemText } from '../ui/ItemText';
import text from '../ui/text.module.css';
import styles from './Highlights.module.css';
import { useOpenDrive } from './openDrive';
import { focusHighlight } from './viewState';

/** Keeps a long run of pulls from hiding the kinds after it. */
const COLLAPSED_COUNT_PER_KIND = 2;

const HIGHLIGHT_ICONS: Record<HighlightKind, LucideIcon> = {
  alert: OctagonAlert,
  fault: TriangleAlert,
  oilPressureDip: Droplet,
  fullThrottlePull: Zap,
  dataGap: BluetoothOff,
};

function HighlightRow({ highlight }: { highlight: Highlight }): ReactNode {
  const { detail, viewStore } = useOpenDrive();
  const units = useUnits();
  const Icon = HIGHLIGHT_ICONS[highlight.kind];

  function showHighlight(): void {
    viewStore.setState((state) => focusHighlight(state, highlight, detail));
    document.getElementById(CHART_ELEMENT_ID)?.scrollIntoView({ block: 'nearest' });
  }

  return (
    <li>
      <button type="button" className={styles.row} onClick={showHighlight}>
        <Icon size={20} color={`var(--color-${HIGHLIGHT_COLOR_TOKENS[highlight.kind]})`} />
        <ItemText {...describeHighlight(highlight, units)} />
        <span className={styles.time}>{formatDuration(highlight.startMs)}</span>
      </button>
    </li>
  );
}

export function Highlights(): ReactNode {
  const { overview } = useOpenDrive().detail;
  const { highlights } = overview;
  const [isExpanded, setIsExpanded] = useState(false);
  const { noProblemsText, skippedChecksText, omittedText } = describeChecks(overview);
  const leadingHighlights = HIGHLIGHT_KINDS.flatMap((kind) =>
    highlights.filter((highlight) => highlight.kind === kind).slice(0, COLLAPSED_COUNT_PER_KIND),
  );

  return (
    <section className={styles.section} aria-label="Highlights">
      <div className={styles.header}>
        <h2 className={text.label}>Highlights</h2>
        {canComparePulls(overview) && <ComparePullsButton />}
      </div>
      <ul className={styles.list}>
        {noProblemsText && (
          <li className={styles.row}>
            <CircleCheck size={20} color="var(--color-success)" />
            {noProblemsText}
          </li>
        )}
        {(isExpanded ? highlights : leadingHighlights).map((highlight, index) => (
          <HighlightRow key={index} highlight={highlight} />
        ))}
        {leadingHighlights.length < highlights.length && (
          <li className={styles.toggle}>
            <Button variant="plain" aria-expanded={isExpanded} onClick={() => setIsExpanded(!isExpanded)}>
              {isExpanded ? 'Show fewer' : `Show all ${highlights.length}`}
            </Button>
          </li>
        )}
        {isExpanded && omittedText && <li className={styles.note}>{omittedText}</li>}
        {skippedChecksText && <li className={styles.note}>{skippedChecksText}</li>}
      </ul>
    </section>
  );
}
