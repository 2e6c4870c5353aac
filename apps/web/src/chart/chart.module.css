/* The positioned parent of a chart's layers. Its bottom margin holds the axis. */
.lanes {
  position: relative;
  margin-bottom: 26px;
  user-select: none;
}

.layer {
  position: absolute;
  inset: 0;
}

.overlay {
  composes: layer;
  pointer-events: none;
}

.input {
  composes: layer;
  border-radius: 4px;
  outline-offset: 6px;
  cursor: crosshair;
  touch-action: pan-y;

  /* echarts sets an inline cursor on the element of an inside dataZoom. */
  * {
    cursor: inherit !important;
  }
}

.laneHeader {
  position: absolute;
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  padding-top: 4px;
  color: var(--color-textMuted);
  font-size: 0.75rem;

  strong {
    color: var(--color-text);
    font-size: 0.6875rem;
    font-weight: 600;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
}

.axis {
  position: absolute;
  top: calc(100% + 3px);
  font-size: 0.75rem;
  font-variant-numeric: tabular-nums;
  line-height: 20px;
  white-space: nowrap;
}

.tick {
  position: absolute;
  color: var(--color-textMuted);
}

.cursorLabel {
  position: absolute;
  padding-inline: 8px;
  border-radius: 10px;
  background: var(--color-text);
  color: var(--color-background);
  font-weight: 600;
}

.cursorLine {
  position: absolute;
  width: 1px;
  height: calc(100% + 4px);
  background: var(--color-textSecondary);
  pointer-events: none;
  will-change: translate;

  span {
    position: absolute;
    width: 11px;
    height: 11px;
    margin: -5px;
    border: 2px solid var(--color-surface);
    border-radius: 50%;
  }
}

.selection {
  position: absolute;
  height: 100%;
  border-inline: 1px solid var(--color-accent);
  background: color-mix(in srgb, var(--color-accent) 12%, transparent);
  pointer-events: none;
}
