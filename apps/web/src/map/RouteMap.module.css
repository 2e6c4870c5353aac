.map {
  height: 100%;

  &:global(.leaflet-container) {
    border-radius: inherit;
    outline-offset: -2px;
    background: none;
  }

  :global(.leaflet-tile-pane) {
    filter: saturate(0.3);
  }

  [data-scheme='dark'] & :global(.leaflet-tile-pane) {
    filter: invert(1) hue-rotate(180deg) saturate(0.3) brightness(0.8);
  }

  &:global(.leaflet-container .leaflet-bar) {
    border: 0;
    border-radius: 10px;
    overflow: hidden;

    a {
      border-color: var(--color-border);
      outline-offset: -2px;
      background: var(--color-surfaceRaised);
      color: var(--color-textSecondary);
      font-family: var(--family-text);
      font-weight: 400;
    }
  }
}

.marker {
  border: 2px solid var(--color-surface);
  border-radius: 50%;
  background: var(--color-text);
  box-shadow: 0 0 0 6px color-mix(in srgb, var(--color-text) 22%, transparent);
}

.footer {
  position: absolute;
  /* Above Leaflet's panes and controls. */
  z-index: 1000;
  inset: auto 8px 6px;
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  color: var(--color-textMuted);
  font-size: 0.6875rem;
  pointer-events: none;

  p {
    display: flex;
    align-items: center;
    gap: 5px;
    padding: 1px 6px;
    border-radius: 8px;
    background: var(--color-surface);
  }
}

.scale {
  width: 44px;
  height: 4px;
  border-radius: 2px;
}
