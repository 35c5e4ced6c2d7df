import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { RecordingPipeline } from './analysis/types';
import type { BackendDependencies, BackendSettings } from './dependencies';
import { createSmtpMailer, type SmtpMailerOptions } from './mailer/smtpMailer';
import type { S3Connection } from './objectStore/s3Client';
import { createS3ObjectStore } from './objectStore/s3ObjectStore';

/** What differs between the production entry point and the development one. */
export interface BackendConfiguration {
  s3: S3Connection;
  smtp: SmtpMailerOptions;
  settings: Omit<BackendSettings, 'mediaOrigin'>;
  loadRecordingPipeline(): Promise<RecordingPipeline>;
}

function createDependencies(configuration: BackendConfiguration): BackendDependencies {
  const { s3, smtp, settings, loadRecordingPipeline } = configuration;
  const app = initializeApp();
  const clock = { now: Date.now };
  let recordingPipeline: RecordingPipeline | undefined;
  return {
    auth: getAuth(app),
    firestore: getFirestore(app),
    objectStore: createS3ObjectStore({ connection: s3, clock }),
    mailer: createSmtpMailer(smtp),
    clock,
    settings: { ...settings, mediaOrigin: new URL(s3.bucketUrl).origin },
    loadRecordingPipeline: async () => (recordingPipeline ??= await loadRecordingPipeline()),
  };
}

/**
 * Creates the dependencies on the first call. The Firebase CLI loads an entry point without
 * settings or secrets to list its functions, so nothing may read them at import time.
 */
export function createDependencyGetter(
  getConfiguration: () => BackendConfiguration,
): () => BackendDependencies {
  let dependencies: BackendDependencies | undefined;
  return () => (dependencies ??= createDependencies(getConfiguration()));
}
