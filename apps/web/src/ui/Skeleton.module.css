.skeleton {
  display: grid;
  gap: var(--layout-gap);
}

.block {
  border-radius: var(--layout-cardRadius);
  animation: pulse 900ms ease-in-out infinite alternate;
  background: var(--color-surfaceRaised);
}

@keyframes pulse {
  from {
    opacity: 0.4;
  }
}
