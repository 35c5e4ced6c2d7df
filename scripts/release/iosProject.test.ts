import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from 'plist';

import appConfig from '@/app.json';

const readProjectFile = filePath => readFileSync(`ios/${filePath}`, 'utf8');

const info = plist.parse(readProjectFile('Rehearsa/Info.plist'));
const project = readProjectFile('Rehearsa.xcodeproj/project.pbxproj');
const appDelegate = readProjectFile('Rehearsa/AppDelegate.swift');

test('explains camera and microphone access, and no other', () => {
  const descriptions = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(descriptions)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('camera'),
    NSMicrophoneUsageDescription: expect.stringContaining('microphone'),
  });
});

test('declares no App Transport Security exception', () => {
  expect(info).not.toHaveProperty('NSAppTransportSecurity');
});

test('supports only portrait', () => {
  expect(info.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
});

test('has the display name of app.json', () => {
  expect(info.CFBundleDisplayName).toBe(appConfig.displayName);
});

test('starts the component that the entry points register', () => {
  expect(appDelegate).toContain(`withModuleName: "${appConfig.name}"`);
});

test('holds the launch storyboard as the splash screen', () => {
  expect(appDelegate).toContain(`initWithStoryboard("${info.UILaunchStoryboardName}"`);
});

test('loads the development entry point from Metro in debug builds', () => {
  expect(appDelegate).toMatch(/#if DEBUG\s+.*forBundleRoot: "dev\/index"/);
});

test('embeds the development entry point only in the Debug configuration', () => {
  const matches = [...project.matchAll(/ENTRY_FILE = (.+?);.*?name = (\w+);/gs)];

  expect(matches.map(match => match.slice(1))).toEqual([['dev/index.js', 'Debug']]);
});

test('packs the privacy manifest', () => {
  expect(project).toContain('/* PrivacyInfo.xcprivacy in Resources */,');
});

test('declares a reason for reading the free disk space', () => {
  const privacyManifest = plist.parse(readProjectFile('Rehearsa/PrivacyInfo.xcprivacy'));

  expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
    NSPrivacyAccessedAPITypeReasons: ['E174.1'],
  });
});

describe('build phases', () => {
  /** Returns the commands that a build phase executed. */
  function traceBuildPhase(scriptName, configuration) {
    const env = {
      PATH: process.env.PATH,
      CONFIGURATION: configuration,
      PODFILE_DIR: path.resolve('ios'),
      REACT_NATIVE_PATH: path.resolve('node_modules/react-native'),
      SRCROOT: path.resolve('ios'),
    };
    return spawnSync('bash', ['-x', `ios/scripts/${scriptName}`], { env, encoding: 'utf8' }).stderr;
  }

  test.each(['check-release-settings.sh', 'configure-debug-networking.sh'])(
    'include %s',
    scriptName => {
      expect(project).toContain(`$SRCROOT/scripts/${scriptName}`);
    },
  );

  test('check the settings of a release build', () => {
    expect(traceBuildPhase('check-release-settings.sh', 'Release')).toContain('checkSettings.ts');
  });

  test('require no settings for a debug build', () => {
    expect(traceBuildPhase('check-release-settings.sh', 'Debug')).toMatch(/exit 0\n$/);
  });

  test('add no cleartext exception to a release build', () => {
    expect(traceBuildPhase('configure-debug-networking.sh', 'Release')).not.toContain('plutil');
  });
});
