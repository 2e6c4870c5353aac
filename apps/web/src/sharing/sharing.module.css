.confirmation {
  composes: row from '../ui/surfaces.module.css';
  justify-content: space-between;
  padding: 8px 8px 8px 14px;
  border-radius: var(--layout-cardRadius);
  background: var(--color-background);
  font: var(--font-caption);
}

.copyRow {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: end;
  gap: var(--layout-gap);

  > button {
    height: 50px;
  }
}
