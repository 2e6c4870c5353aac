import { connectSimulator } from './connectSimulator';
import { startTestRuntime } from './startTestRuntime';

export function createFrameControls(ecuSimulator, advanceTime) {
  return {
    async sendValues(values, durationMs) {
      ecuSimulator.store.setState({ isSendingFrames: true });
      ecuSimulator.overrideChannels(values);
      await advanceTime(durationMs);
    },
    async stopFrames(durationMs) {
      ecuSimulator.store.setState({ isSendingFrames: false });
      await advanceTime(durationMs);
    },
  };
}

/** Starts the runtime without a screen, Live on the simulator with `channelOverrides`. */
export async function startLiveRuntime({ channelOverrides, ...runtimeOptions } = {}) {
  const app = await startTestRuntime(runtimeOptions);
  await connectSimulator(app, channelOverrides);
  return { ...app, ...createFrameControls(app.services.ecuSimulator, app.services.clock.advanceTime) };
}
