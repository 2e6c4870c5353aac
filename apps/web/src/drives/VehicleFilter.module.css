.filter {
  display: flex;
  flex-wrap: wrap;
  gap: var(--layout-gap);
}

.chip {
  composes: truncated from '../ui/text.module.css';
  max-width: min(260px, 56vw);
  padding-inline: 16px;
  border-radius: 22px;
  background: var(--color-surface);
  color: var(--color-textSecondary);
  font: var(--font-strong);
  line-height: 38px;
  text-decoration: none;

  @media (pointer: coarse) {
    line-height: var(--layout-minTouchSize);
  }

  &:hover {
    background: var(--color-surfaceRaised);
  }

  &[aria-current='true'] {
    background: var(--color-text);
    color: var(--color-background);
  }
}
