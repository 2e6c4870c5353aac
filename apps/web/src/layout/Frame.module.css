.frame {
  display: flex;
  flex-direction: column;
  min-height: 100svh;
}

.topBar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 13px;
  padding-inline: var(--page-padding);
  border-bottom: 1px solid var(--color-surfaceRaised);
}

.skipLink {
  position: absolute;
  z-index: 1;
  padding: 12px 16px;
  border-radius: var(--layout-controlRadius);
  background: var(--color-surface);

  &:not(:focus) {
    translate: 0 -200px;
  }
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  height: 56px;
  font: 700 1.125rem var(--family-text);
}

.navigation {
  display: flex;

  a {
    display: grid;
    place-items: center;
    min-height: var(--layout-minTouchSize);
    padding-inline: 13px;
    color: var(--color-textMuted);
    font: var(--font-strong);
    text-decoration: none;

    &:hover,
    &[aria-current] {
      color: var(--color-text);
    }
  }
}

.menus {
  display: flex;
  margin-inline: auto -12px;
}

.content {
  display: flex;
  flex-direction: column;
  gap: 16px;
  flex: 1;
  padding: 18px var(--page-padding) 0;
}

.footer {
  padding: 6px var(--page-padding);
  color: var(--color-textMuted);
  font-size: 0.6875rem;
  text-align: center;
}

@media (width < 720px) {
  .navigation {
    order: 1;
    width: 100%;

    a {
      flex: auto;

      &[aria-current] {
        box-shadow: 0 2px 0 var(--color-accent);
      }
    }
  }
}
