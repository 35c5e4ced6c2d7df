import type { Question } from '../question';
import behavioral from './behavioral.json';
import cultureFit from './culture-fit.json';
import situational from './situational.json';
import starter from './starter.json';
import technicalBusiness from './technical-business.json';
import technicalData from './technical-data.json';
import technicalSoftware from './technical-software.json';

// questions.test.ts validates every entry against `questionSchema`, so start-up does not.
export const starterQuestions = starter as Question[];

export const libraryQuestions = [
  ...starter,
  ...behavioral,
  ...situational,
  ...cultureFit,
  ...technicalSoftware,
  ...technicalData,
  ...technicalBusiness,
] as Question[];

const questionsById = new Map(libraryQuestions.map(question => [question.id, question]));

export function findLibraryQuestion(questionId: string): Question | undefined {
  return questionsById.get(questionId);
}
