import type { ChannelOverrides } from '../../dev/simulator/ecuSimulator';
import { connectSimulator } from '../runtime/connectSimulator';
import { createFrameControls } from '../runtime/startLiveRuntime';
import { renderApp, type RenderOptions } from './renderApp';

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
