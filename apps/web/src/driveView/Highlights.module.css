.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 32px;

  @media (pointer: fine) {
    > button {
      min-height: 32px;
    }
  }
}

.list {
  margin-top: 2px;
  padding: 4px var(--layout-cardPadding);
  border-radius: var(--layout-cardRadius);
  background: var(--color-surface);

  li + li {
    border-top: 1px solid var(--color-surfaceRaised);
  }
}

.row {
  composes: row from '../ui/surfaces.module.css';
  width: calc(100% + 16px);
  min-height: 56px;
  margin-inline: -8px;
  padding: 8px;
  border-radius: 10px;
  font: var(--font-strong);

  &:enabled:hover {
    background: var(--color-surfaceRaised);
  }
}

.time {
  color: var(--color-textMuted);
  font: var(--font-body);
  font-variant-numeric: tabular-nums;
}

.toggle {
  display: grid;
}

.note {
  composes: caption from '../ui/text.module.css';
  padding-block: 12px;
}

/* Beside the chart, only the list scrolls, so that the map and the values stay in view. */
@media (width >= 960px) {
  .section {
    display: flex;
    flex: 1 0 170px;
    flex-direction: column;
    min-height: 0;
  }

  .list {
    overflow-y: auto;
    scrollbar-width: thin;
  }
}
