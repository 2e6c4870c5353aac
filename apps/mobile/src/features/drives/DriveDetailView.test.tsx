import { IMPERIAL_UNITS } from '@engine-telemetry/core/telemetry/units';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createColumn, createRamp, repeatValue } from '../../../../../packages/core/test/sampleColumns';
import { OIL_ALERT_EVENT } from '../../../test/data/storeDrive';
import { dragCursor, pinchChart } from '../../../test/screens/chartGestures';
import { renderDriveDetail } from '../../../test/screens/renderDriveDetail';

/** The last sample is at 3:00, so the cursor starts at 1:30. */
const SAMPLE_COUNT = 1_801;
const COLUMNS = {
  rpm: createRamp(1_000, 2_800, SAMPLE_COUNT),
  oilTemp: repeatValue(100, SAMPLE_COUNT),
  gear: repeatValue(3, SAMPLE_COUNT),
};

function expectViewport(text: string): void {
  expect(screen.getByLabelText('Visible part of the drive')).toHaveAccessibilityValue({ text });
}

function expectCursor(text: string): void {
  expect(screen.getByLabelText('Cursor time')).toHaveAccessibilityValue({ text });
}

function incrementByScreenReader(label: string): void {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
}

describe('values panel', () => {
  it('offers only the channels that have data', async () => {
    await renderDriveDetail(COLUMNS);

    expect(screen.getAllByRole('switch').map(({ props }) => props.accessibilityLabel)).toEqual([
      'RPM 1900',
      'Oil temp 100 °C',
      'Gear 3',
    ]);
  });

  it("shows values and lane ranges in the viewer's units", async () => {
    await renderDriveDetail(COLUMNS, { preferences: { units: IMPERIAL_UNITS } });

    expect(screen.getByRole('switch', { name: 'Oil temp 212 °F' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Oil temp chart, 212 °F' })).toBeOnTheScreen();
  });

  it('removes a lane when its value is tapped', async () => {
    const { user } = await renderDriveDetail(COLUMNS);

    await user.press(screen.getByRole('switch', { name: /Oil temp/, checked: true }));

    expect(screen.queryByRole('img', { name: /Oil temp chart/ })).not.toBeOnTheScreen();
  });

  it('adds a lane from More channels', async () => {
    const { user } = await renderDriveDetail({
      ...COLUMNS,
      ...Object.fromEntries(['boost', 'afr', 'speed', 'tps', 'iat'].map((key) => [key, COLUMNS.gear])),
    });

    await user.press(screen.getByRole('button', { name: 'More channels' }));
    await user.press(screen.getByRole('switch', { name: 'Gear 3' }));

    expect(screen.getByRole('img', { name: 'Gear chart, 3' })).toBeOnTheScreen();
  });
});

describe('chart', () => {
  it('zooms at the centre of a pinch and rescales the lanes', async () => {
    await renderDriveDetail(COLUMNS);

    await pinchChart(3, 0.25);

    expectViewport('0:30 to 1:30');
    expect(screen.getByRole('img', { name: 'RPM chart, 1300 to 1900 rpm' })).toBeOnTheScreen();
  });

  it('zooms in around the cursor with a button', async () => {
    const { user } = await renderDriveDetail(COLUMNS);

    await user.press(screen.getByRole('button', { name: 'Zoom in' }));

    expectViewport('1:00 to 2:00');
  });

  it('returns to the whole drive', async () => {
    const { user } = await renderDriveDetail(COLUMNS);
    await user.press(screen.getByRole('button', { name: 'Zoom in' }));

    await user.press(screen.getByRole('button', { name: 'Show whole drive' }));

    expectViewport('0:00 to 3:00');
  });

  it('pans when the cursor is released at an edge', async () => {
    const { user } = await renderDriveDetail(COLUMNS);
    await user.press(screen.getByRole('button', { name: 'Zoom in' }));

    await dragCursor('chart-scrub', 1);

    expectViewport('1:30 to 2:30');
  });

  it('steps the cursor by one sample', async () => {
    const { user } = await renderDriveDetail(COLUMNS);

    await user.press(screen.getByRole('button', { name: 'Next sample' }));

    expectCursor('1:30.1');
  });

  it('lets a screen reader move the cursor', async () => {
    await renderDriveDetail(COLUMNS);

    incrementByScreenReader('Cursor time');

    expectCursor('1:39.0');
  });

  it('lets a screen reader pan', async () => {
    const { user } = await renderDriveDetail(COLUMNS);
    await user.press(screen.getByRole('button', { name: 'Zoom in' }));

    incrementByScreenReader('Visible part of the drive');

    expectViewport('1:30 to 2:30');
  });

  it.each([0, 20])('says that a drive of %i empty samples has no engine data', async (sampleCount) => {
    await renderDriveDetail({ rpm: repeatValue(null, sampleCount) });

    expect(screen.getByText('No engine data')).toBeOnTheScreen();
  });
});

describe('highlights', () => {
  it('zooms to a tapped highlight and moves the cursor to its peak', async () => {
    const oilTemp = repeatValue(100, SAMPLE_COUNT).fill(121, 300, 500).with(420, 125);
    const { user } = await renderDriveDetail(
      { oilTemp },
      { alertEvents: [{ ...OIL_ALERT_EVENT, elapsedMs: 32_000 }] },
    );
    incrementByScreenReader('Cursor time');

    await user.press(screen.getByRole('button', { name: /Oil reached 120 °C/ }));

    expectViewport('0:20 to 1:00');
    expectCursor('0:42.0');
  });

  it('says that a clean drive has no problems and names the checks that could not run', async () => {
    await renderDriveDetail(COLUMNS);

    expect(screen.getByText('No problems found')).toBeOnTheScreen();
    expect(screen.getByText(/Not checked.*coolant temperature/)).toBeOnTheScreen();
  });

  it('expands a long list on request', async () => {
    const { user } = await renderDriveDetail({
      rpm: createColumn(1_050, (index) => (index % 100 < 50 ? 900 : null)),
    });

    await user.press(screen.getByRole('button', { name: 'Show 7 more gaps' }));

    expect(screen.getAllByText('No data for 5 s')).toHaveLength(10);
  });
});

describe('unreadable samples', () => {
  it('names a damaged chunk and shows the rest of the drive', async () => {
    await renderDriveDetail(COLUMNS, {
      prepare: ({ services }) =>
        services.sqlDatabase.runStatement("UPDATE drive_samples SET chunk = '{' WHERE chunk_index = 0", []),
    });

    expect(screen.getByText(/from 0:00 to 1:00 can't be read/)).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'RPM chart, 1600 to 2800 rpm' })).toBeOnTheScreen();
  });

  it('draws the chart without samples, and loads them on Try again', async () => {
    function failFirstRead({ runtime: { driveRepository } }): void {
      const { createChunkReader } = driveRepository;
      driveRepository.createChunkReader = (driveId) =>
        jest.fn(createChunkReader(driveId)).mockRejectedValueOnce(new Error('disk I/O error'));
    }
    const { user } = await renderDriveDetail(COLUMNS, { prepare: failFirstRead });
    expect(screen.getByRole('img', { name: 'RPM chart, 1000 to 2800 rpm' })).toBeOnTheScreen();

    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByRole('switch', { name: 'RPM 1900' })).toBeOnTheScreen();
  });
});

describe('with large text on a small phone', () => {
  beforeEach(() => {
    jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 360, height: 640, scale: 2, fontScale: 1.3 });
  });
  afterEach(() => Dimensions.get.mockRestore());

  it('shrinks a long value to fit its tile', async () => {
    await renderDriveDetail({ speed: repeatValue(188, SAMPLE_COUNT) });

    const tile = within(screen.getByRole('switch', { name: 'Speed 188 km/h' }));

    expect(tile.getByText(/^188/)).toHaveStyle({ fontSize: 15 });
  });
});
