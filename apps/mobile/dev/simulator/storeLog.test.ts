import { startRecordingFixture } from '../../test/runtime/recordingFixture';
import { storeLog } from './storeLog';

const HOT_OIL_LOG = 't_ms,oilTemp\n0,125\n1000,126\n2000,127\n3000,128\n';

it('stores a log as a drive with its alerts', async () => {
  const app = await startRecordingFixture();

  const id = await storeLog(app, HOT_OIL_LOG);

  expect(await app.listDrives()).toMatchObject([
    { id, sampleCount: 31, summary: { maxOilTemp: 128, alertCount: 1 } },
  ]);
});

it('does not reach the live gauges', async () => {
  const app = await startRecordingFixture();

  await storeLog(app, HOT_OIL_LOG);

  expect(app.runtime.telemetry.getLastFrameTimeMs()).toBeNull();
});
