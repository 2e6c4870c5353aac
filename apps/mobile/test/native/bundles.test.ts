import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import vm from 'node:vm';

import { parseSync, traverse } from '@babel/core';

import { findFreeIdentifiers } from '../companions/findFreeIdentifiers';
import { EXPECTED_LIBRARIES, NATIVE_LIBRARIES } from './platformLibraries';
import { runExpo } from './runExpo';

const DEVELOPMENT_LIBRARIES = [
  '@sinonjs/fake-timers',
  'better-sqlite3',
  'expo-document-picker',
  'papaparse',
  'react-native-web',
];

let outputDirectory;

beforeAll(async () => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'engine-telemetry-export-'));
  const platformArguments = ['--platform', 'ios', '--platform', 'android'];
  await runExpo([
    'export',
    ...platformArguments,
    '--source-maps',
    '--no-bytecode',
    '--output-dir',
    outputDirectory,
  ]);
});

afterAll(() => fs.rmSync(outputDirectory, { recursive: true, force: true }));

function readOutput(platform, extension) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const fileNames = fs.readdirSync(directory).filter((name) => name.endsWith(extension));
  if (fileNames.length !== 1) {
    throw new Error(`Expected one ${extension} file for ${platform}, found ${fileNames.length}`);
  }
  return fs.readFileSync(path.join(directory, fileNames[0]), 'utf8');
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let sourcePaths;
  let projectPaths;

  beforeAll(() => {
    sourcePaths = JSON.parse(readOutput(platform, '.map')).sources;
    projectPaths = sourcePaths.filter((sourcePath) => !sourcePath.includes('node_modules/'));
  });

  function isBundled(libraryName) {
    return sourcePaths.some((sourcePath) => sourcePath.includes(`node_modules/${libraryName}/`));
  }

  it('holds the production entry point, the routes and core', () => {
    expect(projectPaths).toEqual(
      expect.arrayContaining([
        '/apps/mobile/index.ts',
        '/apps/mobile/src/app/_layout.tsx',
        `/apps/mobile/src/adapters/companions/companionServices.${platform}.ts`,
        '/packages/core/src/telemetry/serialDecoder.ts',
      ]),
    );
  });

  it('holds nothing from a dev or test directory', () => {
    expect(projectPaths.filter((sourcePath) => /\/(dev|test|e2e|bench)\/|\.test\./.test(sourcePath))).toEqual(
      [],
    );
  });

  it('holds no development library', () => {
    expect(DEVELOPMENT_LIBRARIES.filter(isBundled)).toEqual([]);
  });

  it('holds only the native libraries of its platform', () => {
    expect(NATIVE_LIBRARIES.filter(isBundled)).toEqual(EXPECTED_LIBRARIES[platform]);
  });

  it.each(['https://server.invalid', 'https://maps.invalid/dark', 'https://maps.invalid/light'])(
    'holds the configured URL %s',
    (url) => {
      expect(readOutput(platform, '.js').includes(url)).toBe(true);
    },
  );
});

describe('the iOS layouts as a release build compiles them', () => {
  const LAYOUT_PREFIX = 'function(content,environment)';

  function listLayoutSources() {
    const modules = readOutput('ios', '.js').split(/^(?=__d\()/m);
    const layoutModules = modules.filter((moduleSource) => moduleSource.includes(LAYOUT_PREFIX));
    const strings = [];
    traverse(parseSync(layoutModules.join(''), { configFile: false, babelrc: false }), {
      'StringLiteral|TemplateLiteral'(literal) {
        strings.push(literal.evaluate().value);
      },
    });
    return strings.filter((text) => text?.startsWith(LAYOUT_PREFIX));
  }

  /** Builds and runs the JavaScript runtime of the widget extension, as the Xcode phase of expo-widgets does. */
  async function loadExtensionGlobals() {
    const libraryDirectory = path.dirname(require.resolve('expo-widgets/package.json'));
    const entryPath = path.join(libraryDirectory, 'bundle/index.ts');
    const bundlePath = path.join(outputDirectory, 'widgetRuntime.js');
    await runExpo(
      [
        'export:embed',
        '--platform=ios',
        '--dev=false',
        '--skip-server',
        `--entry-file=${entryPath}`,
        `--bundle-output=${bundlePath}`,
      ],
      { environment: { EXPO_OVERRIDE_METRO_CONFIG: path.join(libraryDirectory, 'metro.config.js') } },
    );
    const globals = {};
    vm.runInNewContext(fs.readFileSync(bundlePath, 'utf8'), globals);
    return globals;
  }

  it('use only names that the widget extension defines', async () => {
    const globals = await loadExtensionGlobals();

    const unknownNames = listLayoutSources().map((source) =>
      findFreeIdentifiers(source).filter((name) => !(name in globals)),
    );

    expect(unknownNames).toEqual([[], []]);
  });
});
