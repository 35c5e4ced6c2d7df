import { QUESTION_BATCH_SIZE } from '@/domain/limits';
import type { Question } from '@/domain/question';

import type { ResumeDetails } from '../parsing/resumeDetails';

export type QuestionDraft = Omit<Question, 'id' | 'ownerId' | 'sourceResumeId'>;

const OPENINGS = [
  'Tell me about your best work with',
  'Describe a hard problem you solved with',
  'Tell me how you learned',
  'Describe a mistake you made with',
  'Tell me about a time you helped someone with',
];

/** Returns the next questions about `details` whose texts are not in `existingTexts`. */
export function generateQuestionBatch(
  details: ResumeDetails,
  existingTexts: string[],
): QuestionDraft[] {
  return OPENINGS.flatMap(opening =>
    details.skills.map((skill): QuestionDraft => ({
      text: `${opening} ${skill.name}.`,
      category: 'Personal',
      difficulty: 'medium',
      prepSeconds: 30,
      maxAnswerSeconds: 120,
      careerTracks: [skill.careerTrack],
      answerType: 'story',
      keyPoints: ['The situation you were in', `How you used ${skill.name}`, 'How it turned out'],
    })),
  )
    .filter(draft => !existingTexts.includes(draft.text))
    .slice(0, QUESTION_BATCH_SIZE);
}
