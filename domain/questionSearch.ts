import type { CareerTrack, Category, Difficulty, Question } from './question';

export interface QuestionFilter {
  searchText: string;
  category: Category | null;
  difficulty: Difficulty | null;
  careerTrack: CareerTrack | null;
}

export const EMPTY_QUESTION_FILTER: QuestionFilter = {
  searchText: '',
  category: null,
  difficulty: null,
  careerTrack: null,
};

export type SearchIndex = { question: Question; normalizedText: string }[];

/** Removes case, accents and punctuation. Keeps `+` and `#`, as in "C++" and "C#". */
function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['‘’]/g, '')
    .replace(/[\s.,;:!?"“”()/–—-]+/g, ' ');
}

export function createSearchIndex(questions: readonly Question[]): SearchIndex {
  return questions.map(question => ({ question, normalizedText: normalizeText(question.text) }));
}

/** The questions that match every filter and contain every search term, in any order. */
export function filterQuestions(index: SearchIndex, filter: QuestionFilter): Question[] {
  const { category, difficulty, careerTrack } = filter;
  const terms = normalizeText(filter.searchText).split(' ');
  return index
    .filter(
      ({ question, normalizedText }) =>
        (!category || question.category === category) &&
        (!difficulty || question.difficulty === difficulty) &&
        (!careerTrack || question.careerTracks.includes(careerTrack)) &&
        terms.every(term => normalizedText.includes(term)),
    )
    .map(entry => entry.question);
}
