.track {
  display: flex;
  margin-top: 8px;
  padding: 3px;
  border-radius: var(--layout-controlRadius);
  background: var(--color-background);
}

.segment {
  position: relative;
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 40px;
  border-radius: 9px;
  color: var(--color-textSecondary);
  font: var(--font-strong);

  input {
    position: absolute;
    inset: 0;
    margin: 0;
    border-radius: inherit;
    appearance: none;
    cursor: pointer;
  }

  &:has(:checked) {
    background: light-dark(var(--color-surface), var(--color-border));
    box-shadow: 0 1px 3px rgb(0 0 0 / 18%);
    color: var(--color-text);
  }
}
