import type { SampleLoader } from '@engine-telemetry/core/chart/sampleLoader';
import { describeDamagedChunks } from '@engine-telemetry/core/chart/sampleLoadState';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Notice } from '../../ui/Notice';
import { LoadErrorNotice } from './LoadErrorNotice';
import { useLoadState } from './useSampleLoader';

/** Reports a failed read and damaged chunks. */
export function SampleNotices({ loader }: { loader: SampleLoader }): ReactNode {
  const error = useLoadState(loader, (state) => state.error);
  const damageText = useLoadState(loader, describeDamagedChunks);
  return (
    <>
      {error !== null && (
        <LoadErrorNotice
          title="Couldn't load the details"
          message="Until they load, the chart is only an outline and some values are missing."
          onRetry={() => void loader.start()}
        />
      )}
      {damageText !== null && (
        <Notice
          icon={TriangleAlert}
          tone="warning"
          title="Part of this drive is damaged"
          message={damageText}
        />
      )}
    </>
  );
}
