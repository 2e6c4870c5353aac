import { mkdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { checkInputSize, InputError } from './inputError';
import { parseReplayInput } from './parseReplayInput';
import { replayRows } from './replayRows';
import { writeReplayOutput } from './writeReplayOutput';

const USAGE = 'usage: npm run --silent replay -- <input.csv> --output-directory <directory>';

function parsePaths(
  args: string[],
  workingDirectory: string,
): { inputPath: string; outputDirectory: string } {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { 'output-directory': { type: 'string' }, help: { type: 'boolean' } },
  });
  const [inputArgument] = positionals;
  const outputArgument = values['output-directory'];
  if (inputArgument === undefined || outputArgument === undefined || positionals.length > 1) {
    throw new InputError(USAGE);
  }

  const inputPath = path.resolve(workingDirectory, inputArgument);
  const outputDirectory = path.resolve(workingDirectory, outputArgument);
  if (/^drive-\d+\.csv$/i.test(path.relative(outputDirectory, inputPath))) {
    throw new InputError(`the output would overwrite ${inputArgument}; choose another --output-directory`);
  }
  return { inputPath, outputDirectory };
}

/** Writes nothing unless the whole input is readable. */
export async function runReplayCommand(
  args: string[],
  workingDirectory: string,
): Promise<{ unknownColumnNames: string[] }> {
  const { inputPath, outputDirectory } = parsePaths(args, workingDirectory);
  const inputStats = await stat(inputPath);
  if (inputStats.isDirectory()) throw new InputError(`${inputPath} is a directory; expected a CSV file`);
  checkInputSize(inputStats.size);
  const { rows, unknownColumnNames } = parseReplayInput(await readFile(inputPath, 'utf8'));
  await mkdir(outputDirectory, { recursive: true });
  await writeReplayOutput(await replayRows(rows), outputDirectory);
  return { unknownColumnNames };
}
