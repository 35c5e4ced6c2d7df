import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const rootDirectory = mkdtempSync(join(tmpdir(), 'rehearsa-app-test-'));

afterAll(() => rmSync(rootDirectory, { recursive: true }));

export function createDocumentDirectory() {
  return mkdtempSync(join(rootDirectory, 'documents-'));
}
