import type { CameraFailure } from '@/dependencies/media';

// VisionCamera errors have only a message: the NSError description on iOS, and the name of the
// CameraX error code on Android.

/** AVError.diskFull is -11807. */
const DISK_FULL_PATTERN = /Code=-11807\b|ERROR_INSUFFICIENT_STORAGE/;
/** AVError.sessionWasInterrupted is -11818, and AVError.operationInterrupted is -11847. */
const INTERRUPTED_PATTERN = /Code=-(11818|11847)\b/;
const FILE_COMPLETE_PATTERN = /AVErrorRecordingSuccessfullyFinishedKey=(true|1)\b/;

export function getCameraFailure(error: Error): CameraFailure {
  if (DISK_FULL_PATTERN.test(error.message)) {
    return 'diskFull';
  }
  return INTERRUPTED_PATTERN.test(error.message) ? 'interrupted' : 'unknown';
}

/** iOS reports a recording that it ended early as an error, even when it finalized the file. */
export function isFileComplete(error: Error): boolean {
  return FILE_COMPLETE_PATTERN.test(error.message);
}
