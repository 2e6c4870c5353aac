.view,
.columns,
.sidebar,
.readout {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.view {
  flex: 1;
  gap: 16px;
}

/* In one column, the map and the values sit above the chart, as on the phone. */
@media (width < 960px) {
  .sidebar {
    display: contents;
  }

  .readout {
    order: -1;
  }
}

@media (width >= 960px) {
  .columns {
    display: grid;
    flex: 1;
    grid-template-columns: minmax(0, 1fr) 380px;
    gap: 16px;
  }

  /* The sidebar scrolls within the chart's height. Its padding keeps focus outlines visible. */
  .sidebar {
    position: relative;
    contain: size;
    margin: -4px;
    padding: 4px;
    overflow-y: auto;
    scrollbar-width: thin;
  }
}
