import { QueryClientProvider } from '@tanstack/react-query';

import { queryClient } from './api/queryClient';
import { App } from './App';
import { renderPage } from './renderPage';

renderPage(
  <QueryClientProvider client={queryClient}>
    <App />
  </QueryClientProvider>,
);
