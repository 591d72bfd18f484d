import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {codegenConfig} from '../../package.json';
import {readText, runTool} from './ios/projectFiles';

const providers = codegenConfig.ios.modulesProvider;
const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'pingtone-'));

beforeAll(() => {
  runTool(process.execPath, [
    require.resolve('react-native/scripts/generate-codegen-artifacts.js'),
    ...['--path', '.', '--targetPlatform', 'ios'],
    ...['--outputPath', outputDirectory],
  ]);
});

afterAll(() => fs.rmSync(outputDirectory, {recursive: true}));

function readGeneratedFile(filePath: string): string {
  return readText(
    path.join(outputDirectory, 'build/generated/ios/ReactCodegen', filePath),
  );
}

function collapseWhitespace(source: string): string {
  return source.replace(/\s+/g, ' ').trim();
}

function readProviderSource(moduleName: keyof typeof providers): string {
  return readText(`ios/Pingtone/Modules/${providers[moduleName]}.mm`);
}

/** The text from `declaration` to its `@end` in the generated header. */
function getGeneratedBlock(declaration: string): string {
  const header = readGeneratedFile('PingtoneSpecs/PingtoneSpecs.h');
  const block = new RegExp(`${declaration} .*?@end`, 's').exec(header);
  if (!block) {
    throw new Error(`PingtoneSpecs.h does not contain "${declaration}"`);
  }
  return block[0];
}

function listMatches(source: string, pattern: RegExp): string[] {
  return (source.match(pattern) ?? []).map(collapseWhitespace).sort();
}

function listMethodSignatures(source: string): string[] {
  return listMatches(source, /^- \([^;{]+/gm);
}

function buildFactoryMethod(construction: string): string {
  return (
    '- (std::shared_ptr<facebook::react::TurboModule>)getTurboModule: ' +
    '(const facebook::react::ObjCTurboModule::InitParams &)params ' +
    `{ return std::make_shared<${construction}; }`
  );
}

it.each(Object.entries(providers))(
  'maps %s to the class %s',
  (moduleName, className) => {
    expect(readGeneratedFile('RCTModuleProviders.mm')).toContain(
      `@"${moduleName}": @"${className}"`,
    );
    expect(readText(`ios/Pingtone/Modules/${className}.mm`)).toContain(
      `@implementation ${className}`,
    );
  },
);

describe.each(['AudioSessionIOS', 'NetworkStatus'] as const)('%s', name => {
  const specName = `Native${name}Spec`;
  const source = readProviderSource(name);

  it('implements exactly the generated protocol', () => {
    const signatures = listMethodSignatures(source).filter(
      signature => !/\)(getTurboModule:|invalidate$)/.test(signature),
    );
    expect(signatures).toEqual(
      listMethodSignatures(getGeneratedBlock(`@protocol ${specName}`)),
    );
  });

  it('emits exactly the generated events', () => {
    expect(listMatches(source, /emitOn\w+:/g)).toEqual(
      listMatches(getGeneratedBlock(`@interface ${specName}Base`), /emit\w+:/g),
    );
  });

  it('extends the generated base class', () => {
    expect(collapseWhitespace(source)).toContain(
      `: ${specName}Base <${specName},`,
    );
  });

  it('returns the generated TurboModule', () => {
    expect(collapseWhitespace(source)).toContain(
      buildFactoryMethod(`facebook::react::${specName}JSI>(params)`),
    );
  });

  it('reports its JavaScript name', () => {
    expect(collapseWhitespace(source)).toContain(
      `+ (NSString *)moduleName { return @"${name}"; }`,
    );
  });
});

describe.each(['PingEngine', 'ToneSynthesizer'] as const)('%s', name => {
  const source = readProviderSource(name);

  it('includes the header that declares the C++ module', () => {
    expect(source).toContain(`#include "module/${name}Module.h"`);
    expect(readText(`cpp/module/${name}Module.h`)).toMatch(
      new RegExp(`class ${name}Module\\b`),
    );
  });

  it('returns the C++ module', () => {
    expect(collapseWhitespace(source)).toContain(
      buildFactoryMethod(`pingtone::${name}Module>(params.jsInvoker)`),
    );
  });
});

it('emits the audio session events that the specification names', () => {
  const spec = readText('src/specs/NativeAudioSessionIOS.ts');
  const [eventType = ''] = /type AudioSessionEvent[^;]+/.exec(spec) ?? [];
  const observer = readText('ios/Pingtone/Audio/PTAudioSessionObserver.m');
  expect(listMatches(observer, /(?<=@")\w+(?=")/g)).toEqual(
    listMatches(eventType, /(?<=')\w+(?=')/g),
  );
});
