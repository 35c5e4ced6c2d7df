import type { MockInterviewLength } from './mockInterview';
import type { CareerTrack, Category, Difficulty, Question } from './question';
import { libraryQuestions } from './questions';
import { pickQuestion, type QuestionPredicate, type RandomSource } from './questionSelection';

export const OPENING_QUESTION_IDS = [
  'tell-me-about-yourself',
  'walk-through-resume',
  'career-path-so-far',
];
export const CLOSING_QUESTION_IDS = ['why-hire-you', 'questions-for-us', 'anything-else-to-add'];

interface QuestionSlot {
  category: Category;
  difficulty: Difficulty;
  /** A resume question replaces `category` here, if the interview includes them. */
  acceptsPersonal?: boolean;
}

/** The questions between the opening and the closing one. */
const MIDDLE_SLOTS: Record<MockInterviewLength, QuestionSlot[]> = {
  3: [{ category: 'Situational', difficulty: 'medium', acceptsPersonal: true }],
  5: [
    { category: 'Behavioral', difficulty: 'easy' },
    { category: 'Technical', difficulty: 'medium', acceptsPersonal: true },
    { category: 'Situational', difficulty: 'hard' },
  ],
  8: [
    { category: 'CultureFit', difficulty: 'easy' },
    { category: 'Behavioral', difficulty: 'easy', acceptsPersonal: true },
    { category: 'Technical', difficulty: 'medium', acceptsPersonal: true },
    { category: 'Behavioral', difficulty: 'medium' },
    { category: 'Situational', difficulty: 'hard' },
    { category: 'Technical', difficulty: 'hard' },
  ],
};

export interface InterviewPlanOptions {
  careerTrack: CareerTrack;
  questionCount: MockInterviewLength;
  /** Empty if the interview leaves out resume questions. */
  personalQuestions: readonly Question[];
  recentQuestionIds: ReadonlySet<string>;
}

export function planInterview(options: InterviewPlanOptions, random: RandomSource): Question[] {
  const isNotRecent: QuestionPredicate = question => !options.recentQuestionIds.has(question.id);
  const isOnTrack: QuestionPredicate = question =>
    question.careerTracks.includes(options.careerTrack);
  const usedIds = new Set([...OPENING_QUESTION_IDS, ...CLOSING_QUESTION_IDS]);

  function pickFromIds(questionIds: string[]): Question {
    return pickQuestion(
      libraryQuestions.filter(question => questionIds.includes(question.id)),
      [isNotRecent],
      random,
    );
  }

  function findCandidates(slot: QuestionSlot): Question[] {
    const personalQuestions = options.personalQuestions.filter(
      question => !usedIds.has(question.id),
    );
    if (slot.acceptsPersonal && personalQuestions.length > 0) {
      return personalQuestions;
    }
    return libraryQuestions.filter(
      question =>
        question.category === slot.category &&
        !usedIds.has(question.id) &&
        (isOnTrack(question) || question.careerTracks.includes('general')),
    );
  }

  const questions = [pickFromIds(OPENING_QUESTION_IDS)];
  for (const slot of MIDDLE_SLOTS[options.questionCount]) {
    const hasDifficulty: QuestionPredicate = question => question.difficulty === slot.difficulty;
    const question = pickQuestion(
      findCandidates(slot),
      [hasDifficulty, isNotRecent, isOnTrack],
      random,
    );
    usedIds.add(question.id);
    questions.push(question);
  }
  return [...questions, pickFromIds(CLOSING_QUESTION_IDS)];
}
