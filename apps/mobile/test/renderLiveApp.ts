import type { ChannelOverrides } from '../dev/simulator/ecuSimulator';
import { connectSimulator } from './connectSimulator';
import { renderApp, type RenderOptions } from './renderApp';
import { createFrameControls } from './startLiveRuntime';

interface LiveAppOptions extends Omit<RenderOptions, 'prepare'> {
  channelOverrides?: ChannelOverrides;
}

/** Renders the real routes, Live on the simulator with `channelOverrides`. */
export async function renderLiveApp({ channelOverrides, ...renderOptions }: LiveAppOptions = {}) {
  const app = await renderApp({
    ...renderOptions,
    prepare: (startedApp) => connectSimulator(startedApp, channelOverrides),
  });
  return { ...app, ...createFrameControls(app.services.ecuSimulator, app.advanceTime) };
}
