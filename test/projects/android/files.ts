import {XMLParser} from 'fast-xml-parser';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'android/app');
export const MAIN_DIRECTORY = path.join(APP_DIRECTORY, 'src/main');

export function readText(...segments: string[]): string {
  return readFileSync(path.join(...segments), 'utf8');
}

/** The absolute paths of the files below `directory` that end in `suffix`. */
export function listFiles(directory: string, suffix: string): string[] {
  return readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .filter(file => file.endsWith(suffix))
    .map(file => path.join(directory, file))
    .sort();
}

export function readPackageJson() {
  return JSON.parse(readText(ROOT_DIRECTORY, 'package.json'));
}

/** Attributes are strings without a namespace prefix, and child elements are arrays. */
export function readXml(...segments: string[]) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  });
  return parser.parse(readText(...segments));
}
