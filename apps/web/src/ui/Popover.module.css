.panel {
  grid-template-columns: minmax(0, 1fr);
  gap: 14px;
  width: min(320px, 100vw - 64px);
  padding: var(--layout-cardPadding);
  border: 1px solid var(--color-border);
  border-radius: var(--layout-cardRadius);
  background: var(--color-surface);
  box-shadow: 0 12px 40px rgb(0 0 0 / 30%);
  color: inherit;

  &:popover-open {
    display: grid;
  }

  /* A browser without anchor positioning centres the panel. */
  @supports (position-area: bottom) {
    margin: 6px 0;
    position-area: bottom span-left;
    position-try-fallbacks:
      flip-inline,
      bottom span-all,
      flip-block;
  }
}
