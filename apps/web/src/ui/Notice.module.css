.notice {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px var(--layout-cardPadding);
  border: 1px solid var(--color-warning);
  border-radius: var(--layout-cardRadius);
  background: var(--color-surface);

  strong {
    white-space: normal;
  }
}
