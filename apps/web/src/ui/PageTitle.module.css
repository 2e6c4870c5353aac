.title {
  margin-bottom: var(--title-gap, 0);
  font: var(--font-title);
  overflow-wrap: anywhere;
}
