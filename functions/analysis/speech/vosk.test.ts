import { existsSync } from 'node:fs';

import { getLibraryPath } from './vosk';

describe('getLibraryPath', () => {
  it.each([
    ['linux', 'x64'],
    ['darwin', 'arm64'],
    ['darwin', 'x64'],
  ])('finds the library for %s on %s', (platform, architecture) => {
    expect(existsSync(getLibraryPath(platform, architecture))).toBe(true);
  });

  it('names an unsupported platform', () => {
    expect(() => getLibraryPath('linux', 'arm64')).toThrow('platform linux, architecture arm64');
  });
});
