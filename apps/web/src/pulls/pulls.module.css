.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px 28px;
}

.comparison,
.picker {
  display: flex;
  flex-direction: column;
  gap: var(--layout-gap);
}

@media (width >= 960px) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 340px;
    min-height: min(100dvh - 170px, 700px);
  }

  .picker {
    contain: size;
  }
}

.pulls {
  overflow-y: auto;
  scrollbar-width: thin;

  @media (width < 960px) {
    max-height: 250px;
  }
}

.lanes {
  composes: lanes from '../chart/chart.module.css';
  display: grid;
  flex: 1 0 300px;

  &:has(:focus-visible) {
    outline: 2px solid var(--color-accent);
    outline-offset: 6px;
  }
}

/* An invisible native slider over the lanes handles keys and touch. */
.rpmInput {
  position: absolute;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: crosshair;
}

.table {
  composes: numbers from '../ui/table.module.css';
  --first-column-width: auto;

  thead th + th {
    width: clamp(57px, 8vw, 110px);
    letter-spacing: 0;
  }

  thead td {
    width: var(--layout-minTouchSize);
  }

  tbody th {
    white-space: normal;
  }
}

.badge {
  display: grid;
  flex: none;
  place-items: center;
  width: 22px;
  height: 22px;
  border-radius: 50%;
  color: var(--color-surface);
  font: var(--font-label);

  &:empty {
    border: 1.5px solid var(--color-textMuted);
  }
}

.pull {
  composes: row from '../ui/surfaces.module.css';
  width: 100%;
  margin-bottom: 4px;
  padding: 8px 10px;
  border-radius: var(--layout-controlRadius);
  outline-offset: -2px;

  &:hover,
  &[aria-pressed='true'] {
    background: var(--color-surfaceRaised);
  }

  &[aria-disabled='true'] {
    opacity: 0.5;
    cursor: default;
  }
}

.select {
  display: grid;
  align-items: center;

  > * {
    grid-area: 1 / 1;
  }

  select {
    width: 100%;
    height: var(--layout-minTouchSize);
    padding-inline: 14px 40px;
    border: 1px solid var(--color-border);
    border-radius: var(--layout-controlRadius);
    appearance: none;
    background: var(--color-background);
    font: var(--font-strong);
    text-overflow: ellipsis;
  }

  svg {
    justify-self: end;
    margin-right: 14px;
    pointer-events: none;
  }
}
