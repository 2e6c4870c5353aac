.numbers {
  width: 100%;
  margin-top: 8px;
  border-collapse: collapse;
  table-layout: fixed;
  text-align: end;
  white-space: nowrap;

  th {
    font: 600 0.8125rem / 24px var(--family-text);

    &:first-child {
      width: var(--first-column-width, 34%);
      text-align: start;
    }
  }

  thead th {
    color: var(--color-textMuted);
    font-size: 0.6875rem;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }

  tbody tr {
    border-top: 1px solid var(--color-surfaceRaised);
  }

  td {
    font: 600 1rem var(--family-number);
    font-variant-numeric: tabular-nums;
  }

  small {
    color: var(--color-textMuted);
    font-weight: 400;
  }
}
