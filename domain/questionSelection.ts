import { inferCareerTracks } from './careerTracks';
import type { Question } from './question';

/** Returns a number from 0 up to but excluding 1, like `Math.random`. */
export type RandomSource = () => number;
export type QuestionPredicate = (question: Question) => boolean;

/** Narrows `questions` by each preference in turn, unless none would remain, then picks one. */
export function pickQuestion(
  questions: readonly Question[],
  preferences: QuestionPredicate[],
  random: RandomSource,
): Question {
  let candidates = questions;
  for (const preference of preferences) {
    const matches = candidates.filter(preference);
    candidates = matches.length > 0 ? matches : candidates;
  }
  const question = candidates[Math.floor(random() * candidates.length)];
  if (!question) {
    throw new RangeError('questions must not be empty');
  }
  return question;
}

interface PracticeProfile {
  targetRole: string | null;
  answeredQuestionIds: ReadonlySet<string>;
}

/** Prefers unanswered questions for the target role, then unanswered general ones. */
export function pickPracticeQuestion(
  questions: readonly Question[],
  { targetRole, answeredQuestionIds }: PracticeProfile,
  random: RandomSource,
): Question {
  const roleTracks = inferCareerTracks(targetRole);
  const suitsRole: QuestionPredicate = question =>
    question.category === 'Personal' ||
    question.careerTracks.some(track => roleTracks.includes(track));

  return pickQuestion(
    questions,
    [
      question => suitsRole(question) || question.careerTracks.includes('general'),
      question => !answeredQuestionIds.has(question.id),
      suitsRole,
    ],
    random,
  );
}
