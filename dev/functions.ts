import path from 'node:path';

import type { RecordingPipeline } from '@/functions/analysis/types';
import { createDependencyGetter, type BackendConfiguration } from '@/functions/createDependencies';
import { createFunctions } from '@/functions/createFunctions';
import { PACKED_PATHS } from '@/functions/settings';

import { DEV_SUPPORT_EMAIL, getFunctionUrl, getPorts, LOOPBACK_HOST } from './environment';
import { getSpeechModelDirectory } from './speechModel';
import { DEFAULT_PORT_OFFSETS, getDevS3Connection, readDevSettings } from './stack/settings';

const devSettings = readDevSettings(DEFAULT_PORT_OFFSETS.dev);

async function loadRecordingPipeline(): Promise<RecordingPipeline> {
  const { createRecordingPipeline } = await import('@/functions/analysis/recordingPipeline');
  const { systemMediaTools: mediaTools } = await import('./mediaTools');
  if (devSettings.analyzer === 'fixed') {
    const { fixedAnalyzer } = await import('./fakes/fixedAnalyzer');
    return createRecordingPipeline({ analyzer: fixedAnalyzer, mediaTools });
  }
  const { createAnalyzer } = await import('@/functions/analysis/analyzer');
  const analyzer = createAnalyzer({
    speechModelDirectory: getSpeechModelDirectory(),
    workerDirectory: path.join(__dirname, PACKED_PATHS.workers),
    mediaTools,
  });
  return createRecordingPipeline({ analyzer, mediaTools });
}

function getConfiguration(): BackendConfiguration {
  const { host, portOffset } = devSettings;
  const ports = getPorts(portOffset);
  return {
    s3: getDevS3Connection(host, ports.objectStore),
    smtp: {
      host: LOOPBACK_HOST,
      port: ports.smtp,
      credentials: null,
      senderAddress: 'no-reply@rehearsa.test',
    },
    settings: {
      signInCodeSecret: 'development',
      portfolioBaseUrl: getFunctionUrl(host, ports, 'portfolio'),
      supportEmail: DEV_SUPPORT_EMAIL,
    },
    loadRecordingPipeline,
  };
}

module.exports = createFunctions({
  getDependencies: createDependencyGetter(getConfiguration),
  secrets: [],
});
