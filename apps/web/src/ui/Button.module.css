.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: var(--layout-minTouchSize);
  min-height: var(--layout-minTouchSize);
  padding-inline: 16px;
  border-radius: var(--layout-controlRadius);
  flex-shrink: 0;
  font: var(--font-strong);
  text-decoration: none;
  white-space: nowrap;
  transition: scale 80ms;

  &:active:not(:disabled) {
    scale: 0.97;
  }

  &:disabled {
    opacity: 0.4;
  }
}

.primary {
  background: var(--color-text);
  color: var(--color-background);

  &:hover {
    background: color-mix(in srgb, var(--color-text) 86%, var(--color-background));
  }
}

.secondary {
  background: var(--color-surfaceRaised);
  box-shadow: inset 0 0 0 1px light-dark(var(--color-border), transparent);

  &:hover:enabled {
    background: var(--color-border);
  }
}

.plain,
.danger {
  padding-inline: 12px;
  color: var(--color-textSecondary);

  &:hover:enabled {
    background: var(--color-surfaceRaised);
  }
}

.danger {
  color: var(--color-danger);
}

.destructive {
  background: var(--color-dangerFill);
  color: var(--color-onDangerFill);
}

.spinner {
  animation: spin 900ms linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
