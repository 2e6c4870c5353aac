.field {
  display: grid;
  gap: 6px;
}

.control {
  display: flex;
  align-items: center;
  padding-right: 2px;
  border: 1px solid var(--color-border);
  border-radius: var(--layout-controlRadius);
  background: var(--color-background);
  outline: 0 solid var(--color-accent);
  outline-offset: -1px;

  &:has(input:focus) {
    outline-width: 2px;
  }

  &:has([aria-invalid='true']) {
    border-color: var(--color-danger);
    outline-color: var(--color-danger);
  }

  input {
    width: 100%;
    height: 48px;
    padding-inline: 14px;
    border-radius: inherit;
    outline: none;
    /* iOS Safari zooms the page on focus below 16 px. */
    font-size: 1rem;
  }
}
