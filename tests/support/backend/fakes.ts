import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { buildFeedbackContent, START_TIME } from './documents';

export const MEDIA_ORIGIN = 'https://media.rehearsa.test';

export function createManualClock() {
  let nowMs = START_TIME.getTime();
  return {
    now: () => nowMs,
    advance(durationMs) {
      nowMs += durationMs;
    },
  };
}

/** `objects` maps each key to its bytes. */
export function createMemoryObjectStore() {
  const objects = new Map();
  return {
    objects,
    createUploadTarget: async (key, contentType, sizeBytes) => ({
      url: `${MEDIA_ORIGIN}/${key}`,
      headers: { 'content-type': contentType, 'content-length': String(sizeBytes) },
    }),
    createDownloadUrl: async key => `${MEDIA_ORIGIN}/${key}`,
    getObjectSize: async key => objects.get(key)?.length ?? null,
    downloadToFile: (key, filePath) => writeFile(filePath, objects.get(key)),
    uploadFromFile: async (key, filePath) => void objects.set(key, await readFile(filePath)),
    listKeys: async prefix => [...objects.keys()].filter(key => key.startsWith(prefix)),
    deleteObject: async key => void objects.delete(key),
  };
}

/** A `processRecording` that writes both output files and returns fixed feedback. */
export async function scoreAnyRecording({ outputDirectory }, feedbackOverrides = {}) {
  const videoPath = path.join(outputDirectory, 'video.mp4');
  const posterPath = path.join(outputDirectory, 'poster.jpg');
  await writeFile(videoPath, 'video');
  await writeFile(posterPath, 'poster');
  const feedback = buildFeedbackContent(feedbackOverrides);
  return { status: 'scored', feedback, durationSec: 44.5, videoPath, posterPath };
}
