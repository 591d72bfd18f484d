import fs from 'node:fs';
import path from 'node:path';
import {
  PBXFileReference,
  XcodeProject,
  type AnyBuildPhase,
} from '@bacons/xcode';
import {version} from '../../package.json';
import {listFiles, readText, ROOT_DIRECTORY} from './ios/projectFiles';

const PROJECT_PATH = 'ios/Pingtone.xcodeproj/project.pbxproj';
const project = XcodeProject.open(path.join(ROOT_DIRECTORY, PROJECT_PATH));
const target = project.rootObject.getMainAppTarget('ios');
if (!target) {
  throw new Error(`${PROJECT_PATH} has no iOS application target`);
}

function listPhaseFiles(phase: AnyBuildPhase): string[] {
  return phase.props.files
    .map(file => file.props.fileRef)
    .filter(PBXFileReference.is)
    .map(fileReference => fileReference.getRealPath())
    .map(filePath => path.relative(ROOT_DIRECTORY, filePath))
    .sort();
}

describe('target', () => {
  it('compiles every native source', () => {
    expect(listPhaseFiles(target.getSourcesBuildPhase())).toEqual(
      listFiles('ios/Pingtone', /\.(swift|c|m|mm)$/),
    );
  });

  it('bundles every font and resource', () => {
    expect(listPhaseFiles(target.getResourcesBuildPhase())).toEqual([
      ...listFiles('ios/Pingtone', /\.(storyboard|wav|xcassets|xcprivacy)$/),
      ...listFiles('src/assets/fonts', /\.ttf$/),
    ]);
  });

  it('has no field that a generator left undefined', () => {
    expect(readText(PROJECT_PATH)).not.toContain('undefined');
  });

  it('names no signing team', () => {
    expect(readText(PROJECT_PATH)).not.toMatch(
      /DEVELOPMENT_TEAM|DevelopmentTeam|PROVISIONING_PROFILE/,
    );
  });

  it.each(
    target.props.buildConfigurationList.props.buildConfigurations.map(
      configuration => configuration.props,
    ),
  )('has the identity and the C++ headers in $name', ({buildSettings}) => {
    expect(buildSettings).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: 'app.pingtone',
      PRODUCT_NAME: 'Pingtone',
      MARKETING_VERSION: version,
      HEADER_SEARCH_PATHS: ['$(inherited)', '"$(SRCROOT)/../cpp"'],
    });
  });
});

describe('C++ pod', () => {
  it('is a dependency of the app', () => {
    expect(readText('ios/Podfile')).toContain(
      "pod 'PingtoneCore', :path => '../cpp'",
    );
  });

  it('compiles no executable, test or fuzz target', () => {
    const entryPoints = ['icmp', 'audio', 'module']
      .flatMap(name => listFiles(`cpp/${name}`, /^[^/]+(?<!\.test)\.cpp$/))
      .filter(filePath =>
        /\bint main\(|gtest|LLVMFuzzer/.test(readText(filePath)),
      );
    expect(entryPoints).toEqual([]);
  });
});

describe('assets', () => {
  it('has every image that a catalog names', () => {
    const expectedPaths = listFiles('ios/Pingtone', /Contents\.json$/).flatMap(
      filePath =>
        (JSON.parse(readText(filePath)).images ?? []).map(
          (image: {filename: string}) =>
            path.join(path.dirname(filePath), image.filename),
        ),
    );
    expect(listFiles('ios/Pingtone', /\.png$/)).toEqual(expectedPaths.sort());
  });

  it('has a 1024-pixel app icon without transparency', () => {
    const [iconPath = ''] = listFiles('ios/Pingtone', /AppIcon\.png$/);
    const png = fs.readFileSync(path.join(ROOT_DIRECTORY, iconPath));
    const rgbColorType = 2;
    expect({
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png.readUInt8(25),
      hasTransparencyChunk: png.includes('tRNS'),
    }).toEqual({
      width: 1024,
      height: 1024,
      colorType: rgbColorType,
      hasTransparencyChunk: false,
    });
  });

  it('has a silent mode check that lasts 500 ms', () => {
    const wav = fs.readFileSync(
      path.join(ROOT_DIRECTORY, 'ios/Pingtone/Audio/SilentModeCheck.wav'),
    );
    const bytesPerSecond = wav.readUInt32LE(28);
    const dataBytes = wav.readUInt32LE(40);
    expect(dataBytes / bytesPerSecond).toBe(0.5);
  });
});
