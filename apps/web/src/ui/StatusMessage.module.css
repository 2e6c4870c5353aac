.message {
  --title-gap: 6px;
  display: grid;
  justify-items: center;
  gap: 18px;
  max-width: 420px;
  margin: auto;
  padding-block: 24px 48px;
  text-align: center;
  text-wrap: balance;
}

.icon {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  margin: 14px;
  border-radius: 50%;
  background: color-mix(in srgb, var(--color-accent) 16%, transparent);
  box-shadow: 0 0 0 14px color-mix(in srgb, var(--color-accent) 6%, transparent);
  color: var(--color-accent);
}

.title {
  margin-bottom: var(--title-gap);
  font: var(--font-subtitle);
}
