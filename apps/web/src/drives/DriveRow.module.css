.row {
  composes: linkCard from '../ui/surfaces.module.css';
  --item-title-font: var(--font-heading);
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: center;
  gap: 14px 32px;

  @media (width >= 960px) {
    grid-template-columns: minmax(0, 2fr) 3fr;
  }
}

.thumbnail {
  width: 34px;
  overflow: visible;
  fill: none;
  stroke: var(--color-textSecondary);
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.5;
}

.alerts {
  display: flex;
  align-items: center;
  gap: 4px;
  color: var(--color-danger);
  font: var(--font-caption);
}
