import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { runtimeSettingsSchema } from '@/functions/settings';

import { buildSettingsSchema, filePathSchema } from '../functionsBuild/settings';
import { isStaticLinuxExecutable } from './executable';

const staticExecutableSchema = filePathSchema.refine(
  filePath => isStaticLinuxExecutable(readFileSync(filePath)),
  'must be a statically linked executable for x86-64 Linux, where the functions run',
);

export const deploySettingsSchema = z
  .object({
    FIREBASE_PROJECT_ID: z
      .string()
      .regex(/^(?!demo-)[a-z][a-z\d-]{4,28}[a-z\d]$/, 'must be the id of a real Firebase project'),
    FUNCTIONS_REGION: z
      .string()
      .regex(/^[a-z]+-[a-z]+\d+$/, 'must be a Google Cloud region, such as europe-west2'),
    ...runtimeSettingsSchema.partial({ PORTFOLIO_BASE_URL: true }).shape,
    ...buildSettingsSchema.shape,
    FFMPEG_PATH: staticExecutableSchema,
    FFPROBE_PATH: staticExecutableSchema,
  })
  .transform(settings => ({
    ...settings,
    PORTFOLIO_BASE_URL:
      settings.PORTFOLIO_BASE_URL ??
      `https://${settings.FUNCTIONS_REGION}-${settings.FIREBASE_PROJECT_ID}.cloudfunctions.net/portfolio`,
  }));

type DeploySettings = z.infer<typeof deploySettingsSchema>;

/** The .env file from which the Firebase CLI sets the functions' environment variables. */
export function formatFunctionsEnvFile(settings: DeploySettings): string {
  const names = ['FUNCTIONS_REGION', ...runtimeSettingsSchema.keyof().options] as const;
  return names.map(name => `${name}=${JSON.stringify(settings[name])}\n`).join('');
}
