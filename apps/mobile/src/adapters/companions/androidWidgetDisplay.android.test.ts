import { Storage } from 'expo-sqlite/kv-store';
import { AppRegistry, NativeModules } from 'react-native';

import { createSnapshot } from '../../../test/companions/createSnapshot';
import { createAndroidWidgetDisplay } from './androidWidgetDisplay';

jest.mock('expo-sqlite/kv-store', () => {
  const items = new Map();
  return {
    Storage: {
      getItemAsync: async (key) => items.get(key) ?? null,
      setItemAsync: async (key, value) => items.set(key, value),
      clearSync: () => items.clear(),
    },
  };
});

// Only the native module is replaced, so the library's own JavaScript converts and validates the layout.
jest.mock('react-native-android-widget', () => {
  jest.requireActual('react-native').NativeModules.AndroidWidget = {
    getWidgetInfo: jest.fn(),
    drawWidgetById: jest.fn(),
  };
  return jest.requireActual('react-native-android-widget');
});

const { getWidgetInfo, drawWidgetById } = NativeModules.AndroidWidget;
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
const WIDGET_INFO = { widgetName: 'EngineWidget', widgetId: 7, width: 160, height: 160 };

function listTexts({ props, children }) {
  return [props.text, ...children.flatMap(listTexts)].filter(Boolean);
}

function getDrawnWidget() {
  const [{ light: tree }] = drawWidgetById.mock.lastCall;
  return { text: listTexts(tree).join(' '), props: tree.props };
}

async function showSnapshot(widgets) {
  getWidgetInfo.mockImplementation(async (name) => widgets.filter(({ widgetName }) => widgetName === name));
  await createAndroidWidgetDisplay().showSnapshot(createSnapshot({ isLive: false }));
}

async function addWidgetInNewProcess() {
  createAndroidWidgetDisplay();
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  await getTask()({ ...WIDGET_INFO, widgetAction: 'WIDGET_ADDED' });
}

beforeEach(() => {
  Storage.clearSync();
  drawWidgetById.mockClear();
});

it.each([
  [160, 'Silvia S15 OIL TEMP 96 °C COOLANT 88 °C Last connected 8 Jan 14:44'],
  [320, 'Silvia S15 OIL TEMP 96 °C COOLANT 88 °C BOOST 0.02 bar RPM 850 Last connected 8 Jan 14:44'],
])('draws the last values that fit in %i dp', async (width, expectedText) => {
  await showSnapshot([{ ...WIDGET_INFO, width }]);

  expect(getDrawnWidget().text).toBe(expectedText);
});

it('opens the dashboard on a tap', async () => {
  await showSnapshot([WIDGET_INFO]);

  expect(getDrawnWidget().props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'enginetelemetry:///' },
  });
});

it('describes its bitmap to screen readers', async () => {
  await showSnapshot([WIDGET_INFO]);

  expect(getDrawnWidget().props.accessibilityLabel).toBe(
    'Silvia S15. Oil temp 96 °C. Coolant 88 °C. Last connected 8 Jan 14:44',
  );
});

it('draws a widget that is added later from the stored content', async () => {
  await showSnapshot([]);

  await addWidgetInNewProcess();

  expect(getDrawnWidget().text).toContain('OIL TEMP 96 °C');
});

it('draws the never-connected state before the app has run', async () => {
  await addWidgetInNewProcess();

  expect(getDrawnWidget().text).toBe('Engine Telemetry No readings yet Tap to connect your car');
});
