.card {
  composes: card from '../ui/surfaces.module.css';

  /* On a short screen, the figures would otherwise lie below the sidebar's visible part. */
  @media (width >= 960px) {
    position: sticky;
    bottom: 0;
    box-shadow: 0 0 0 12px var(--color-background);
  }
}
