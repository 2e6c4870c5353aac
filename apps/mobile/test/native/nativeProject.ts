import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';

import { PROJECT_DIRECTORY, runExpo } from './runExpo';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'targets'];

/** Runs prebuild in a temporary copy of the project, because it also writes outside ios/ and android/. */
export async function generateNativeProject(platform: 'ios' | 'android', environment = {}) {
  const workspaceDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'engine-telemetry-prebuild-'));
  const directory = path.join(workspaceDirectory, 'apps/mobile');
  const deleteProject = () => fs.rmSync(workspaceDirectory, { recursive: true });
  const readText = (filePath: string) => fs.readFileSync(path.join(directory, filePath), 'utf8');

  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, input), path.join(directory, input), { recursive: true });
  }
  for (const modulesPath of ['node_modules', '../../node_modules']) {
    const targetPath = path.join(PROJECT_DIRECTORY, modulesPath);
    if (fs.existsSync(targetPath)) fs.symlinkSync(targetPath, path.join(directory, modulesPath), 'junction');
  }
  try {
    await runExpo(['prebuild', '--no-install', '--platform', platform], { directory, environment });
  } catch (error) {
    deleteProject();
    throw error;
  }

  return {
    directory,
    deleteProject,
    readText,
    readPlist: (filePath: string) => ({ ...plist.parse(readText(filePath)) }),
    listFiles: (directoryPath: string) => fs.readdirSync(path.join(directory, directoryPath)),
  };
}
