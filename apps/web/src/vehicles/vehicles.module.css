.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 400px), 1fr));
  gap: 12px;
}

.card {
  composes: linkCard list from '../ui/surfaces.module.css';
  --item-title-font: var(--font-heading);
  height: 100%;
}

.facts {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 8px 10px;
  margin-top: 6px;
  padding-top: 12px;
  border-top: 1px solid var(--color-surfaceRaised);
  color: var(--color-textSecondary);
  overflow-wrap: anywhere;
}

.accessColumns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 380px), 1fr));
  align-items: start;
  gap: 24px;
}

.drivesLink {
  composes: linkCard row from '../ui/surfaces.module.css';
}
