import { accessibilityLabel, background, foregroundStyle, widgetURL } from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';

import { CAPTURED_AT, createSnapshot, OIL_ALERT } from '../../../test/companions/createSnapshot';
import {
  evaluateLayout,
  EXTENSION_GLOBALS,
  getText,
  listModifiers,
  listNodes,
} from '../../../test/companions/evaluateLayout';
import { findFreeIdentifiers } from '../../../test/companions/findFreeIdentifiers';
import { buildLiveActivityContent } from '../../features/companions/content/liveActivityContent';
import { createIosWidgetDisplay } from './iosWidgetDisplay';
import { IosWidgetLayout } from './IosWidgetLayout';
import { LiveActivityLayout } from './LiveActivityLayout';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));

it.each(Object.entries({ IosWidgetLayout, LiveActivityLayout }))(
  '%s uses nothing outside its own function',
  (_name, layoutSource) => {
    const unknownNames = findFreeIdentifiers(layoutSource).filter((name) => !(name in EXTENSION_GLOBALS));

    expect(typeof layoutSource).toBe('string');
    expect(unknownNames).toEqual([]);
  },
);

describe('Live Activity', () => {
  const LIVE_VALUES = 'OIL TEMP 104 °C COOLANT 94 °C BOOST 1.24 bar RPM 5840';
  const NO_VALUES = 'OIL TEMP – – °C COOLANT – – °C BOOST – – bar RPM – –';

  function renderSections(snapshotInput, environment) {
    return evaluateLayout(
      LiveActivityLayout,
      buildLiveActivityContent(createSnapshot(snapshotInput)),
      environment,
    );
  }

  it.each([
    ['banner', `Silvia S15 Live ${LIVE_VALUES}`],
    ['expandedBottom', `Silvia S15 Live ${LIVE_VALUES}`],
    ['bannerSmall', LIVE_VALUES],
    ['compactLeading', '104°'],
    ['compactTrailing', '94°'],
    ['minimal', '104°'],
  ])('shows live values in %s', (sectionName, expectedText) => {
    expect(getText(renderSections()[sectionName])).toBe(expectedText);
  });

  it('shows a timer that runs from the start of the recording', () => {
    const { banner } = renderSections({ recordingStartedAt: CAPTURED_AT - 794_000 });

    const timer = listNodes(banner).find(({ props }) => props.dateStyle === 'timer');
    expect(timer.props.date.toISOString()).toBe('2027-01-08T14:31:46.000Z');
  });

  it('marks a warning with amber, an icon and a word for screen readers', () => {
    const { banner } = renderSections({ gauges: { oilTemp: { value: 117, state: 'warning' } } });

    expect(listModifiers(banner)).toEqual(
      expect.arrayContaining([foregroundStyle('#FFB020'), accessibilityLabel('Oil temp 117 °C, warning')]),
    );
    expect(listNodes(banner).map(({ props }) => props.systemName)).toContain('exclamationmark.triangle.fill');
  });

  it.each([
    ['banner', 'Oil too hot Live OIL TEMP 122 °C COOLANT 94 °C BOOST 1.24 bar RPM 5840'],
    ['bannerSmall', 'Oil too hot OIL TEMP 122 °C COOLANT 94 °C'],
  ])('shows an alert on solid red in %s', (sectionName, expectedText) => {
    const section = renderSections(OIL_ALERT)[sectionName];

    expect(getText(section)).toBe(expectedText);
    expect(listModifiers(section)).toContainEqual(background('#C4170C'));
  });

  it.each([
    ['bannerSmall', 'Low oil pressure OIL PRESS 0.8 bar OIL TEMP 104 °C'],
    ['compactTrailing', '0.8 bar'],
  ])('brings the value of an alert outside the usual four into %s', (sectionName, expectedText) => {
    const sections = renderSections({
      alertChannelKeys: ['oilPress'],
      gauges: { oilPress: { value: 0.8, state: 'alert' } },
    });

    expect(getText(sections[sectionName])).toBe(expectedText);
  });

  it.each(['compactLeading', 'minimal'])('shows the warning icon for an alert in %s', (sectionName) => {
    const nodes = listNodes(renderSections(OIL_ALERT)[sectionName]);

    expect(nodes.map(({ props }) => props.systemName)).toContain('exclamationmark.triangle.fill');
  });

  it('shows no value while Lost', () => {
    expect(getText(renderSections({ isLive: false }).banner)).toBe(
      `Silvia S15 Lost · reconnecting ${NO_VALUES}`,
    );
  });

  it('says what to do once the content is stale', () => {
    expect(getText(renderSections(OIL_ALERT, { isStale: true }).banner)).toBe(
      `Silvia S15 No data · open the app ${NO_VALUES}`,
    );
  });

  it('shows a stale value in no section', () => {
    const sections = renderSections({ ...OIL_ALERT, vehicleName: 'Silvia' }, { isStale: true });

    expect(Object.values(sections).map(getText).join()).not.toMatch(/\d/);
  });
});

describe('widget', () => {
  async function renderWidget(widgetFamily, snapshotInput) {
    const updateTimeline = jest.fn();
    createWidget.mockReturnValue({ updateTimeline });
    await createIosWidgetDisplay().showSnapshot(createSnapshot({ isLive: false, ...snapshotInput }));
    const [, layoutSource] = createWidget.mock.lastCall;
    const [timeline] = updateTimeline.mock.lastCall;
    return evaluateLayout(layoutSource, timeline[0].props, { widgetFamily });
  }

  it.each([
    ['systemSmall', 'Silvia S15 OIL TEMP 96 °C COOLANT 88 °C Last connected 14:44'],
    ['systemMedium', 'Silvia S15 OIL TEMP 96 °C COOLANT 88 °C BOOST 0.02 bar RPM 850 Last connected 14:44'],
  ])('shows the last values and their time as %s', async (widgetFamily, expectedText) => {
    expect(getText(await renderWidget(widgetFamily))).toBe(expectedText);
  });

  it('has a never-connected state', async () => {
    const widget = await renderWidget('systemSmall', { lastConnection: null, vehicleName: null });

    expect(getText(widget)).toBe('Engine Telemetry No readings yet Tap to connect your car');
  });

  it('opens the dashboard on a tap', async () => {
    expect(listModifiers(await renderWidget('systemSmall'))).toContainEqual(widgetURL('enginetelemetry:///'));
  });

  it("draws the logo for the empty content of the system's placeholder", () => {
    expect(evaluateLayout(IosWidgetLayout, {}).props.assetName).toBe('Logo');
  });
});
