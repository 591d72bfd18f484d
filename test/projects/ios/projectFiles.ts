import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {XMLParser} from 'fast-xml-parser';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

/** All paths in this module are relative to the repository root. */
export function readText(filePath: string): string {
  return fs.readFileSync(path.resolve(ROOT_DIRECTORY, filePath), 'utf8');
}

export function listFiles(directory: string, pattern: RegExp): string[] {
  return fs
    .readdirSync(path.join(ROOT_DIRECTORY, directory), {
      recursive: true,
      encoding: 'utf8',
    })
    .filter(filePath => pattern.test(filePath))
    .map(filePath => path.join(directory, filePath))
    .sort();
}

/** Returns stdout. Throws with the tool's name when it is missing or fails. */
export function runTool(tool: string, args: string[]): string {
  const result = spawnSync(tool, args, {cwd: ROOT_DIRECTORY, encoding: 'utf8'});
  if (result.error) {
    throw new Error(`Cannot run ${tool}: ${result.error.message}`);
  }
  if (result.status !== 0) {
    throw new Error(
      `${tool} exited with status ${result.status}:\n${result.stdout}${result.stderr}`,
    );
  }
  return result.stdout;
}

type XmlNode = {[tagName: string]: XmlNode[]};

function convertPlistValue(node: XmlNode): unknown {
  const [tagName, children] = Object.entries(node)[0] ?? ['', []];
  switch (tagName) {
    case 'true':
    case 'false':
      return tagName === 'true';
    case 'key':
    case 'string':
      return children[0]?.['#text'] ?? '';
    case 'array':
      return children.map(convertPlistValue);
    case 'dict': {
      const items = children.map(convertPlistValue);
      return Object.fromEntries(
        items.flatMap((key, index) =>
          index % 2 === 0 ? [[key, items[index + 1]]] : [],
        ),
      );
    }
    default:
      throw new Error(`Unsupported property list element <${tagName}>`);
  }
}

export function readPlist(filePath: string): Record<string, unknown> {
  const parser = new XMLParser({
    preserveOrder: true,
    parseTagValue: false,
    ignoreDeclaration: true,
  });
  const [{plist}] = parser.parse(readText(filePath));
  return convertPlistValue(plist[0]) as Record<string, unknown>;
}
