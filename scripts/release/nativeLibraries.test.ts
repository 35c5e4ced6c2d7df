import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findLibraryErrors } from './nativeLibraries';

const createLibrary = (sourceDir, ios = {}) => ({
  name: 'library',
  platforms: { android: { sourceDir }, ios },
});

test('reports a library that is not linked on iOS', () => {
  expect(findLibraryErrors(createLibrary('android', null))).toEqual([
    'library is not autolinked on iOS',
  ]);
});

test('reports a Gradle file that calls jcenter()', () => {
  const sourceDirectory = mkdtempSync(path.join(tmpdir(), 'native-library-'));
  writeFileSync(path.join(sourceDirectory, 'build.gradle'), 'repositories { jcenter() }');

  const errors = findLibraryErrors(createLibrary(sourceDirectory));
  rmSync(sourceDirectory, { recursive: true });

  expect(errors).toEqual([expect.stringContaining('build.gradle of library calls jcenter()')]);
});

describe('patched libraries', () => {
  test('react-native-tts does not call jcenter()', () => {
    expect(findLibraryErrors(createLibrary('node_modules/react-native-tts/android'))).toEqual([]);
  });

  test('react-native-tts exports no method with a BOOL pointer', () => {
    const sourcePath = 'node_modules/react-native-tts/ios/TextToSpeech/TextToSpeech.m';

    expect(readFileSync(sourcePath, 'utf8')).not.toMatch(/BOOL\s*\*/);
  });

  test('VisionCamera writes MP4 files without movie fragments', () => {
    const sourcePath =
      'node_modules/react-native-vision-camera/ios/Hybrid Objects/Outputs/HybridCameraVideoOutput.swift';

    expect(readFileSync(sourcePath, 'utf8')).toContain('movieFragmentInterval = .invalid');
  });
});
