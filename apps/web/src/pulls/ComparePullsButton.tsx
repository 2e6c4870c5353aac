import { ChartSpline } from 'lucide-react';
import { lazy, Suspense, useState, type ReactNode } from 'react';

import { Button } from '../ui/Button';

const ComparePullsDialog = lazy(() => import('./ComparePullsDialog'));

export function ComparePullsButton(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="plain" icon={ChartSpline} onClick={() => setIsOpen(true)}>
        Compare pulls
      </Button>
      <Suspense>{isOpen && <ComparePullsDialog onClose={() => setIsOpen(false)} />}</Suspense>
    </>
  );
}
