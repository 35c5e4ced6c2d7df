import { availableParallelism } from 'node:os';
import { MessageChannel } from 'node:worker_threads';

import type { Question } from '@/domain/question';

import { decodeAudio } from '../media/decodeAudio';
import type { MediaTools } from '../media/mediaTools';
import type { RecordingWithAudio } from '../media/probeRecording';
import { computeConfidenceScore } from './confidence';
import type { ContentAnalysis } from './content/types';
import { analyzeGaze } from './gaze/analyzeGaze';
import type { FaceTracker } from './gaze/faceTracker';
import type { GazeAnalysis } from './gaze/types';
import type { SpeechAnalysis } from './speech/types';
import { runTaskGroup } from './taskGroup';
import { getWordsWithoutFillers } from './transcript';
import { startWorker } from './workers/startWorker';

export interface AnalysisRequest {
  recording: RecordingWithAudio;
  question: Question;
  signal: AbortSignal;
  /** Called when the transcript is complete and scoring starts. */
  onTranscribed(): void;
}

export interface Analysis {
  modelName: string;
  speech: SpeechAnalysis;
  content: ContentAnalysis;
  gaze: GazeAnalysis;
  confidence: number;
}

export interface Analyzer {
  /** Resolves to null if the recording has no detectable speech. */
  analyzeRecording(request: AnalysisRequest): Promise<Analysis | null>;
}

interface ThreadedAnalyzer extends Analyzer {
  waitUntilLoaded(): Promise<void>;
  /** Stops the threads after their current tasks. */
  close(): Promise<void>;
}

export interface AnalyzerOptions {
  speechModelDirectory: string;
  /** The output directory of `bundleWorkers`. */
  workerDirectory: string;
  mediaTools: MediaTools;
}

/** Each recognizer takes memory and one of libuv's four threads. */
const MAX_RECOGNIZER_COUNT = 4;
const OTHER_MODEL_NAMES = ['mediapipe-iris', 'universal-sentence-encoder-lite'];

/** Starts the speech, gaze and content threads, which load their models once, in the background. */
export function createAnalyzer({
  speechModelDirectory,
  workerDirectory,
  mediaTools,
}: AnalyzerOptions): ThreadedAnalyzer {
  const speechWorker = startWorker(workerDirectory, 'speechWorker', { speechModelDirectory });
  const gazeWorker = startWorker(workerDirectory, 'gazeWorker');
  const contentWorker = startWorker(workerDirectory, 'contentWorker');

  const modelLoading = Promise.all([
    speechWorker.runTask('loadModels', null),
    gazeWorker.runTask('loadModels', null),
    contentWorker.runTask('loadModels', null),
  ]).then(([speechModelName]) => [speechModelName, ...OTHER_MODEL_NAMES].join(' + '));
  // A loading error rejects each analysis, not the process.
  modelLoading.catch(() => {});

  const faceTracker: FaceTracker = {
    measureFace: request =>
      gazeWorker.runTask('measureFace', request, [request.frame.pixels.buffer]),
  };

  async function analyzeSpeech(
    { path, audio }: RecordingWithAudio,
    signal: AbortSignal,
  ): Promise<SpeechAnalysis | null> {
    const samples = await decodeAudio(
      { path, streamIndex: audio.streamIndex },
      { ...mediaTools, signal },
    );
    signal.throwIfAborted();
    const { port1, port2: abortPort } = new MessageChannel();
    signal.addEventListener('abort', () => port1.close());
    const threadCount = Math.min(availableParallelism(), MAX_RECOGNIZER_COUNT);
    return speechWorker.runTask('analyzeSpeech', { samples, threadCount, abortPort }, [abortPort]);
  }

  return {
    async waitUntilLoaded() {
      await modelLoading;
    },
    async close() {
      await Promise.all([speechWorker, gazeWorker, contentWorker].map(worker => worker.close()));
    },
    analyzeRecording: ({ recording, question, signal: parentSignal, onTranscribed }) =>
      runTaskGroup(parentSignal, async ({ signal, addTask }) => {
        const gaze = addTask(analyzeGaze(recording, faceTracker, { ...mediaTools, signal }));
        void addTask(contentWorker.runTask('prepareQuestion', question));
        const speech = await analyzeSpeech(recording, signal);
        if (!speech) {
          return null;
        }
        onTranscribed();
        const words = getWordsWithoutFillers(speech);
        const content = await contentWorker.runTask('analyzeContent', { words, question });
        const confidence = computeConfidenceScore(speech, content);
        return { modelName: await modelLoading, speech, content, confidence, gaze: await gaze };
      }),
  };
}
