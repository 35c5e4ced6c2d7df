import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from './lifecycle';
import { assertBackendPrerequisites } from './prerequisites';

const COMMANDS = ['firebase', 'java', 'ffmpeg', 'ffprobe'];

let directory;

function writeCommand(command, version) {
  const script = `#!/bin/sh\necho "${command} version ${version}"\necho "built with gcc version 4.9"\n`;
  writeFileSync(path.join(directory.path, command), script, { mode: 0o755 });
}

function checkPrerequisites(environment = {}) {
  assertBackendPrerequisites({ PATH: directory.path, ...environment });
}

beforeEach(async () => {
  directory = await createTemporaryDirectory();
  COMMANDS.forEach(command => writeCommand(command, '7.1'));
});

afterEach(() => directory.stop());

test.each(COMMANDS)('names a missing %s in one line', command => {
  rmSync(path.join(directory.path, command));

  expect(checkPrerequisites).toThrow(
    new RegExp(`^${command} was not found on PATH\\. Install .*$`),
  );
});

test('rejects an ffmpeg before 5.1', () => {
  writeCommand('ffmpeg', '4.4.2-0ubuntu0.22.04.1');

  expect(checkPrerequisites).toThrow('ffmpeg is version 4.4. Install ffmpeg 5.1 or later.');
});

test.each(['5.1.9-0+deb12u1', 'n8.0', 'N-117770-g322b240cea'])('accepts ffmpeg %s', version => {
  writeCommand('ffmpeg', version);

  expect(checkPrerequisites).not.toThrow();
});

test('rejects a SPEECH_MODEL_DIRECTORY that holds no model', () => {
  expect(() => checkPrerequisites({ SPEECH_MODEL_DIRECTORY: directory.path })).toThrow(
    'SPEECH_MODEL_DIRECTORY must be an unpacked Vosk model',
  );
});
