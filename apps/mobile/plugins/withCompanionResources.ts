/** The widget extension and the watch app are separate bundles, so each needs its own copy of the app's fonts. */
import fs from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

const WIDGET_TARGET_NAME = 'ExpoWidgetsTarget';
const WIDGET_ASSET_CATALOG = 'targets/widgets/Assets.xcassets';
const WATCH_DIRECTORY = 'targets/watch';

/** The part of the untyped `xcode` package that this plugin calls. */
interface XcodeProject {
  findTargetKey: (targetName: string) => string | null;
  buildPhase: (phaseName: string, targetUuid: string) => string | undefined;
  addBuildPhase: (filePaths: string[], phaseType: string, phaseName: string, targetUuid: string) => void;
}

function copyIntoDirectory(sourcePaths: string[], directory: string): void {
  for (const sourcePath of sourcePaths) {
    fs.cpSync(sourcePath, path.join(directory, path.basename(sourcePath)), { recursive: true });
  }
}

function declareFonts(infoPlistPath: string, fontPaths: string[]): void {
  const infoPlist = plist.parse(fs.readFileSync(infoPlistPath, 'utf8')) as object;
  const fileNames = fontPaths.map((fontPath) => path.basename(fontPath));
  fs.writeFileSync(infoPlistPath, plist.build({ ...infoPlist, UIAppFonts: fileNames }));
}

function linkWidgetResources(project: XcodeProject, resourcePaths: string[]): void {
  const targetUuid = project.findTargetKey(WIDGET_TARGET_NAME);
  if (targetUuid === null) {
    throw new Error(`Target ${WIDGET_TARGET_NAME} does not exist. List this plugin before expo-widgets.`);
  }
  if (project.buildPhase('Resources', targetUuid) === undefined) {
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
  }
  for (const resourcePath of resourcePaths) {
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: path.basename(resourcePath),
      groupName: WIDGET_TARGET_NAME,
      isBuildFile: true,
      project,
      targetUuid,
    });
  }
}

const withCompanionResources: ConfigPlugin<{ fonts: string[] }> = (config, { fonts }) =>
  withXcodeProject(config, (mod) => {
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    const fontPaths = fonts.map((font) => path.resolve(projectRoot, font));
    const widgetResourcePaths = [...fontPaths, path.join(projectRoot, WIDGET_ASSET_CATALOG)];
    const widgetDirectory = path.join(platformProjectRoot, WIDGET_TARGET_NAME);

    copyIntoDirectory(widgetResourcePaths, widgetDirectory);
    declareFonts(path.join(widgetDirectory, 'Info.plist'), fontPaths);
    linkWidgetResources(mod.modResults as XcodeProject, widgetResourcePaths);
    // The watch target includes every file in its directory, and its Info.plist declares the fonts.
    copyIntoDirectory(fontPaths, path.join(projectRoot, WATCH_DIRECTORY));
    return mod;
  });

export default withCompanionResources;
