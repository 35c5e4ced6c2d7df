import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';

import type { RecordingPipeline } from './analysis/types';
import { createDependencyGetter, type BackendConfiguration } from './createDependencies';
import { createFunctions } from './createFunctions';
import {
  PACKED_PATHS,
  parseSettings,
  runtimeSettingsSchema,
  secretSettingsSchema,
} from './settings';

async function loadRecordingPipeline(): Promise<RecordingPipeline> {
  const { createAnalyzer } = await import('./analysis/analyzer');
  const { createRecordingPipeline } = await import('./analysis/recordingPipeline');
  const mediaTools = {
    ffmpegPath: path.join(__dirname, PACKED_PATHS.ffmpeg),
    ffprobePath: path.join(__dirname, PACKED_PATHS.ffprobe),
  };
  const modelParentDirectory = path.join(__dirname, PACKED_PATHS.speechModelParent);
  const [modelName = ''] = await readdir(modelParentDirectory);
  const analyzer = createAnalyzer({
    speechModelDirectory: path.join(modelParentDirectory, modelName),
    workerDirectory: path.join(__dirname, PACKED_PATHS.workers),
    mediaTools,
  });
  return createRecordingPipeline({ analyzer, mediaTools });
}

function getConfiguration(): BackendConfiguration {
  const settings = parseSettings(runtimeSettingsSchema, process.env);
  const secrets = parseSettings(secretSettingsSchema, process.env);
  return {
    s3: {
      bucketUrl: settings.S3_BUCKET_URL,
      region: settings.S3_REGION,
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: secrets.S3_SECRET_ACCESS_KEY,
    },
    smtp: {
      host: settings.SMTP_HOST,
      port: settings.SMTP_PORT,
      credentials: { username: settings.SMTP_USERNAME, password: secrets.SMTP_PASSWORD },
      senderAddress: settings.SENDER_EMAIL,
    },
    settings: {
      signInCodeSecret: secrets.SIGN_IN_CODE_SECRET,
      portfolioBaseUrl: settings.PORTFOLIO_BASE_URL,
      supportEmail: settings.SUPPORT_EMAIL,
    },
    loadRecordingPipeline,
  };
}

setGlobalOptions({ region: defineString('FUNCTIONS_REGION') });

module.exports = createFunctions({
  getDependencies: createDependencyGetter(getConfiguration),
  secrets: Object.keys(secretSettingsSchema.shape).map(name => defineSecret(name)),
});
