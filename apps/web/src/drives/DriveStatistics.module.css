.statistics {
  display: grid;
  grid-template-columns: repeat(6, 1fr);
  gap: 10px;
  white-space: nowrap;

  @media (width < 720px) {
    grid-template-columns: repeat(3, 1fr);
  }

  dt {
    font-size: 0.6875rem;
  }

  dd {
    font: 600 1.375rem / 1.15 var(--family-number);
    font-variant-numeric: tabular-nums;
  }

  small {
    color: var(--color-textMuted);
    font: var(--font-caption);
  }

  svg {
    vertical-align: -1px;
  }
}

.alert {
  color: var(--color-danger);
}
