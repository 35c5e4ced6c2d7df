import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { RecordingPipeline } from './analysis/types';

export interface UploadTarget {
  url: string;
  headers: Record<string, string>;
}

/** Each method has a timeout, and rejects if the store is unreachable or refuses the request. */
export interface ObjectStore {
  /** A signed PUT that is bound to `contentType` and `sizeBytes`. */
  createUploadTarget(key: string, contentType: string, sizeBytes: number): Promise<UploadTarget>;
  /** A signed GET that lasts `MEDIA_URL_LIFETIME_MS`. Does not check that `key` exists. */
  createDownloadUrl(key: string): Promise<string>;
  /** Resolves to null if `key` is missing. */
  getObjectSize(key: string): Promise<number | null>;
  downloadToFile(key: string, filePath: string, signal: AbortSignal): Promise<void>;
  uploadFromFile(
    key: string,
    filePath: string,
    contentType: string,
    signal: AbortSignal,
  ): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
  /** Succeeds if `key` is missing. */
  deleteObject(key: string): Promise<void>;
}

export interface Mailer {
  sendMail(message: { to: string; subject: string; text: string }): Promise<void>;
}

export interface BackendSettings {
  /** The HMAC key for sign-in codes, and for the addresses in rate limit ids. */
  signInCodeSecret: string;
  /** The public URL of the `portfolio` function, with no trailing slash. */
  portfolioBaseUrl: string;
  /** The origin of signed media URLs, for the portfolio page's Content-Security-Policy. */
  mediaOrigin: string;
  supportEmail: string;
}

/** Everything that an entry point injects into the handlers. */
export interface BackendDependencies {
  auth: Auth;
  firestore: Firestore;
  objectStore: ObjectStore;
  mailer: Mailer;
  clock: { now(): number };
  settings: BackendSettings;
  /** Imports the analysis code on first use, so that other functions never load it. */
  loadRecordingPipeline(): Promise<RecordingPipeline>;
}
