import { IOSConfig } from 'expo/config-plugins';

import { DASHBOARD_URL } from '../../src/features/companions/content/styledValue';
import { WIDGET_NAME } from '../../src/features/companions/content/widgetContent';
import { generateNativeProject } from './nativeProject';

const APP_GROUP_ENTITLEMENT = { 'com.apple.security.application-groups': ['group.org.example.telemetry'] };
const FONT_FILES = ['Barlow_400Regular.ttf', 'Barlow_600SemiBold.ttf', 'BarlowSemiCondensed_600SemiBold.ttf'];

let project;
let infoPlist;
let xcodeProject;

beforeAll(async () => {
  project = await generateNativeProject('ios');
  infoPlist = project.readPlist('ios/EngineTelemetry/Info.plist');
  xcodeProject = IOSConfig.XcodeUtils.getPbxproj(project.directory);
});

afterAll(() => project?.deleteProject());

function getReleaseSettings(targetName) {
  const { buildConfigurationList } = xcodeProject.pbxTargetByName(targetName);
  const [, configuration] = IOSConfig.XcodeUtils.getBuildConfigurationForListIdAndName(xcodeProject, {
    configurationListId: buildConfigurationList,
    buildConfiguration: 'Release',
  });
  return configuration.buildSettings;
}

function listPhaseFiles(targetName, phaseType, phaseName) {
  const { value: phaseId } = xcodeProject
    .pbxTargetByName(targetName)
    .buildPhases.find(({ comment }) => comment === phaseName);
  const { files } = xcodeProject.hash.project.objects[phaseType][phaseId];
  return files.map(({ comment }) => comment.replace(` in ${phaseName}`, ''));
}

describe('app', () => {
  it('has only the background modes for the alarm, Bluetooth and the route', () => {
    expect([...infoPlist.UIBackgroundModes].sort()).toEqual(['audio', 'bluetooth-central', 'location']);
  });

  it('has usage texts only for Bluetooth, location and the development launcher', () => {
    const usageTexts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(usageTexts)).toEqual({
      NSBluetoothAlwaysUsageDescription: expect.stringContaining('interface in your car'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('route of a drive'),
      // A build phase of expo-dev-client removes this one from a release build.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  it('has only the entitlements for the app group and time-sensitive alerts', () => {
    expect(project.readPlist('ios/EngineTelemetry/EngineTelemetry.entitlements')).toEqual({
      ...APP_GROUP_ENTITLEMENT,
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  it('runs on phones and tablets in every orientation', () => {
    expect(getReleaseSettings('EngineTelemetry').TARGETED_DEVICE_FAMILY).toBe('"1,2"');
    expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  it('supports Live Activities', () => {
    expect(infoPlist.NSSupportsLiveActivities).toBe(true);
  });

  it("opens the widget's URL", () => {
    const urls = infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes).map(
      (scheme) => `${scheme}:///`,
    );

    expect(urls).toContain(DASHBOARD_URL);
  });

  it.each([
    ['Embed Foundation Extensions', 'ExpoWidgetsTarget.appex'],
    ['Embed Watch Content', 'EngineWatch.app'],
  ])('has the phase "%s" for %s', (phaseName, productName) => {
    expect(listPhaseFiles('EngineTelemetry', 'PBXCopyFilesBuildPhase', phaseName)).toEqual([productName]);
  });
});

describe('widget extension', () => {
  it("has a bundle id below the app's", () => {
    expect(getReleaseSettings('ExpoWidgetsTarget').PRODUCT_BUNDLE_IDENTIFIER).toBe(
      'org.example.telemetry.widgets',
    );
  });

  it('shares the app group', () => {
    expect(project.readPlist('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements')).toEqual(
      APP_GROUP_ENTITLEMENT,
    );
  });

  it('offers the widget that the app updates, small and medium', () => {
    expect(project.readText(`ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`)).toContain(
      '[.systemSmall, .systemMedium]',
    );
  });

  it('holds the Live Activity', () => {
    expect(project.readText('ios/ExpoWidgetsTarget/index.swift')).toContain('WidgetLiveActivity()');
  });

  it('bundles the fonts and the logo', () => {
    const resources = [...FONT_FILES, 'Assets.xcassets'];

    expect(project.listFiles('ios/ExpoWidgetsTarget')).toEqual(expect.arrayContaining(resources));
    expect(listPhaseFiles('ExpoWidgetsTarget', 'PBXResourcesBuildPhase', 'Resources')).toEqual(resources);
    expect(project.readPlist('ios/ExpoWidgetsTarget/Info.plist').UIAppFonts).toEqual(FONT_FILES);
  });
});

describe('watch app', () => {
  it("is the app's watchOS companion, at the same version", () => {
    expect(getReleaseSettings('EngineWatch')).toMatchObject({
      SDKROOT: 'watchos',
      PRODUCT_BUNDLE_IDENTIFIER: 'org.example.telemetry.watchkitapp',
      INFOPLIST_KEY_WKCompanionAppBundleIdentifier: 'org.example.telemetry',
      MARKETING_VERSION: infoPlist.CFBundleShortVersionString,
    });
  });

  it('bundles the fonts', () => {
    expect(project.listFiles('targets/watch')).toEqual(expect.arrayContaining(FONT_FILES));
    expect(project.readPlist('targets/watch/Info.plist').UIAppFonts).toEqual(FONT_FILES);
  });
});

it.each(['EngineTelemetry', 'ExpoWidgetsTarget', 'EngineWatch'])(
  'signs %s with the configured team',
  (targetName) => {
    expect(getReleaseSettings(targetName).DEVELOPMENT_TEAM).toBe('ABCDE12345');
  },
);
