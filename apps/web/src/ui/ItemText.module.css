.item {
  display: grid;
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
  text-align: start;
  text-wrap: pretty;

  strong {
    font: var(--item-title-font, var(--font-strong));
  }
}
