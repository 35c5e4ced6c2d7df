import { callableErrorDetailsSchema } from '@/domain/callables';
import { getUploadKey } from '@/domain/mediaKeys';
import { createFunctions } from '@/functions/createFunctions';

import { buildAttempt } from './documents';
import {
  createManualClock,
  createMemoryObjectStore,
  MEDIA_ORIGIN,
  scoreAnyRecording,
} from './fakes';
import { setUpProject } from './project';

// Tests provoke failures on purpose, and their stack traces would bury the results.
jest.mock('firebase-functions/logger');

/**
 * Returns the functions over the Firestore and Auth emulators, with new fakes for each test. No
 * trigger fires by itself: a test delivers each event.
 */
export function setUpBackend() {
  const backend = {
    ...setUpProject(),
    functions: createFunctions({ getDependencies: () => backend, secrets: [] }),
    settings: {
      signInCodeSecret: 'test-secret',
      portfolioBaseUrl: 'https://rehearsa.test/portfolio',
      mediaOrigin: MEDIA_ORIGIN,
      supportEmail: 'support@rehearsa.test',
    },
    loadRecordingPipeline: async () => ({ processRecording: backend.processRecording }),

    callAs(userId, functionName, data) {
      const auth = { uid: userId, token: { email_verified: true } };
      return backend.functions[functionName].run({ auth, data });
    },

    /** Sends a GET to an HTTP function, and resolves to `{statusCode, headers, body}`. */
    async requestPath(functionName, path) {
      const response = {
        writeHead: (statusCode, headers) => Object.assign(response, { statusCode, headers }),
        end: body => Object.assign(response, { body }),
      };
      await backend.functions[functionName]({ method: 'GET', path, headers: {} }, response);
      return response;
    },

    /** Stores an attempt and its upload, as the app does before `requestFeedback`. */
    async uploadRecording(userId, attemptId, overrides = {}) {
      const attempt = buildAttempt(userId, attemptId, overrides);
      await backend.seedDocuments({ [`attempts/${attemptId}`]: attempt });
      backend.objectStore.objects.set(getUploadKey(userId, attemptId), 'recording');
    },

    /** Requests feedback, and resolves to a function that delivers the resulting event. */
    async startRun(userId, attemptId) {
      await backend.callAs(userId, 'requestFeedback', { attemptId });
      const after = await backend.firestore.doc(`attempts/${attemptId}`).get();
      return () => backend.functions.analyzeAttempt.run({ data: { after } });
    },

    async createScoredAttempt(userId, attemptId, { overall = 85, ...overrides } = {}) {
      backend.processRecording.mockImplementationOnce(request =>
        scoreAnyRecording(request, { overall }),
      );
      await backend.uploadRecording(userId, attemptId, overrides);
      const deliverEvent = await backend.startRun(userId, attemptId);
      await deliverEvent();
    },

    async listDocumentIds(collectionName) {
      const { docs } = await backend.firestore.collection(collectionName).get();
      return docs.map(snapshot => snapshot.id);
    },

    /** The JSON text of every document in every collection, by path. */
    async dumpDocuments() {
      const collections = await backend.firestore.listCollections();
      const results = await Promise.all(collections.map(collection => collection.get()));
      const snapshots = results.flatMap(result => result.docs);
      return Object.fromEntries(
        snapshots.map(snapshot => [snapshot.ref.path, JSON.stringify(snapshot.data())]),
      );
    },
  };

  beforeEach(() => {
    Object.assign(backend, {
      clock: createManualClock(),
      objectStore: createMemoryObjectStore(),
      mailer: { sendMail: jest.fn() },
      processRecording: jest.fn(scoreAnyRecording),
    });
  });
  afterEach(() => jest.restoreAllMocks());

  return backend;
}

/** Resolves to `ok`, or to the reason with which a callable rejected. */
export function getOutcome(call) {
  return call.then(
    () => 'ok',
    error => callableErrorDetailsSchema.parse(error.details).reason,
  );
}

/** Resolves to the number of `calls` with each outcome. */
export async function countOutcomes(calls) {
  const counts = {};
  for (const outcome of await Promise.all(calls.map(getOutcome))) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** Calls `action` `count` times, one after another. */
export async function repeatAction(count, action) {
  for (let index = 0; index < count; index++) {
    await action(index);
  }
}
