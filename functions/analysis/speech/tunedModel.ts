import { mkdir, mkdtemp, readdir, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { loadVoskModel, type VoskModel } from './vosk';

const CONFIGURATION_DIRECTORY = 'conf';

/** Kaldi options by file name. They follow the model's own options and so override them. */
const OPTION_OVERRIDES = {
  // Kaldi's dither draws on a process-wide random generator, so transcripts would vary between runs.
  'mfcc.conf': ['--dither=0'],
  // A narrower search and larger network batches reduce CPU time.
  'model.conf': ['--max-active=1200', '--frames-per-chunk=51'],
};

/**
 * Loads a model with `OPTION_OVERRIDES`. Vosk reads options only from the model's directory, which
 * may be read-only, so this loads a temporary directory of symbolic links.
 */
export async function loadTunedModel(modelDirectory: string): Promise<VoskModel> {
  const linkDirectory = await mkdtemp(path.join(os.tmpdir(), 'speech-model-'));
  try {
    await mkdir(path.join(linkDirectory, CONFIGURATION_DIRECTORY));
    for (const [fileName, overrides] of Object.entries(OPTION_OVERRIDES)) {
      const relativePath = path.join(CONFIGURATION_DIRECTORY, fileName);
      const options = await readFile(path.join(modelDirectory, relativePath), 'utf8');
      await writeFile(path.join(linkDirectory, relativePath), [options, ...overrides].join('\n'));
    }
    for (const entryName of await readdir(modelDirectory)) {
      if (entryName !== CONFIGURATION_DIRECTORY) {
        await symlink(path.resolve(modelDirectory, entryName), path.join(linkDirectory, entryName));
      }
    }
    return await loadVoskModel(linkDirectory);
  } catch (cause) {
    throw new Error(`Cannot load a Vosk model from modelDirectory ${modelDirectory}.`, { cause });
  } finally {
    await rm(linkDirectory, { recursive: true });
  }
}
