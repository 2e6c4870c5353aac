.dialog {
  grid-template-columns: minmax(0, 1fr);
  gap: 18px;
  width: 480px;
  padding: 22px;
  border: 1px solid var(--color-border);
  border-radius: 22px;
  background: var(--color-surface);
  color: inherit;
  overscroll-behavior: contain;

  &[open] {
    display: grid;
  }

  &::backdrop {
    background: var(--color-backdrop);
  }
}

.wide {
  width: 1180px;
}

.header {
  display: flex;
  align-items: start;
  justify-content: space-between;

  h2 {
    font: var(--font-subtitle);
  }

  button {
    margin: -8px -10px 0 0;
  }
}

@media (width < 720px) {
  .dialog {
    width: 100%;
    max-width: none;
    margin-bottom: 0;
    padding-inline: 18px;
    border-width: 1px 0 0;
    border-radius: 22px 22px 0 0;
  }
}
