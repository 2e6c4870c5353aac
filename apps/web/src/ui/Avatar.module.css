.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 42px;
  height: 42px;
  border-radius: 50%;
  background: var(--color-surfaceRaised);
  color: var(--color-accent);
  font: var(--font-heading);
  text-transform: uppercase;
}
