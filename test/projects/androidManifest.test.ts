import {existsSync} from 'node:fs';
import path from 'node:path';
import {
  MAIN_DIRECTORY,
  readPackageJson,
  readText,
  readXml,
  ROOT_DIRECTORY,
} from './android/files';

interface Permission {
  name: string;
  node?: string;
}

const USED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_SPECIAL_USE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'WAKE_LOCK',
].map(name => `android.permission.${name}`);

const [manifest] = readXml(MAIN_DIRECTORY, 'AndroidManifest.xml').manifest;
const [application] = manifest.application;
const [activity] = application.activity;
const [service] = application.service;

function readLibraryPermissions(): Permission[] {
  return Object.keys(readPackageJson().dependencies)
    .map(name =>
      path.join(
        ROOT_DIRECTORY,
        'node_modules',
        name,
        'android/src/main/AndroidManifest.xml',
      ),
    )
    .filter(file => existsSync(file))
    .flatMap(file => readXml(file).manifest[0]['uses-permission'] ?? []);
}

describe('permissions', () => {
  const permissions: Permission[] = manifest['uses-permission'];

  it('declares only those in use', () => {
    const declared = permissions.filter(({node}) => node !== 'remove');
    expect(declared.map(({name}) => name)).toEqual(USED_PERMISSIONS);
  });

  it('removes the unused ones that libraries declare', () => {
    const removed = permissions.filter(({node}) => node === 'remove');
    const unused = readLibraryPermissions().filter(
      ({name}) => !USED_PERMISSIONS.includes(name),
    );
    expect(removed.map(({name}) => name)).toEqual(unused.map(({name}) => name));
  });
});

describe('backup', () => {
  it('is disabled', () => {
    expect(application.allowBackup).toBe('false');
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'excludes all data from %s',
    section => {
      const file = `${application.dataExtractionRules.slice(1)}.xml`;
      const [rules] = readXml(MAIN_DIRECTORY, 'res', file)[
        'data-extraction-rules'
      ];
      const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
      expect(rules[section]).toEqual([
        {exclude: domains.map(domain => ({domain, path: '.'}))},
      ]);
    },
  );
});

describe('components', () => {
  it.each([application.name, activity.name, service.name])(
    '%s is a Kotlin class',
    name => {
      const file = `${name.replaceAll('.', '/')}.kt`;
      expect(readText(MAIN_DIRECTORY, 'java/app/pingtone', file)).toContain(
        `class ${path.basename(file, '.kt')} `,
      );
    },
  );

  it('declares a private specialUse service with its subtype', () => {
    expect(service).toMatchObject({
      exported: 'false',
      foregroundServiceType: 'specialUse',
      property: [{name: 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE'}],
    });
  });

  it('keeps the service after task removal, for the last save', () => {
    expect(service.stopWithTask).toBe('false');
  });

  it('launches the component that app.json names', () => {
    const {name} = JSON.parse(readText(ROOT_DIRECTORY, 'app.json'));
    expect(
      readText(MAIN_DIRECTORY, 'java/app/pingtone/MainActivity.kt'),
    ).toContain(`getMainComponentName(): String = "${name}"`);
  });
});
