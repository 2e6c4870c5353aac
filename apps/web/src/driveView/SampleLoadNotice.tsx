import { describeDamagedChunks } from '@engine-telemetry/core/chart/sampleLoadState';
import type { ReactNode } from 'react';

import { describeError } from '../api/describeError';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { useLoadState, useOpenDrive } from './openDrive';

export function SampleLoadNotice(): ReactNode {
  const { sampleLoader } = useOpenDrive();
  const error = useLoadState((state) => state.error);
  const damageText = useLoadState(describeDamagedChunks);

  if (error !== null) {
    return (
      <Notice title="Showing the overview only" detail={describeError(error)}>
        <Button onClick={() => void sampleLoader.start()}>Try again</Button>
      </Notice>
    );
  }
  return damageText !== null && <Notice title="Part of this drive is damaged" detail={damageText} />;
}
