import path from 'node:path';
import app from '../../app.json';
import {listFiles, readPlist, readText} from './ios/projectFiles';

describe('Info.plist', () => {
  const info = readPlist('ios/Pingtone/Info.plist');

  it('shows the app name', () => {
    expect(info.CFBundleDisplayName).toBe(app.displayName);
  });

  it('asks only for local network access, with a reason', () => {
    const descriptions = Object.entries(info).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(descriptions).toEqual([
      ['NSLocalNetworkUsageDescription', expect.stringContaining('router')],
    ]);
  });

  it('declares only the audio background mode', () => {
    expect(info.UIBackgroundModes).toEqual(['audio']);
  });

  it('registers every font', () => {
    expect(info.UIAppFonts).toEqual(
      listFiles('src/assets/fonts', /\.ttf$/).map(font => path.basename(font)),
    );
  });

  it('is portrait on iPhone', () => {
    expect(info.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
    ]);
  });

  it('leaves the status bar to the statusBarStyle of the navigator', () => {
    expect(info.UIViewControllerBasedStatusBarAppearance).toBe(true);
  });

  it('has one scene with the scene delegate', () => {
    expect(info.UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
        ],
      },
    });
  });

  it('launches with the storyboard that the splash screen continues', () => {
    expect(readText('ios/Pingtone/ReactNativeDelegate.swift')).toContain(
      `initWithStoryboard("${info.UILaunchStoryboardName}"`,
    );
  });
});

describe('privacy manifest', () => {
  const manifest = readPlist('ios/Pingtone/PrivacyInfo.xcprivacy');

  it('declares no tracking and no collected data', () => {
    expect(manifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it('gives a reason for each restricted API in use', () => {
    expect(manifest.NSPrivacyAccessedAPITypes).toEqual(
      [
        ['FileTimestamp', 'C617.1'],
        ['UserDefaults', 'CA92.1'],
        ['SystemBootTime', '35F9.1'],
      ].map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    );
  });
});
