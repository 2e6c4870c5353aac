import type { ChannelOverrides, EcuSimulator } from '../../dev/simulator/ecuSimulator';
import { connectSimulator } from './connectSimulator';
import { startTestRuntime, type RuntimeOptions } from './startTestRuntime';

export function createFrameControls(
  ecuSimulator: EcuSimulator,
  advanceTime: (durationMs: number) => Promise<void>,
) {
  return {
    async sendValues(values: ChannelOverrides, durationMs: number) {
      ecuSimulator.store.setState({ isSendingFrames: true });
      ecuSimulator.overrideChannels(values);
      await advanceTime(durationMs);
    },
    async stopFrames(durationMs: number) {
      ecuSimulator.store.setState({ isSendingFrames: false });
      await advanceTime(durationMs);
    },
  };
}

/** Starts the runtime without a screen, Live on the simulator with `channelOverrides`. */
export async function startLiveRuntime({
  channelOverrides,
  ...runtimeOptions
}: RuntimeOptions & { channelOverrides?: ChannelOverrides } = {}) {
  const app = await startTestRuntime(runtimeOptions);
  await connectSimulator(app, channelOverrides);
  return { ...app, ...createFrameControls(app.services.ecuSimulator, app.services.clock.advanceTime) };
}
