import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createTemporaryDirectory } from '@/dev/stack/lifecycle';

import { readEnvironment } from './settings';

let directory;
let filePath;

beforeEach(async () => {
  directory = await createTemporaryDirectory();
  filePath = path.join(directory.path, '.env');
});

afterEach(() => directory.stop());

test('reads a file with a byte order mark, CRLF, quotes, comments and empty values', async () => {
  await writeFile(filePath, '\uFEFFFIRST=1\r\nEMPTY=\r\n\r\n# Comment\r\nQUOTED="a b"\r\n');

  expect(readEnvironment(filePath)).toMatchObject({ FIRST: '1', EMPTY: '', QUOTED: 'a b' });
});

test('prefers a variable of the process to one of the file', async () => {
  await writeFile(filePath, 'PATH=from-file');

  expect(readEnvironment(filePath).PATH).toBe(process.env.PATH);
});

test('needs no file', () => {
  expect(readEnvironment(filePath).PATH).toBe(process.env.PATH);
});
