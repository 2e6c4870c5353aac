import { act, screen } from '@testing-library/react-native';

import { connectSimulator } from '../../../test/runtime/connectSimulator';
import { renderApp } from '../../../test/screens/renderApp';

describe('the crash report switch', () => {
  it('stops the reporter', async () => {
    const { advanceTime, services, user } = await renderApp({ url: '/settings' });

    await user.press(screen.getByRole('switch', { name: 'Send crash reports', checked: true }));
    await advanceTime(0);

    expect(services.metricsReporter.store.getState().isReporting).toBe(false);
  });

  it('is off and disabled in a build without a token', async () => {
    await renderApp({
      url: '/settings',
      prepare: ({ services }) => Object.assign(services.metricsReporter, { isConfigured: false }),
    });

    expect(screen.getByRole('switch', { name: 'Send crash reports', checked: false })).toBeDisabled();
  });
});

describe('a screen that throws during a recording', () => {
  const renderError = new Error('isConfigured is unreadable');
  let consoleError;

  // React logs each error that a boundary catches.
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => consoleError.mockRestore());

  async function openCrashedSettings() {
    const readIsConfigured = jest.fn(() => {
      throw renderError;
    });
    const app = await renderApp({
      url: '/settings',
      async prepare({ services, runtime }) {
        Object.defineProperty(services.metricsReporter, 'isConfigured', { get: readIsConfigured });
        await connectSimulator({ services, runtime });
      },
    });
    await act(async () => app.runtime.recorder.startRecording());
    return { ...app, readIsConfigured };
  }

  it('is reported once', async () => {
    const { services } = await openCrashedSettings();

    expect(services.reportedErrors).toEqual([{ operation: 'renderScreen', error: renderError }]);
  });

  it('leaves the recording running, and says so', async () => {
    const { advanceTime, runtime } = await openCrashedSettings();

    await advanceTime(3_000);

    expect(screen.getByText(/Your drive is still being recorded/)).toBeOnTheScreen();
    expect(runtime.recorder.store.getState().sampleCount).toBeGreaterThanOrEqual(30);
  });

  it('renders again on "Try again"', async () => {
    const { readIsConfigured, user } = await openCrashedSettings();
    readIsConfigured.mockReturnValue(true);

    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByRole('switch', { name: 'Send crash reports' })).toBeOnTheScreen();
  });

  it('leads back to the dashboard while it keeps failing', async () => {
    const { getPathname, user } = await openCrashedSettings();

    await user.press(screen.getByRole('button', { name: 'Go to dashboard' }));

    expect(getPathname()).toBe('/');
    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });

  it('still lets the driver stop the recording', async () => {
    const { advanceTime, runtime, user } = await openCrashedSettings();

    await user.press(screen.getByRole('button', { name: 'Stop recording' }));
    await advanceTime(0);

    expect(runtime.recorder.store.getState().status).toBe('idle');
  });
});
