import path from 'node:path';

import { act, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';

import { AppProviders } from '../../src/runtime/AppProviders';
import { startTestRuntime, type RuntimeOptions, type TestApp } from '../runtime/startTestRuntime';

// expo-router's testing library installs a Reanimated mock that lacks functions which the tile editor needs.
jest.dontMock('react-native-reanimated');

const ROUTES_DIRECTORY = path.join(__dirname, '../../src/app');

export interface RenderOptions extends RuntimeOptions {
  url?: string;
  /** Runs before the first render. */
  prepare?: (app: TestApp) => unknown;
  onCommit?: () => void;
}

/** Renders the real routes at `url`. */
export async function renderApp({ url = '/', prepare, onCommit, ...runtimeOptions }: RenderOptions = {}) {
  const { services, runtime } = await startTestRuntime(runtimeOptions);
  await prepare?.({ services, runtime });

  const view = renderRouter(ROUTES_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={() => onCommit?.()}>
        <AppProviders services={services} runtime={runtime}>
          {children}
        </AppProviders>
      </Profiler>
    ),
  });

  /** Advances the app's clock, then delivers the query results that are waiting on a jest timer. */
  async function advanceTime(durationMs: number) {
    await act(async () => {
      await services.clock.advanceTime(durationMs);
      await jest.advanceTimersByTimeAsync(1);
    });
  }

  await advanceTime(0);
  const user = userEvent.setup({
    advanceTimers: (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs)),
  });

  /** Presses the last button named `name`, which is the one in a sheet when a sheet is open. */
  async function pressButton(name: string | RegExp) {
    const buttons = await screen.findAllByRole('button', { name });
    await user.press(buttons.at(-1)!);
    await advanceTime(0);
  }

  async function fillField(label: string, text: string) {
    await user.paste(await screen.findByLabelText(label), text);
    await advanceTime(0);
  }

  return {
    services,
    runtime,
    user,
    advanceTime,
    pressButton,
    fillField,
    getPathname: view.getPathname,
    unmount: view.unmount,
  };
}
