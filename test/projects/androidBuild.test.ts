import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {configureNativeLibrary} from './android/cmake';
import {
  APP_DIRECTORY,
  listFiles,
  MAIN_DIRECTORY,
  readText,
  readXml,
  ROOT_DIRECTORY,
} from './android/files';

const CPP_DIRECTORY = path.join(ROOT_DIRECTORY, 'cpp');
const RESOURCE_DIRECTORY = path.join(MAIN_DIRECTORY, 'res');
const buildScript = readText(APP_DIRECTORY, 'build.gradle');
const kotlinFiles = listFiles(path.join(APP_DIRECTORY, 'src'), '.kt');

describe('native library', () => {
  const {sources, includeDirectories} = configureNativeLibrary();

  it('is part of the Gradle build', () => {
    expect(buildScript).toContain('path "src/main/jni/CMakeLists.txt"');
  });

  it('compiles every shared source and no test', () => {
    const expectedSources = ['audio', 'icmp', 'module']
      .flatMap(directory =>
        listFiles(path.join(CPP_DIRECTORY, directory), '.cpp'),
      )
      .filter(file => !file.endsWith('.test.cpp'));
    expect(new Set(sources)).toEqual(
      new Set(['OnLoad.cpp', ...expectedSources]),
    );
  });

  it('has cpp/ on the include path', () => {
    expect(includeDirectories).toEqual([CPP_DIRECTORY]);
  });
});

it('keeps each Kotlin file in the main source directory of its package', () => {
  for (const file of kotlinFiles) {
    const [, packageName = ''] = /^package (.+)$/m.exec(readText(file)) ?? [];
    expect(path.dirname(file)).toBe(
      path.join(MAIN_DIRECTORY, 'java', ...packageName.split('.')),
    );
  }
});

it('packages every font as the asset fonts/<name>.ttf', () => {
  const [, assetPath = ''] = /assets\.srcDir "(.+)"/.exec(buildScript) ?? [];
  const fontDirectories = listFiles(
    path.join(ROOT_DIRECTORY, 'src'),
    '.ttf',
  ).map(file => path.dirname(file));
  expect(new Set(fontDirectories)).toEqual(
    new Set([path.join(APP_DIRECTORY, assetPath, 'fonts')]),
  );
});

describe('resources', () => {
  /** The resources that `file` defines, each as `type/name`. */
  function getResourceIds(file: string): string[] {
    const [type] = path.basename(path.dirname(file)).split('-');
    return type === 'values'
      ? [...readText(file).matchAll(/<(color|string|style) name="(\w+)"/g)].map(
          ([, tag, name]) => `${tag}/${name}`,
        )
      : [`${type}/${path.parse(file).name}`];
  }

  it('defines exactly those that are referenced', () => {
    const resourceFiles = ['.xml', '.png'].flatMap(suffix =>
      listFiles(RESOURCE_DIRECTORY, suffix),
    );
    const references = [...listFiles(MAIN_DIRECTORY, '.xml'), ...kotlinFiles]
      .flatMap(file => [
        ...readText(file).matchAll(/(?:[">]@|\bR\.)(\w+)[/.](\w+)/g),
      ])
      .map(([, type, name]) => `${type}/${name}`);
    expect(new Set(resourceFiles.flatMap(getResourceIds))).toEqual(
      new Set(references),
    );
  });

  it.each(['logo.xml', 'ic_notification.xml'])(
    'draws the arcs of logo.svg in %s',
    file => {
      const [logo] = readXml(ROOT_DIRECTORY, 'src/assets/logo.svg').svg;
      expect(readText(RESOURCE_DIRECTORY, 'drawable', file)).toContain(
        `android:pathData="${logo.path[0].d}"`,
      );
    },
  );
});

describe('signing', () => {
  it('has no literal password in the Gradle files', () => {
    const properties = readText(ROOT_DIRECTORY, 'android/gradle.properties');
    expect(buildScript).not.toMatch(/(store|key)Password[ =]+["']/);
    expect(properties).not.toMatch(/password/i);
  });

  it('has no keystore in the repository', () => {
    const keystores = execFileSync('git', ['ls-files', '*.keystore', '*.jks'], {
      cwd: ROOT_DIRECTORY,
      encoding: 'utf8',
    });
    expect(keystores).toBe('');
  });
});
