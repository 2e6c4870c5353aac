import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderLiveApp } from '../../test/screens/renderLiveApp';

/** Renders `url` during a recording with an active alert. */
async function createFixture(url = '/') {
  const onCommit = jest.fn();
  const app = await renderLiveApp({ url, onCommit, channelOverrides: { speed: 0 } });
  await act(async () => app.runtime.recorder.startRecording());
  await app.sendValues({ oilTemp: 125 }, 3_000);

  async function setInForeground(isInForeground) {
    await act(async () => app.services.appLifecycle.setInForeground(isInForeground));
    await app.advanceTime(0);
    onCommit.mockClear();
  }

  return { ...app, onCommit, setInForeground };
}

describe('in the background', () => {
  it.each(['/', '/settings/diagnostics'])('commits nothing on %s while values change', async (url) => {
    const { onCommit, sendValues, setInForeground } = await createFixture(url);
    await setInForeground(false);

    await sendValues({ oilTemp: 131 }, 5_000);

    expect(onCommit).not.toHaveBeenCalled();
  });

  it('releases the keep-awake lock', async () => {
    const { services, setInForeground } = await createFixture();

    await setInForeground(false);

    expect(services.systemUi.store.getState().isKeptAwake).toBe(false);
  });
});

describe('after a return to the foreground', () => {
  it('commits again while values change', async () => {
    const { onCommit, sendValues, setInForeground } = await createFixture();
    await setInForeground(false);
    await setInForeground(true);

    await sendValues({ oilTemp: 131 }, 500);

    expect(onCommit).toHaveBeenCalled();
  });

  it('shows the current value without waiting for a frame', async () => {
    const { sendValues, setInForeground } = await createFixture();
    await setInForeground(false);
    await sendValues({ rpm: 4_200 }, 1_000);

    await setInForeground(true);

    expect(screen.getByRole('button', { name: /^RPM, 4200 rpm/ })).toBeOnTheScreen();
  });

  it('keeps the screen awake again', async () => {
    const { services, setInForeground } = await createFixture();
    await setInForeground(false);

    await setInForeground(true);

    expect(services.systemUi.store.getState().isKeptAwake).toBe(true);
  });
});

describe.each(['/history', '/tiles'])('while %s hides the dashboard', (url) => {
  async function hideDashboard() {
    const app = await renderLiveApp({ channelOverrides: { rpm: 850 } });
    await act(async () => router.navigate(url));
    await app.sendValues({ rpm: 4_200 }, 1_000);
  }

  it('leaves the tiles as they were', async () => {
    await hideDashboard();

    expect(screen.getByLabelText(/^RPM, 850 rpm/, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('updates the tiles on the way back', async () => {
    await hideDashboard();

    await act(async () => router.back());

    expect(screen.getByRole('button', { name: /^RPM, 4200 rpm/ })).toBeOnTheScreen();
  });
});
