.label {
  color: var(--color-textMuted);
  font: var(--font-label);
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.heading {
  font: var(--font-heading);
}

.caption {
  color: var(--color-textSecondary);
  font: var(--font-caption);
}

.secondary {
  color: var(--color-textSecondary);
  overflow-wrap: anywhere;
}

.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.visuallyHidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
