import { connectSimulator } from './connectSimulator';
import { renderApp } from './renderApp';
import { createFrameControls } from './startLiveRuntime';

/** Renders the real routes, Live on the simulator with `channelOverrides`. */
export async function renderLiveApp({ channelOverrides, ...renderOptions } = {}) {
  const app = await renderApp({
    ...renderOptions,
    prepare: (startedApp) => connectSimulator(startedApp, channelOverrides),
  });
  return { ...app, ...createFrameControls(app.services.ecuSimulator, app.advanceTime) };
}
