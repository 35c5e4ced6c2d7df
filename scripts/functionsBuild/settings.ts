import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { z } from 'zod';

import { PROJECT_ROOT } from '../projectRoot';

export type Environment = Record<string, string | undefined>;

/** The acoustic model's path in the current layout of a Vosk model, and in the older one. */
const ACOUSTIC_MODEL_PATHS = ['am/final.mdl', 'final.mdl'];

function isSpeechModelDirectory(directory: string): boolean {
  return ACOUSTIC_MODEL_PATHS.some(modelPath => existsSync(path.join(directory, modelPath)));
}

export const filePathSchema = z
  .string()
  .refine(filePath => existsSync(filePath) && statSync(filePath).isFile(), {
    error: 'must be the path of an existing file',
    abort: true,
  });

/** The files that the production build packs beside the code. */
export const buildSettingsSchema = z.object({
  SPEECH_MODEL_DIRECTORY: z
    .string()
    .refine(isSpeechModelDirectory, 'must be an unpacked Vosk model, which has am/final.mdl'),
  FFMPEG_PATH: filePathSchema,
  FFPROBE_PATH: filePathSchema,
});

export type BuildSettings = z.infer<typeof buildSettingsSchema>;

/** The variables of the checkout's .env file, overridden by those of this process. */
export function readEnvironment(filePath = path.join(PROJECT_ROOT, '.env')): Environment {
  // TextDecoder removes a byte order mark.
  const text = existsSync(filePath) ? new TextDecoder().decode(readFileSync(filePath)) : '';
  return { ...parseEnv(text), ...process.env };
}
