import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';

import { Button } from '../ui/Button';
import { StatusMessage } from '../ui/StatusMessage';
import { Frame } from './Frame';

export function CrashPage(): ReactNode {
  return (
    <Frame>
      <StatusMessage
        isPage
        icon={TriangleAlert}
        title="This page could not be shown"
        description="Your drives are safe. Check your connection, then reload the page."
      >
        <Button variant="primary" onClick={() => location.reload()}>
          Reload
        </Button>
      </StatusMessage>
    </Frame>
  );
}
