import type { GlobalOptions } from 'firebase-functions/v2';
import { onDocumentUpdated } from 'firebase-functions/v2/firestore';
import { type HttpsFunction, onRequest } from 'firebase-functions/v2/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/v2/scheduler';

import { ANALYSIS_TIMEOUT_MS, MINUTE_MS, SECOND_MS } from '@/domain/limits';

import { failExpiredAnalyses } from './attempts/analysisRuns';
import { analyzeAttempt } from './attempts/analyzeAttempt';
import { type Callables, createCallables } from './callables/createCallables';
import { repeatPurges } from './deletion/handlers';
import type { BackendDependencies } from './dependencies';
import { deleteExpiredUploads } from './mediaAccess/uploadExpiry';
import { servePrivacyPage } from './pages/privacyPage';
import { servePortfolio } from './portfolios/servePortfolio';
import { failStalledResumes } from './resumes/parseOutcomes';
import { updateAuthorName } from './users/updateAuthorName';

interface FunctionsConfiguration {
  /** Called only inside handlers, because secrets and parameters have no value before that. */
  getDependencies(): BackendDependencies;
  /** The secrets that `getDependencies` reads. */
  secrets: GlobalOptions['secrets'];
}

type UpdateTrigger<Path extends string> = ReturnType<typeof onDocumentUpdated<Path>>;

interface BackendFunctions extends Callables {
  analyzeAttempt: UpdateTrigger<'attempts/{attemptId}'>;
  updateAuthorName: UpdateTrigger<'users/{userId}'>;
  failExpiredAnalyses: ScheduleFunction;
  failStalledResumes: ScheduleFunction;
  deleteExpiredUploads: ScheduleFunction;
  repeatPurges: ScheduleFunction;
  portfolio: HttpsFunction;
  privacy: HttpsFunction;
}

/** Returns every Cloud Function under the name that it is deployed with. */
export function createFunctions({
  getDependencies,
  secrets,
}: FunctionsConfiguration): BackendFunctions {
  const sharedOptions = { secrets, memory: '512MiB', maxInstances: 10 } satisfies GlobalOptions;

  // Without `invoker`, the Firebase CLI makes a page public only when it first creates it.
  const pageOptions = { ...sharedOptions, invoker: 'public' };

  function defineSchedule(
    schedule: string,
    handler: (dependencies: BackendDependencies) => Promise<void>,
  ): ScheduleFunction {
    return onSchedule({ ...sharedOptions, schedule, maxInstances: 1, timeoutSeconds: 540 }, () =>
      handler(getDependencies()),
    );
  }

  return {
    ...createCallables(getDependencies, sharedOptions),

    analyzeAttempt: onDocumentUpdated(
      {
        ...sharedOptions,
        document: 'attempts/{attemptId}',
        cpu: 4,
        memory: '4GiB',
        concurrency: 1,
        // Fits the 20 CPUs that a region's quota can be limited to.
        maxInstances: 4,
        // The handler aborts at the deadline, and needs time after it to record the failure.
        timeoutSeconds: (ANALYSIS_TIMEOUT_MS + MINUTE_MS) / SECOND_MS,
        retry: true,
      },
      ({ data }) => data && analyzeAttempt(getDependencies(), data.after),
    ),
    updateAuthorName: onDocumentUpdated(
      { ...sharedOptions, document: 'users/{userId}', timeoutSeconds: 540, retry: true },
      ({ data }) => data && updateAuthorName(getDependencies(), data),
    ),

    failExpiredAnalyses: defineSchedule('every 5 minutes', failExpiredAnalyses),
    failStalledResumes: defineSchedule('every 5 minutes', failStalledResumes),
    deleteExpiredUploads: defineSchedule('every 60 minutes', deleteExpiredUploads),
    repeatPurges: defineSchedule('every 60 minutes', repeatPurges),

    portfolio: onRequest(pageOptions, (request, response) =>
      servePortfolio(getDependencies(), request.path, response),
    ),
    privacy: onRequest(pageOptions, (_request, response) =>
      servePrivacyPage(getDependencies().settings, response),
    ),
  };
}
