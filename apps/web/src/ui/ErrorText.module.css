.error {
  display: flex;
  gap: 6px;
  color: var(--color-danger);
  font-size: 0.875rem;

  svg {
    height: 1lh;
  }
}
