.card {
  padding: var(--layout-cardPadding);
  border-radius: var(--layout-cardRadius);
  background: var(--color-surface);
}

.linkCard {
  composes: card;
  color: inherit;
  text-decoration: none;
  transition: box-shadow 120ms;

  &:hover {
    box-shadow: inset 0 0 0 1px var(--color-textMuted);
  }

  &:active {
    background: var(--color-surfaceRaised);
  }
}

.list {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: var(--layout-gap);
}

.form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
}

.iconTile {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: var(--layout-controlRadius);
  background: var(--color-surfaceRaised);
  color: var(--color-accent);
}
