.card {
  display: flex;
  flex-direction: column;
  min-width: 0;
  padding: 12px 18px 6px;
  border-radius: var(--layout-cardRadius);
  background: var(--color-surface);
  /* A canvas keeps its old width until the resize is observed. */
  overflow: clip;

  @media (width < 720px) {
    padding-inline: 12px;
  }
}

.lanes {
  composes: lanes from './chart.module.css';
  flex: 1 0 280px;
}

.strip {
  position: relative;
  margin-top: 4px;
  border-radius: 4px;
  background: color-mix(in srgb, var(--color-surfaceRaised) 50%, transparent);
  touch-action: pan-y;
}

.window {
  position: absolute;
  min-width: 4px;
  height: 100%;
  border: 1px solid var(--color-accent);
  border-radius: 5px;
  background: color-mix(in srgb, var(--color-accent) 14%, transparent);
}

.toolbar {
  display: flex;
  align-items: center;
  margin: 6px -10px 0 0;

  button {
    font-size: 0.8125rem;

    @media (pointer: fine) {
      min-height: 32px;
    }
  }
}

.status {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 10px;
  color: var(--color-textMuted);
  font-size: 0.75rem;

  progress {
    width: 80px;
    accent-color: var(--color-accent);
  }
}

.touchHint {
  display: none;
}

@media (pointer: coarse) or (width < 720px) {
  .mouseHint {
    display: none;
  }

  .touchHint {
    display: inline;
  }
}
