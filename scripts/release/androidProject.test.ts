import { existsSync, readFileSync } from 'node:fs';

import { DOMParser } from '@xmldom/xmldom';

import appConfig from '@/app.json';
import packageConfig from '@/package.json';

const MAIN_DIRECTORY = 'android/app/src/main';

const readText = filePath => readFileSync(filePath, 'utf8');
const readXml = filePath => new DOMParser().parseFromString(readText(filePath), 'text/xml');
const getElements = (parent, tagName) => [...parent.getElementsByTagName(tagName)];
const getName = element => element.getAttribute('android:name');

const manifest = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const [application] = getElements(manifest, 'application');
const buildScript = readText('android/app/build.gradle');

test('requests only network, camera and microphone after merging library manifests', () => {
  const libraryManifests = Object.keys(packageConfig.dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map(readXml);
  const elements = [manifest, ...libraryManifests].flatMap(document =>
    getElements(document, 'uses-permission'),
  );
  const removedNames = elements
    .filter(element => element.getAttribute('tools:node') === 'remove')
    .map(getName);

  const mergedNames = elements.map(getName).filter(name => !removedNames.includes(name));

  expect(new Set(mergedNames)).toEqual(
    new Set([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.RECORD_AUDIO',
    ]),
  );
});

test('queries text-to-speech engines', () => {
  const [queries] = getElements(manifest, 'queries');

  expect(getElements(queries, 'action').map(getName)).toContain(
    'android.intent.action.TTS_SERVICE',
  );
});

test('disables backups', () => {
  expect(application.getAttribute('android:allowBackup')).toBe('false');
});

test('excludes recordings from device-to-device transfer', () => {
  const resourceName = application.getAttribute('android:dataExtractionRules').replace('@', '');
  const rules = readXml(`${MAIN_DIRECTORY}/res/${resourceName}.xml`);
  const exclusions = getElements(getElements(rules, 'device-transfer')[0], 'exclude');

  expect(exclusions.map(element => element.getAttribute('domain'))).toContain('file');
});

test('leaves cleartext traffic to the placeholder that is true only in debug builds', () => {
  expect(application.getAttribute('android:usesCleartextTraffic')).toBe('${usesCleartextTraffic}');
});

test('locks the activity to portrait', () => {
  const [activity] = getElements(manifest, 'activity');

  expect(activity.getAttribute('android:screenOrientation')).toBe('portrait');
});

test('draws edge to edge', () => {
  expect(readText('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
});

test.each(['Regular', 'Medium', 'Bold'])('packs the font PlusJakartaSans-%s', weight => {
  expect(existsSync(`${MAIN_DIRECTORY}/assets/fonts/PlusJakartaSans-${weight}.ttf`)).toBe(true);
});

test('starts the component that the entry points register', () => {
  expect(readText(`${MAIN_DIRECTORY}/java/app/rehearsa/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${appConfig.name}"`,
  );
});

test('loads the development entry point from Metro', () => {
  expect(readText(`${MAIN_DIRECTORY}/java/app/rehearsa/MainApplication.kt`)).toContain(
    'jsMainModulePath = "dev/index"',
  );
});

test('signs a release with the release key', () => {
  expect(buildScript).toMatch(/release \{\s+signingConfig signingConfigs\.release/);
});

test('runs an existing settings check before a release build', () => {
  const [, scriptPath] = buildScript.match(/commandLine .*"(\S+)"/);

  expect(existsSync(scriptPath)).toBe(true);
  expect(buildScript).toMatch(/"preReleaseBuild"\) \{\s+task\.dependsOn\(checkReleaseSettings\)/);
});
