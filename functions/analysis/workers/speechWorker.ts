import type { MessagePort } from 'node:worker_threads';

import { workerData } from 'piscina';

import { createSpeechAnalyzer, type SpeechAnalyzer } from '../speech/speechAnalyzer';
import type { SpeechAnalysis } from '../speech/types';

export interface SpeechTask {
  samples: Int16Array;
  threadCount: number;
  /** Closing its other end aborts the task. An `AbortSignal` cannot cross threads. */
  abortPort: MessagePort;
}

let speechAnalyzer: Promise<SpeechAnalyzer> | undefined;

function getSpeechAnalyzer(): Promise<SpeechAnalyzer> {
  return (speechAnalyzer ??= createSpeechAnalyzer(workerData.speechModelDirectory));
}

/** Resolves to the model's name. */
export async function loadModels(): Promise<string> {
  return (await getSpeechAnalyzer()).modelName;
}

export async function analyzeSpeech({
  samples,
  threadCount,
  abortPort,
}: SpeechTask): Promise<SpeechAnalysis | null> {
  const controller = new AbortController();
  abortPort.once('close', () => controller.abort());
  return (await getSpeechAnalyzer()).analyzeSpeech(samples, {
    signal: controller.signal,
    threadCount,
  });
}
