.field {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--layout-minTouchSize);
  cursor: pointer;
}

.switch {
  flex: none;
  width: 50px;
  margin: 0;
  padding: 2px;
  border-radius: 15px;
  appearance: none;
  background: var(--color-border);
  cursor: inherit;

  &::before {
    display: block;
    width: 26px;
    height: 26px;
    border-radius: 50%;
    background: white;
    box-shadow: 0 1px 3px rgb(0 0 0 / 30%);
    content: '';
    transition: translate 120ms;
  }

  &:checked {
    background: var(--color-success);

    &::before {
      translate: 20px;
    }
  }
}
