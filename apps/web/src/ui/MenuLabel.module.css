.value {
  composes: truncated from './text.module.css';
  max-width: 240px;
  font: var(--font-body);

  @media (width < 960px) {
    display: none;
  }
}
