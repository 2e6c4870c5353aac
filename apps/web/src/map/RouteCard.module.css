.card {
  position: relative;
  height: clamp(170px, 100dvh - 600px, 300px);
  border-radius: var(--layout-cardRadius);
  overflow: hidden;
  /* The grid of dots shows where there are no tiles. */
  background: radial-gradient(var(--color-border) 1px, transparent 1px) 0 0 / 20px 20px var(--color-surface);
  isolation: isolate;
}

.missing {
  composes: card row from '../ui/surfaces.module.css';
}
