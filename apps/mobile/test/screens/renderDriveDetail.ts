import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { toChunks, type Columns } from '../../../../packages/core/test/sampleColumns';
import { storeDrive, type DriveOptions } from '../data/storeDrive';
import { renderApp, type RenderOptions } from './renderApp';

/** Stores a drive with `columns` and opens its route. `prepare(app)` runs in between. */
export async function renderDriveDetail(
  columns: Columns,
  {
    prepare,
    preferences,
    ...driveOptions
  }: DriveOptions & Pick<RenderOptions, 'prepare' | 'preferences'> = {},
) {
  const app = await renderApp({ url: '/settings/about', preferences });
  const driveId = await act(() =>
    storeDrive(app.runtime.database, { chunks: toChunks(columns), ...driveOptions }),
  );
  await act(async () => {
    await prepare?.(app);
    router.push(`/drives/${driveId}`);
  });
  await screen.findByRole('heading', { name: 'Highlights' });
  await app.advanceTime(0);
  return app;
}
