import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { connectSimulator } from '../runtime/connectSimulator';
import { renderSyncApp } from '../screens/renderSyncApp';

it('acceptance check 8: offline sync', async () => {
  const app = await renderSyncApp({ url: '/', prepare: connectSimulator });
  await app.setOnline(false);

  await app.pressButton('Record');
  await app.advanceTime(3_000);
  await app.pressButton('Stop');
  await app.runAction(() => router.navigate('/history'));
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  await app.setOnline(true);

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
  expect((await app.getServerSnapshot()).drives).toMatchObject([{ sampleCount: 31 }]);
});
