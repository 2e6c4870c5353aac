.page {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 18px;
  width: min(100%, 1120px);
  margin: 6px auto 0;
}

.parentLink {
  display: flex;
  align-items: center;
  align-self: start;
  gap: 2px;
  min-height: var(--layout-minTouchSize);
  margin: -12px 0 -18px -4px;
  color: var(--color-textSecondary);
  font: var(--font-strong);
  text-decoration: none;

  &:hover {
    color: var(--color-text);
  }
}
