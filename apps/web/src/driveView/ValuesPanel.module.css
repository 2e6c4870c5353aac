.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(clamp(3.75rem, 18%, 4.5rem), 1fr));
  gap: 5px;
}

.tile {
  display: grid;
  align-content: center;
  min-height: 50px;
  padding-left: 6px;
  border: 1px solid var(--color-border);
  border-radius: 10px;
  color: var(--color-textMuted);
  container-type: inline-size;
  font: 600 0.6875rem / 1.2 var(--family-text);
  text-align: start;
  white-space: nowrap;

  &[aria-pressed='true'] {
    border-color: transparent;
    background: light-dark(var(--color-surface), var(--color-surfaceRaised));
  }

  &:hover {
    border-color: var(--color-textMuted);
  }

  strong {
    color: var(--color-text);
    font: 600 min(1.1875rem, 28cqw) / 1.15 var(--family-number);
    font-variant-numeric: tabular-nums;
  }

  small {
    color: var(--color-textMuted);
    font: 400 0.6em var(--family-text);
  }
}

.more {
  summary {
    display: flex;
    align-items: center;
    gap: 4px;
    min-height: 32px;
    color: var(--color-textSecondary);
    font: var(--font-caption);

    @media (pointer: coarse) {
      min-height: var(--layout-minTouchSize);
    }
  }

  &[open] svg {
    rotate: 180deg;
  }

  &:not([open]) {
    margin-bottom: -8px;
  }
}

/* A short sidebar has room for the values or for the figures of a selection, but not for both. */
@media (width >= 960px) and (height < 880px) {
  .withSelection {
    display: none;
  }
}
