import {execFile, type ExecFileException} from 'node:child_process';
import {existsSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';

const SOURCE_DIRECTORY = path.dirname(fileURLToPath(import.meta.url));
const BUILD_DIRECTORY = path.join(SOURCE_DIRECTORY, '../../build/engine');
const MAX_OUTPUT_LINES = 20;

const INSTALL_HINT =
  'Install CMake and a C++20 compiler (Debian and Ubuntu: sudo apt install cmake g++ make; macOS: xcode-select --install && brew install cmake), then reload this page.';

async function runCmake(cmakeArguments: string[]): Promise<void> {
  try {
    await promisify(execFile)('cmake', cmakeArguments);
  } catch (cause) {
    const {code, stdout = '', stderr = ''} = cause as ExecFileException;
    const output = `${stdout}${stderr}`.trim().split('\n');
    const detail =
      code === 'ENOENT'
        ? 'cmake was not found.'
        : output.slice(-MAX_OUTPUT_LINES).join('\n');
    throw new Error(
      `The ping engine could not be built. ${INSTALL_HINT}\n\n${detail}`,
      {cause},
    );
  }
}

/** Builds a CMake project if it is stale, and returns the executable's path. */
export async function buildExecutable(
  sourceDirectory: string,
  buildDirectory: string,
  executableName: string,
): Promise<string> {
  const executablePath = path.join(buildDirectory, executableName);
  if (!existsSync(executablePath)) {
    await runCmake([
      '-S',
      sourceDirectory,
      '-B',
      buildDirectory,
      '-DCMAKE_BUILD_TYPE=Release',
    ]);
  }
  const jobCount = String(availableParallelism());
  await runCmake(['--build', buildDirectory, '--parallel', jobCount]);
  return executablePath;
}

export function buildEngine(): Promise<string> {
  return buildExecutable(SOURCE_DIRECTORY, BUILD_DIRECTORY, 'pingtone-engine');
}
