import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {
  parseAbstractMethods,
  parseOverrides,
  runCodegen,
} from './android/codegen';
import {
  listFiles,
  MAIN_DIRECTORY,
  readPackageJson,
  readText,
  ROOT_DIRECTORY,
} from './android/files';

const KOTLIN_MODULES = [
  ['AudioOutputAndroid', 'audio/AudioOutputModule.kt'],
  ['ForegroundServiceAndroid', 'service/ForegroundServiceModule.kt'],
  ['NetworkStatus', 'network/NetworkStatusModule.kt'],
];
const CPP_MODULES = ['PingEngine', 'ToneSynthesizer'];

const KOTLIN_DIRECTORY = path.join(MAIN_DIRECTORY, 'java/app/pingtone');
const {codegenConfig} = readPackageJson();
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'pingtone-codegen-'));

beforeAll(() => runCodegen(outputDirectory));
afterAll(() => rmSync(outputDirectory, {recursive: true}));

it('has an implementation for every generated specification', () => {
  const moduleNames = [...KOTLIN_MODULES.map(([name]) => name), ...CPP_MODULES];
  expect(
    listFiles(outputDirectory, '.java').map(file => path.basename(file)),
  ).toEqual(moduleNames.map(name => `Native${name}Spec.java`).sort());
});

it.each(['AudioOutputAndroid', 'ForegroundServiceAndroid'])(
  'excludes %s from iOS',
  name => {
    const {modules} = JSON.parse(readText(outputDirectory, 'schema.json'));
    expect(modules[`Native${name}`].excludedPlatforms).toEqual(['iOS']);
  },
);

describe.each(KOTLIN_MODULES)('%s', (name, kotlinFile) => {
  const specClass = `Native${name}Spec`;
  const qualifiedName = `${codegenConfig.android.javaPackageName}.${specClass}`;
  const kotlinSource = readText(KOTLIN_DIRECTORY, kotlinFile);
  const readJavaSource = () =>
    readText(
      outputDirectory,
      'java',
      `${qualifiedName.replaceAll('.', '/')}.java`,
    );

  it('extends the generated class', () => {
    expect(kotlinSource).toContain(`import ${qualifiedName}\n`);
    expect(kotlinSource).toMatch(
      new RegExp(`:\\s+${specClass}\\(reactContext\\)`),
    );
  });

  it('overrides exactly the generated methods and invalidate', () => {
    expect(parseOverrides(kotlinSource)).toEqual(
      [...parseAbstractMethods(readJavaSource()), 'invalidate(): Unit'].sort(),
    );
  });

  it('emits exactly the generated events', () => {
    const findEmitters = (source: string) =>
      new Set(source.match(/emitOn\w+/g));
    expect(findEmitters(kotlinSource)).toEqual(findEmitters(readJavaSource()));
  });

  it('is registered in PingtonePackage', () => {
    expect(readText(KOTLIN_DIRECTORY, 'PingtonePackage.kt')).toContain(
      `${specClass}.NAME to ::${path.basename(kotlinFile, '.kt')}`,
    );
  });
});

it('adds PingtonePackage to the React host', () => {
  expect(readText(KOTLIN_DIRECTORY, 'MainApplication.kt')).toContain(
    'add(PingtonePackage())',
  );
});

describe('OnLoad.cpp', () => {
  const source = readText(MAIN_DIRECTORY, 'jni/OnLoad.cpp');

  it.each(CPP_MODULES)('registers the class that implements %s', name => {
    const header = `module/${name}Module.h`;
    expect(readText(ROOT_DIRECTORY, 'cpp', header)).toContain(
      `Native${name}CxxSpec<`,
    );
    expect(source).toContain(`#include "${header}"`);
    expect(source).toContain(`make_shared<pingtone::${name}Module>(jsInvoker)`);
  });

  it('calls the generated provider of the Kotlin modules', () => {
    const header = `${codegenConfig.name}.h`;
    const provider = `${codegenConfig.name}_ModuleProvider(`;
    expect(readText(outputDirectory, 'jni', header)).toContain(provider);
    expect(source).toContain(`#include <${header}>`);
    expect(source).toContain(provider);
  });
});
