import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {listFiles, runTool} from './ios/projectFiles';

const sourceDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'pingtone-'));

afterAll(() => fs.rmSync(sourceDirectory, {recursive: true}));

function checkSyntax(filePaths: string[]): void {
  runTool(process.execPath, [
    '--liftoff-only',
    'test/projects/ios/checkSyntax.js',
    ...filePaths,
  ]);
}

it('parses every Swift, Objective-C and C source', () => {
  const filePaths = listFiles('ios/Pingtone', /\.(swift|[chm]|mm)$/);
  expect(() => checkSyntax(filePaths)).not.toThrow();
});

it.each([
  ['Invalid.swift', 'class Invalid {\n  func run( {}\n}\n'],
  ['Invalid.mm', '@implementation Invalid\n- (void)run { [self run; }\n@end\n'],
])('reports the syntax error in %s', (fileName, source) => {
  const filePath = path.join(sourceDirectory, fileName);
  fs.writeFileSync(filePath, source);
  expect(() => checkSyntax([filePath])).toThrow('syntax error');
});
