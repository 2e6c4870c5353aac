@import '@fontsource/barlow/400.css';
@import '@fontsource/barlow/600.css';
@import '@fontsource/barlow/700.css';
@import '@fontsource/barlow-semi-condensed/600.css';

/* applyTheme sets the --color-*, --channel-* and --layout-* variables from core's tokens. */
:root {
  --family-text: Barlow, sans-serif;
  --family-number: 'Barlow Semi Condensed', sans-serif;
  --font-title: 700 1.75rem / 1.15 var(--family-text);
  --font-subtitle: 700 1.375rem / 1.2 var(--family-text);
  --font-heading: 600 1.0625rem / 1.25 var(--family-text);
  --font-strong: 600 0.9375rem / 1.3 var(--family-text);
  --font-body: 400 0.9375rem / 1.35 var(--family-text);
  --font-caption: 400 0.8125rem / 1.3 var(--family-text);
  --font-label: 600 0.75rem / 1.25 var(--family-text);
  --page-padding: 24px;
  color-scheme: dark;
}

:root[data-scheme='light'] {
  color-scheme: light;
}

@media (width < 720px) {
  :root {
    --page-padding: var(--layout-screenPadding);
  }
}

*,
::before,
::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--color-background);
  color: var(--color-text);
  font: var(--font-body);
  text-rendering: geometricPrecision;
  -webkit-tap-highlight-color: transparent;
}

:where(h1, h2, h3, p, dl, dd, ul, figure, fieldset, legend) {
  margin: 0;
  padding: 0;
  border: 0;
  min-width: 0;
  list-style: none;
}

:where(button, input, select) {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-rendering: inherit;
}

:where(button:enabled, summary, select) {
  cursor: pointer;
}

:where(a) {
  color: var(--color-accent);
  text-underline-offset: 3px;
}

:where(svg) {
  flex: none;
}

:where(:focus-visible) {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    animation: none !important;
    transition: none !important;
  }
}
