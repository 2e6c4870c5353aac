import { ChartSpline } from 'lucide-react';
import { lazy, Suspense, useState, type ReactNode } from 'react';

import { ErrorBoundary } from '../layout/ErrorBoundary';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';

const ComparePullsDialog = lazy(() => import('./ComparePullsDialog'));

export function ComparePullsButton(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <ErrorBoundary fallback={<ErrorText message="Reload the page to compare pulls." />}>
      <Button variant="plain" icon={ChartSpline} onClick={() => setIsOpen(true)}>
        Compare pulls
      </Button>
      <Suspense>{isOpen && <ComparePullsDialog onClose={() => setIsOpen(false)} />}</Suspense>
    </ErrorBoundary>
  );
}
