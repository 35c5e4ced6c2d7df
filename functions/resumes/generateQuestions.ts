import { randomUUID } from 'node:crypto';

import type { CallableRequest, CallableResponses } from '@/domain/callables';
import { PERSONAL_QUESTION_ID_PREFIX } from '@/domain/question';
import { resumeSchema } from '@/domain/resume';

import type { UserContext } from '../callables/context';
import { createCallableError } from '../callables/errors';
import { requireOwnDocument } from '../callables/ownership';
import { getCollections } from '../database/collections';
import { queryResumeQuestions } from '../questions/questions';
import { resumeDetailsSchema } from './parsing/resumeDetails';

/** Only a parsed resume has `details`, and only the server writes them. */
const storedResumeSchema = resumeSchema.extend({ details: resumeDetailsSchema.optional() });

/** The transaction gives concurrent calls different batches, and a deleted resume none. */
export async function generateQuestions(
  context: UserContext,
  { resumeId }: CallableRequest<'generateQuestions'>,
): Promise<CallableResponses['generateQuestions']> {
  const { firestore, userId } = context;
  const { questions, resumes } = getCollections(firestore);
  const { generateQuestionBatch } = await import('./questions/generateQuestionBatch');

  return firestore.runTransaction(async transaction => {
    const reference = resumes.doc(resumeId);
    const resume = await requireOwnDocument(userId, storedResumeSchema, reference, transaction);
    if (!resume.details) {
      throw createCallableError('invalidArgument', `Resume ${resumeId} is ${resume.status}`);
    }
    const { docs } = await transaction.get(queryResumeQuestions(context, resumeId).select('text'));
    const existingTexts = docs.map((snapshot): string => snapshot.get('text'));
    const drafts = generateQuestionBatch(resume.details, existingTexts);
    if (drafts.length === 0) {
      throw createCallableError('questionsExhausted', `Resume ${resumeId} has no new questions`);
    }

    const questionIds = drafts.map((draft, index) => {
      const questionId = `${PERSONAL_QUESTION_ID_PREFIX}${randomUUID()}`;
      transaction.create(questions.doc(questionId), {
        ...draft,
        ownerId: userId,
        sourceResumeId: resumeId,
        position: existingTexts.length + index,
      });
      return questionId;
    });
    return { questionIds };
  });
}
