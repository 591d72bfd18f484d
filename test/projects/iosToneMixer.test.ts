import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {SAMPLE_RATE_HZ} from '../../src/services/AudioOutput';
import {runTool} from './ios/projectFiles';

const LONGEST_TONE_FRAME_COUNT = SAMPLE_RATE_HZ * 0.2;
const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'pingtone-'));
const executablePath = path.join(outputDirectory, 'renderTones');

beforeAll(() => {
  runTool('cc', [
    ...['-std=gnu99', '-Wall', '-Wextra', '-Wconversion', '-Werror'],
    ...['-Iios/Pingtone/Audio', '-o', executablePath],
    'ios/Pingtone/Audio/PTToneMixer.c',
    'test/projects/ios/renderTones.c',
  ]);
});

afterAll(() => fs.rmSync(outputDirectory, {recursive: true}));

function runMixer(operations: string): string[] {
  return runTool(executablePath, operations.split(' ')).trim().split('\n');
}

it('plays at unity gain across render calls, then renders silence', () => {
  expect(runMixer('add -16384 3 render 2 render 2 render 2')).toEqual([
    '-0.5 -0.5',
    '-0.5 0',
    '0 0',
  ]);
});

it('adds a tone to the one that still plays', () => {
  expect(runMixer('add 16384 2 render 1 add 8192 2 render 3')).toEqual([
    '0.5',
    '0.75 0.25 0',
  ]);
});

it('drops a ninth simultaneous tone', () => {
  expect(runMixer(`${'add 2048 1 '.repeat(9)}render 2`)).toEqual(['0.5 0']);
});

it('reuses the buffer of a finished tone', () => {
  const lines = runMixer('add 16384 1 render 1 '.repeat(20).trim());
  expect(lines).toEqual(Array(20).fill('0.5'));
});

it.each([
  [LONGEST_TONE_FRAME_COUNT, '0.5'],
  [LONGEST_TONE_FRAME_COUNT + 1, '0'],
])('renders a tone of %d frames as %s', (frameCount, expectedSample) => {
  expect(runMixer(`add 16384 ${frameCount} render 1`)).toEqual([
    expectedSample,
  ]);
});

it('drops unfinished tones when cleared', () => {
  expect(runMixer('add 16384 4 clear render 1')).toEqual(['0']);
});

it('plays a tone that is added after clearing', () => {
  expect(runMixer('add 16384 4 clear add 8192 1 render 2')).toEqual(['0.25 0']);
});

it('reuses the buffers of cleared tones', () => {
  expect(
    runMixer(`${'add 2048 4 '.repeat(8)}clear render 1 add 8192 1 render 1`),
  ).toEqual(['0', '0.25']);
});
