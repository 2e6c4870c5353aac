.header {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: center;
  gap: 14px 16px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  gap: var(--layout-gap);
}

@media (width < 720px) {
  .actions > button {
    flex: auto;
    gap: 6px;
    padding-inline: 8px;
    font-size: 0.875rem;
  }
}

@media (720px <= width < 1240px) {
  .actions {
    grid-area: 1 / 2;
  }

  .header > dl {
    grid-column: span 2;
  }
}

@media (width >= 1240px) {
  .header {
    grid-template-columns: minmax(0, 1fr) clamp(520px, 39vw, 760px) auto;

    h1 {
      overflow: hidden;
      text-overflow: ellipsis;
      white-space: nowrap;
    }
  }
}
