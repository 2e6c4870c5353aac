import './theme/global.css';

import { StrictMode, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

import { CrashPage } from './layout/CrashPage';
import { ErrorBoundary } from './layout/ErrorBoundary';
import { applyTheme } from './theme/applyTheme';
import { getTheme, subscribeToTheme } from './theme/useTheme';

/** Starts an entry point: applies the viewer's theme and renders `page`. */
export function renderPage(page: ReactNode): void {
  const rootElement = document.getElementById('root');
  if (rootElement === null) throw new Error('The document has no element with id "root"');

  applyTheme(getTheme());
  subscribeToTheme(() => applyTheme(getTheme()));
  createRoot(rootElement).render(
    <StrictMode>
      <ErrorBoundary fallback={<CrashPage />}>{page}</ErrorBoundary>
    </StrictMode>,
  );
}
